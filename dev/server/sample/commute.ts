import { type BusRoute, type BusRun, dayIn, daysAfter, runKeyOf } from "@purser/contract";
import { addMinutes } from "date-fns";

import type { Person } from "../staff";
import { historyDays, type Sample } from "./organisation";
import { sampleBuildings, samplePlaces } from "./places";

const stop = (name: string, lat: number, lng: number) => ({ name, lat, lng });
const stopAt = ({ name, position }: typeof samplePlaces.station) => ({ name, ...position });

const eastGate = stop("Harbour Works, east gate", 53.5198, 9.9771);
const riverside = [
	stopAt(samplePlaces.riverside),
	stop("Mill Road", 53.4762, 10.0145),
	stop("Canal Bridge", 53.4985, 10.0068),
	eastGate,
];
const { office, warehouse, residence } = sampleBuildings;
const weekdays = [1, 2, 3, 4, 5];
const everyHour = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, "0")}:15`);

const verdicts = [
	{ stars: 5, comment: "On time, and a friendly driver." },
	{ stars: 4, comment: "" },
	{ stars: 3, comment: "Ten minutes late at Canal Bridge." },
	{ stars: 5, comment: "" },
	{ stars: 4, comment: "Comfortable, but cold at the back." },
];

async function addRoutes({ people: { alex, kofi }, travel }: Sample) {
	travel(historyDays, 11);
	const add = (
		details: Pick<BusRoute, "name" | "stops" | "departures" | "capacity">,
		runningDays?: number[],
	) => alex.createBusRoute({ body: { ...details, runningDays, driverIds: [kofi.id] } });
	return {
		morning: await add(
			{ name: "Riverside line", stops: riverside, departures: ["06:40", "07:40"], capacity: 32 },
			weekdays,
		),
		evening: await add(
			{
				name: "Riverside return",
				stops: riverside.toReversed(),
				departures: ["16:40", "17:40"],
				capacity: 32,
			},
			weekdays,
		),
		// It runs round the clock, so that there is a bus to board whenever the sample is loaded.
		shuttle: await add({
			name: "Shift shuttle",
			stops: [stopAt(residence), eastGate, ...[office, warehouse, residence].map(stopAt)],
			departures: everyHour,
			capacity: 8,
		}),
	};
}

async function runsOf({ people: { alex } }: Sample, { id: routeId }: BusRoute, days: number[]) {
	const today = dayIn((await alex.getMe()).org?.timeZone ?? "UTC", new Date());
	const pages = await Promise.all(
		days.map((count) =>
			alex.listBusTimetable({ query: { routeId, date: daysAfter(today, count) } }),
		),
	);
	return pages.flatMap(({ items }) => items[0]?.runs ?? []);
}

const book = (run: BusRun | undefined, riders: Person[]) =>
	Promise.all(riders.flatMap((rider) => (run ? rider.bookSeat({ body: runKeyOf(run) }) : [])));

async function bookAndBoard({ people: { kofi } }: Sample, run: BusRun, rider: Person) {
	const { id } = await rider.bookSeat({ body: runKeyOf(run) });
	const { payload } = await rider.getBoardingPass({ params: { id } });
	await kofi.scanCode({ body: { code: payload, run } });
	return { rider, id };
}

async function addPastRides(sample: Sample, route: BusRoute) {
	const { server, random, people } = sample;
	const pastRuns = await runsOf(sample, route, [-8, -7, -6, -5, -4, -3, -2]);
	const runs = pastRuns.filter(({ departure }) => departure === route.departures.at(-1));
	for (const run of runs) {
		server.clock.travelTo(addMinutes(run.departsAt, -4));
		const riders = [people.mei, random.helpers.arrayElement([people.sara, people.jakub])];
		const seats = await Promise.all(riders.map((rider) => bookAndBoard(sample, run, rider)));
		server.clock.advance({ minutes: 30 });
		await people.kofi.endBusRun({ body: run });
		if (run === runs.at(-1)) continue;
		for (const { rider, id } of seats) {
			await rider.createRating({
				body: { targetType: "bus", targetId: id, ...random.helpers.arrayElement(verdicts) },
			});
		}
	}
}

export async function addCommute(sample: Sample): Promise<void> {
	const { alex, mei, sara, jakub, elena, tomas, daniel, ingrid, priya } = sample.people;
	const { morning, evening, shuttle } = await addRoutes(sample);
	for (const [index, { id }] of [mei, jakub, sara].entries()) {
		await alex.updateMember({ params: { id }, body: { cardId: `100${index + 1}` } });
	}
	await addPastRides(sample, morning);

	sample.server.clock.reset();
	const [next, , full] = (await runsOf(sample, shuttle, [0, 1])).filter(
		({ departsAt }) => new Date(departsAt) > addMinutes(new Date(), 0.25),
	);
	await book(next, [mei, jakub, sara]);
	if (next?.state === "boarding") {
		for (const rider of [elena, tomas]) await bookAndBoard(sample, next, rider);
	}
	await book(full, [alex, sara, jakub, elena, tomas, daniel, ingrid, priya]);

	const [early, usual] = await runsOf(sample, morning, [1, 2, 3]);
	await book(early, [tomas, elena]);
	await book(usual, [mei, sara, jakub, daniel, priya]);
	const [, late] = await runsOf(sample, evening, [1, 2, 3]);
	if (late)
		await alex.cancelBusRun({ body: { ...late, reason: "The bus is in for its inspection." } });
}
