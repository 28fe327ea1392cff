import type { ExpenseType } from "@purser/contract";

import { driveBetween } from "./drive";
import { handInTrip } from "./hand-in-trip";
import type { Sample } from "./organisation";
import type { SampleName } from "./people";
import { sampleBuildings, samplePlaces } from "./places";
import { receiptPhoto } from "./receipt";

interface SampleTrip {
	driver: SampleName;
	daysAgo: number;
	to: keyof typeof samplePlaces;
	purpose?: string;
	costs: [type: ExpenseType, amount: string, shop?: string][];
	throughTunnel?: boolean;
}

/** Trips older than this have been claimed. */
const claimedAfterDays = 3;

const sampleTrips: SampleTrip[] = [
	{
		driver: "sara",
		daysAgo: 38,
		to: "fair",
		purpose: "Marine trade fair",
		costs: [["parking", "18"]],
	},
	{
		driver: "mei",
		daysAgo: 26,
		to: "airport",
		purpose: "Collect urgent spare parts",
		costs: [["parking", "6.50"]],
	},
	{
		driver: "ingrid",
		daysAgo: 12,
		to: "brandt",
		purpose: "Contract renewal",
		costs: [["toll", "4.20"]],
	},
	{
		driver: "mei",
		daysAgo: 5,
		to: "nordmetall",
		purpose: "Supplier audit",
		costs: [
			["fuel", "30.00", "Harbour Fuel"],
			["toll", "12.00"],
		],
	},
	{
		driver: "sara",
		daysAgo: 4,
		to: "brandt",
		purpose: "Sample delivery",
		costs: [["toll", "4.20"]],
		throughTunnel: true,
	},
	{ driver: "sara", daysAgo: 2, to: "station", costs: [] },
	{
		driver: "mei",
		daysAgo: 1,
		to: "brandt",
		costs: [
			["toll", "4.20"],
			["parking", "7.50", "Quay Parking"],
		],
		throughTunnel: true,
	},
];

export async function addTrips({ server, people, travel }: Sample): Promise<void> {
	for (const { driver: name, daysAgo, to, purpose, costs, throughTunnel } of sampleTrips) {
		const driver = people[name];
		travel(daysAgo, 8.2 + (daysAgo % 7) * 0.9);
		const fixes = driveBetween(sampleBuildings.office.position, samplePlaces[to].position, {
			startAt: server.clock.now().getTime(),
			kmh: 36,
			everyMs: 10_000,
		});
		if (throughTunnel) fixes.splice(34, 12);
		server.clock.advance({ hours: 2 });

		const params = { id: (await handInTrip(driver, fixes)).id };
		await driver.updateTrip({ params, body: { purpose } });
		for (const [type, amount, shop] of costs) {
			const receipt = shop
				? await driver.uploadPhoto({ body: await receiptPhoto(shop, amount) })
				: null;
			await driver.createTripExpense({ params, body: { type, amount, receiptId: receipt?.id } });
		}
		if (daysAgo > claimedAfterDays) await driver.createVoucher({ params });
	}
}
