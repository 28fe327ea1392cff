import { en, Faker } from "@faker-js/faker";
import { addHours, startOfDay, subDays } from "date-fns";

import type { DevServer } from "../dev-server";
import type { Person } from "../staff";
import { emailOf, sampleDepartments, type SampleName, samplePeople } from "./people";

export const historyDays = 84;

export type Sample = Awaited<ReturnType<typeof foundHarbourWorks>>;

/** The sample organisation with its departments and people, and as yet no history. */
export async function foundHarbourWorks(server: DevServer) {
	/** Sets the server's clock to an hour of a past day. */
	const travel = (daysAgo: number, hour: number) =>
		server.clock.travelTo(addHours(startOfDay(subDays(new Date(), daysAgo)), hour));

	travel(historyDays, 8);
	const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
	const { admin, hire } = await server.foundOrg(
		{ timeZone },
		{ name: samplePeople.alex.name, address: emailOf("alex") },
	);

	const departmentIds = {} as Record<(typeof sampleDepartments)[number], string>;
	for (const name of sampleDepartments) {
		departmentIds[name] = (await admin.createDepartment({ body: { name } })).id;
	}

	const people = {} as Record<SampleName, Person>;
	for (const key of Object.keys(samplePeople) as SampleName[]) {
		const { name, department, roles } = samplePeople[key];
		const departmentId = departmentIds[department];
		people[key] =
			key === "alex" ? admin : await hire({ name, address: emailOf(key), roles, departmentId });
	}
	await admin.updateMember({ params: admin, body: { departmentId: departmentIds.Administration } });
	await admin.updateDepartment({
		params: { id: departmentIds.Assembly },
		body: { approverId: people.daniel.id },
	});
	await admin.updateDepartment({
		params: { id: departmentIds.Sales },
		body: { approverId: people.ingrid.id },
	});

	return { server, people, departmentIds, travel, random: new Faker({ locale: en, seed: 7 }) };
}
