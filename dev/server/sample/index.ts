import type { DevServer } from "../dev-server";
import { foundHarbourWorks, type Sample } from "./organisation";
import { addSupplies } from "./supplies";

const areas = [addSupplies];

/** Makes the sample organisation and its history through the API, under the real rules. */
export async function loadSample(server: DevServer): Promise<Sample> {
	const sample = await foundHarbourWorks(server);
	for (const addArea of areas) {
		await addArea(sample);
		server.clock.reset();
	}
	await server.jobs.sweep();
	await server.jobs.drain();
	return sample;
}
