import { randomUUID } from "node:crypto";

import { type BodyOf, type Routes, routes } from "@purser/contract";

import {
	conflict,
	handle,
	hasChanges,
	type MemberContext,
	type OrgContext,
	getToday,
} from "../../platform";
import { requireBuilding } from "../places";
import { bedsProblem } from "./occupancy";
import { lastsBeyond, listRooms, readOwnStay, readRoom } from "./room-queries";
import { endStays, lockRoom, readResidents, saveStay, selectStays } from "./stays";

const usualBeds = 4;

const staysFromToday = (context: OrgContext, roomId: string) =>
	selectStays(context.db)
		.where("stay.roomId", "=", roomId)
		.where(lastsBeyond(getToday(context)))
		.execute();

/** Moves people in and out today, so that exactly these live in the room. */
async function setOccupants(context: OrgContext, roomId: string, memberIds: readonly string[]) {
	const today = getToday(context);
	const present = (await staysFromToday(context, roomId)).filter(({ moveIn }) => moveIn <= today);
	await endStays(
		context,
		present.filter(({ memberId }) => !memberIds.includes(memberId)),
	);
	for (const memberId of memberIds.toSorted()) {
		if (present.some((stay) => stay.memberId === memberId)) continue;
		const stay = { id: randomUUID(), roomId, memberId, moveIn: today, moveOut: null };
		await saveStay(context, stay, "occupantIds");
	}
}

async function changeRoom(
	context: MemberContext,
	id: string,
	{ occupantIds, ...details }: BodyOf<Routes["updateDormRoom"]>,
) {
	const { db } = context;
	await lockRoom(db, id);
	if (details.buildingId) await requireBuilding(db, details.buildingId);
	if (hasChanges(details)) {
		await db.updateTable("dormRooms").set(details).where("id", "=", id).execute();
	}
	if (occupantIds) await setOccupants(context, id, occupantIds);

	const room = await readRoom(context, id);
	const problem = bedsProblem(room.beds, await staysFromToday(context, id), getToday(context));
	if (problem) throw conflict("room_full", problem, { beds: problem });
	return room;
}

export const roomHandlers = [
	handle(routes.getMyDormRoom, readOwnStay),
	handle(routes.listDormRooms, (call) => listRooms(call, call.query)),
	handle(routes.createDormRoom, async (call) => {
		const { occupantIds = [], ...details } = call.body;
		await requireBuilding(call.db, details.buildingId);
		const { id } = await call.db
			.insertInto("dormRooms")
			.values({ beds: Math.max(usualBeds, occupantIds.length), ...details })
			.returning("id")
			.executeTakeFirstOrThrow();
		await setOccupants(call, id, occupantIds);
		return readRoom(call, id);
	}),
	handle(routes.getDormRoom, (call) => readRoom(call, call.params.id)),
	handle(routes.updateDormRoom, (call) => changeRoom(call, call.params.id, call.body)),
	handle(routes.archiveDormRoom, async (call) => {
		const { id } = await lockRoom(call.db, call.params.id);
		const [stay] = await staysFromToday(call, id);
		if (stay) throw conflict("in_use", `${stay.memberName} has a bed here. Move them out first.`);
		await call.db.updateTable("dormRooms").set({ archived: true }).where("id", "=", id).execute();
	}),
	handle(routes.getDormRoomNights, async (call) => {
		const { id } = await readRoom(call, call.params.id);
		return { residents: await readResidents(call.db, id, call.query.period) };
	}),
];
