import type { CarRequestInput, Position } from "@purser/contract";
import { addDays, addHours, isWeekend, startOfDay, startOfHour, subMinutes } from "date-fns";

import { hire, type Person } from "../staff";
import { historyDays, type Sample } from "./organisation";
import { emailOf } from "./people";
import { sampleBuildings, samplePlaces } from "./places";

const { office } = sampleBuildings;
const { airport, brandt, fair, nordmetall, station } = samplePlaces;

interface Destination {
	name: string;
	position: Position;
}

/** An hour of a day that lies so many days ahead. */
export const daysAhead = (days: number, hour: number): Date =>
	addHours(startOfDay(addDays(new Date(), days)), hour);

export const sampleLeg = (from: Destination, to: Destination, at: Date) => ({
	from: { label: from.name, ...from.position },
	to: { label: to.name, ...to.position },
	at: at.toISOString(),
});

const thereAndBack = (to: Destination, at: Date) => [
	sampleLeg(office, to, at),
	sampleLeg(to, office, addHours(at, 3)),
];

const pastRides = [
	["sara", "Contract renewal", brandt, 5, "On time, and a quiet ride to prepare in."],
	["jakub", "Collecting test samples", nordmetall, 4, ""],
	["sara", "Setting up the fair stand", fair, 5, "Helped us carry everything to the hall."],
	["jakub", "First article inspection", brandt, 3, "Fine driving, but the heater didn't work."],
	["mei", "Welding course", nordmetall, 5, ""],
	["sara", "Quarterly review", nordmetall, 4, "Found a way round the tunnel closure."],
	["jakub", "Tooling handover", brandt, 5, ""],
	["mei", "Supplier audit", nordmetall, undefined, ""],
] as const;

async function addFleet({ server, people: { alex, kofi }, departmentIds, travel }: Sample) {
	travel(historyDays, 11);
	const add = (plate: string, model: string, seats: number, status?: "maintenance") =>
		alex.createVehicle({ body: { plate, model, seats, status } });
	const [saloon, van] = [
		await add("HH-HW 204", "Grey VW Passat", 4),
		await add("HH-HW 310", "White Ford Tourneo", 8),
	];
	await add("HH-HW 118", "Blue Renault Zoe", 3);
	await add("HH-HW 227", "Black Škoda Superb", 4, "maintenance");
	const lena = await hire(server, alex, {
		name: "Lena Vogel",
		address: emailOf("lena.vogel"),
		roles: ["driver"],
		departmentId: departmentIds.Facilities,
	});
	return {
		first: { driver: kofi, crew: { vehicleId: saloon.id, driverId: kofi.id } },
		second: { driver: lena, crew: { vehicleId: van.id, driverId: lena.id } },
	};
}

export async function addCars(sample: Sample): Promise<void> {
	const { server, people, travel } = sample;
	const { mei, jakub, sara, daniel, ingrid, priya } = people;
	const { first, second } = await addFleet(sample);

	async function approved(requester: Person, body: CarRequestInput) {
		const params = await requester.createCarRequest({ body });
		server.clock.advance({ minutes: 25 });
		await (requester === sara ? ingrid : daniel).approveRequest({ params });
		server.clock.advance({ minutes: 15 });
		return params;
	}

	for (const [index, [name, purpose, to, stars, comment]] of pastRides.entries()) {
		let daysAgo = 4 * (pastRides.length - index) - 2;
		while (isWeekend(daysAhead(-daysAgo, 12))) daysAgo++;
		const { driver, crew } = index % 3 === 2 ? second : first;
		travel(daysAgo, 8);
		const legs = thereAndBack(to, daysAhead(-daysAgo, 11));
		const params = await approved(people[name], { purpose, legs, passengers: 1 });
		await priya.assignCar({ params, body: crew });
		travel(daysAgo, 11);
		await driver.startRide({ params, body: {} });
		travel(daysAgo, 14.7);
		await driver.completeRequest({ params });
		if (!stars) continue;
		await people[name].createRating({
			body: { targetType: "car", targetId: params.id, stars, comment },
		});
	}

	server.clock.travelTo(subMinutes(new Date(), 230));
	const soon = await approved(jakub, {
		purpose: "Train to the Bremen plant",
		legs: [sampleLeg(office, station, addHours(startOfHour(new Date()), 1))],
		passengers: 1,
	});
	await priya.assignCar({ params: soon, body: first.crew });
	const shared = await approved(mei, {
		purpose: "Acceptance test of the new press",
		legs: thereAndBack(nordmetall, daysAhead(1, 8)),
		passengers: 2,
		coRiderIds: [jakub.id],
		carpool: true,
	});
	await priya.assignCar({ params: shared, body: first.crew });
	await approved(sara, {
		purpose: "Price talks",
		legs: thereAndBack(nordmetall, daysAhead(1, 8.25)),
		passengers: 1,
		carpool: true,
	});
	await approved(sara, {
		purpose: "Collecting the Oslo delegation",
		legs: [sampleLeg(airport, office, daysAhead(1, 12.5))],
		passengers: 4,
	});
	await jakub.createCarRequest({
		body: { purpose: "Site survey", legs: thereAndBack(brandt, daysAhead(5, 9)), passengers: 2 },
	});
}
