import { type Fix, pointsPerBatch, type PrivateTrip } from "@purser/contract";

import type { Person } from "../staff";

const iso = (moment = NaN) => new Date(moment).toISOString();

/** As the API takes them. */
export function batchesOf(fixes: Fix[]) {
	const points = fixes.map((fix) => ({ ...fix, at: iso(fix.at) }));
	return Array.from({ length: Math.ceil(points.length / pointsPerBatch) }, (_, index) => ({
		points: points.slice(index * pointsPerBatch, (index + 1) * pointsPerBatch),
	}));
}

/** Uploads a finished drive, as a phone would. */
export async function handInTrip(driver: Person, fixes: Fix[]): Promise<PrivateTrip> {
	const span = { startAt: iso(fixes[0]?.at), endAt: iso(fixes.at(-1)?.at) };
	const params = { id: (await driver.startTrip({ body: span })).id };
	for (const body of batchesOf(fixes)) await driver.addTripPoints({ params, body });
	return driver.endTrip({ params, body: span });
}
