import { type BodyOf, type Routes, routes, type Vehicle } from "@purser/contract";

import {
	conflict,
	found,
	handle,
	hasChanges,
	matchesSearch,
	type OrgContext,
	type OrgDb,
	paginate,
} from "../../platform";
import { notify } from "../notifications";
import { holdersOf } from "../people";
import { lockFleet } from "./fleet-lock";
import { isOpenRide, readRides, type RideRecord, selectRides } from "./rides";

type Changes = BodyOf<Routes["updateVehicle"]>;

export const selectVehicles = (db: OrgDb) =>
	db
		.selectFrom("fleet as vehicle")
		.select(["vehicle.id", "plate", "model", "seats", "vehicle.status"])
		.where("archived", "is", false);

async function readVehicle(db: OrgDb, id: string): Promise<Vehicle> {
	return found(await selectVehicles(db).where("id", "=", id).executeTakeFirst(), "vehicle");
}

async function lockWithOpenRides(context: OrgContext, id: string) {
	const { db } = context;
	await lockFleet(context);
	const vehicle = await readVehicle(db, id);
	const open = selectRides(db).where("ride.vehicleId", "=", id).where(isOpenRide);
	return { ...vehicle, rides: await readRides(open.orderBy("ride.startsAt")) };
}

const numbersOf = (rides: RideRecord[]) =>
	rides.flatMap(({ requests }) => requests.map(({ number }) => number)).join(", ");

const asColumns = <Input extends Changes>({ status, ...details }: Input) => ({
	...details,
	inMaintenance: status && status === "maintenance",
});

async function changeVehicle(context: OrgContext, id: string, changes: Changes) {
	const { db } = context;
	const { plate, seats, status, rides } = await lockWithOpenRides(context, id);
	const crowded = rides.find(({ passengers }) => passengers > (changes.seats ?? seats));
	if (crowded) {
		const message = `${numbersOf([crowded])} needs ${crowded.passengers} seats. Reassign it first.`;
		throw conflict("too_few_seats", message, { seats: message });
	}
	if (hasChanges(changes)) {
		await db.updateTable("vehicles").set(asColumns(changes)).where("id", "=", id).execute();
	}

	const planned = rides.filter((ride) => ride.status === "planned");
	if (changes.status === "maintenance" && status !== "maintenance" && planned.length > 0) {
		await notify(context, {
			topic: "needsYou",
			to: holdersOf(db, "dispatcher"),
			subject: `${plate} is in maintenance`,
			text: `These can't start until it is back or they have another vehicle: ${numbersOf(planned)}.`,
		});
	}
	return readVehicle(db, id);
}

export const vehicleHandlers = [
	handle(routes.listVehicles, ({ db, query }) =>
		paginate(selectVehicles(db).where(matchesSearch("search", query.q)), query, ["search", "id"]),
	),
	handle(routes.createVehicle, async ({ db, body }) => {
		const { id } = await db
			.insertInto("vehicles")
			.values(asColumns(body))
			.returning("id")
			.executeTakeFirstOrThrow();
		return readVehicle(db, id);
	}),
	handle(routes.getVehicle, ({ db, params }) => readVehicle(db, params.id)),
	handle(routes.updateVehicle, (call) => changeVehicle(call, call.params.id, call.body)),
	handle(routes.archiveVehicle, async (call) => {
		const { id, plate, rides } = await lockWithOpenRides(call, call.params.id);
		if (rides.length > 0) {
			const next = numbersOf(rides.slice(0, 1));
			throw conflict("in_use", `${plate} is assigned to ${next}. Reassign or finish that first.`);
		}
		await call.db.updateTable("vehicles").set({ archived: true }).where("id", "=", id).execute();
	}),
	handle(routes.getFleet, async ({ db }) => {
		const largest = await selectVehicles(db).orderBy("seats", "desc").limit(1).executeTakeFirst();
		return { mostSeats: largest?.seats ?? null };
	}),
];
