import type { DevServer } from "../dev-server";
import { foundHarbourWorks, type Sample } from "./organisation";
import { addSupplies } from "./supplies";
import { addPlaces } from "./places";
import { addAccounts } from "./accounts";
import { addTrips } from "./trips";
import { addCommute } from "./commute";
import { addCars } from "./cars";
import { addRepairs } from "./repairs";
import { addVisitors } from "./visitors";
import { addDormitory } from "./dormitory";
import { addCanteen } from "./canteen";
import { addAnnouncements } from "./announcements";

const areas = [
	addSupplies,
	addPlaces,
	addAccounts,
	addTrips,
	addCommute,
	addCars,
	addRepairs,
	addVisitors,
	addDormitory,
	addCanteen,
	addAnnouncements,
];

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
