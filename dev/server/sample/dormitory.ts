import assert from "node:assert/strict";

import { dayIn, daysAfter, type FeeBill, monthOf, monthsAfter } from "@purser/contract";

import { historyDays, type Sample } from "./organisation";
import { sampleBuildings } from "./places";

const beds = { "101": 1, "102": 2, "103": 2, "201": 2, "202": 4, "204": 3 };
const propertyFee = "140.00";

async function addRooms({ people, travel }: Sample, today: string) {
	const { elena, mei, sara, priya, kofi, omar, tomas } = people;
	const lastMonth = monthsAfter(monthOf(today), -1);
	travel(historyDays, 11);
	const query = { q: sampleBuildings.residence.name };
	const [residence] = (await elena.listBuildings({ query })).items;
	assert(residence);

	const roomIds = {} as Record<keyof typeof beds, string>;
	for (const number of Object.keys(beds) as (keyof typeof beds)[]) {
		const body = { buildingId: residence.id, number, beds: beds[number] };
		roomIds[number] = (await elena.createDormRoom({ body })).id;
	}
	for (const [person, number, moveIn, moveOut] of [
		[mei, "204", daysAfter(today, -290)],
		[sara, "204", daysAfter(today, -170)],
		[priya, "204", `${lastMonth}-12`],
		[kofi, "102", daysAfter(today, -400)],
		[tomas, "102", daysAfter(today, -380), daysAfter(today, -130)],
		[omar, "102", daysAfter(today, -120)],
	] as const) {
		const body = { memberId: person.id, moveIn, moveOut };
		await elena.createDormStay({ params: { id: roomIds[number] }, body });
	}
	return [
		{ roomId: roomIds["204"], water: ["31.40", "38.75"], power: ["74.90", "103.20"] },
		{ roomId: roomIds["102"], water: ["28.10", "29.65"], power: ["66.35", "81.00"] },
	];
}

export async function addDormitory(sample: Sample): Promise<void> {
	const { server, people } = sample;
	const { alex, elena, mei, omar } = people;
	const { org } = await alex.getMe();
	assert(org);
	const today = dayIn(org.timeZone, new Date());
	const rooms = await addRooms(sample, today);

	// Mei has missed one older bill, and Omar all of last month's.
	const staysUnpaid = ({ memberId, kind }: FeeBill, isLatest: boolean) =>
		memberId === mei.id
			? kind === (isLatest ? "power" : "water")
			: isLatest && memberId === omar.id;

	for (const [index, monthsAgo] of [2, 1].entries()) {
		const period = monthsAfter(monthOf(today), -monthsAgo);
		server.clock.travelTo(Math.min(Date.now(), Date.parse(`${monthsAfter(period, 1)}-02T10:00`)));
		for (const { roomId, ...meters } of rooms) {
			for (const kind of ["water", "power"] as const) {
				const amount = meters[kind][index] ?? "";
				await elena.splitRoomFee({ body: { roomId, kind, period, amount } });
			}
			const nights = await elena.getDormRoomNights({ params: { id: roomId }, query: { period } });
			for (const { memberId } of nights.residents) {
				const body = { roomId, memberId, kind: "property", period, amount: propertyFee } as const;
				await elena.createFee({ body });
			}
		}
		for (const bill of (await elena.listFees({ query: { period } })).items) {
			const resident = Object.values(people).find(({ id }) => id === bill.memberId);
			if (!staysUnpaid(bill, monthsAgo === 1)) await resident?.payFee({ params: bill });
		}
	}

	server.clock.reset();
	const { items } = await mei.listMyAccountEntries();
	const paidRef = items.find(({ paidFor }) => paidFor === "property")?.reference ?? "";
	const note = "No heating for three days";
	await alex.refundPayment({ params: mei, body: { paidRef, amount: "14.00", note } });
}
