import { randomUUID } from "node:crypto";

import { type DormStay, routes } from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	found,
	handle,
	invalid,
	matchesSearch,
	type OrgContext,
	type OrgDb,
	paginate,
	getToday,
} from "../../platform";
import { refusalOf, residentsIn } from "./occupancy";
import { lastsBeyond, readRoom } from "./room-queries";

type StayInput = Omit<DormStay, "memberName">;

export const selectStays = (db: OrgDb) =>
	db
		.selectFrom("dormStays as stay")
		.innerJoin("members as m", "m.id", "stay.memberId")
		.innerJoin("dormRooms as room", "room.id", "stay.roomId")
		.select(["stay.id", "stay.roomId", "stay.memberId", "stay.moveIn", "stay.moveOut"])
		.select(["m.name as memberName", "room.number as roomNumber"]);

const readStay = async (db: OrgDb, id: string) =>
	found(await selectStays(db).where("stay.id", "=", id).executeTakeFirst(), "stay");

export const readResidents = async (db: OrgDb, roomId: string, period: string) =>
	residentsIn(period, await selectStays(db).where("stay.roomId", "=", roomId).execute());

/** Whoever counts a room's beds or fills one holds this lock, so two can't take the last bed. */
export async function lockRoom(db: OrgDb, id: string) {
	const room = db.selectFrom("dormRooms").selectAll().where("id", "=", id).forNoKeyUpdate();
	return found(await room.executeTakeFirst(), "room");
}

/** Stores new and changed stays that `refusalOf` has passed. */
export async function writeStays(db: OrgDb, stays: readonly StayInput[]): Promise<void> {
	await sql`
		insert into dorm_stays (id, room_id, member_id, move_in, move_out)
		select * from json_to_recordset(${JSON.stringify(stays)})
			as stay (id uuid, "roomId" uuid, "memberId" uuid, "moveIn" date, "moveOut" date)
		on conflict (org_id, id) do update set move_in = excluded.move_in, move_out = excluded.move_out
	`.execute(db);
}

export async function saveStay(context: OrgContext, input: StayInput, memberField = "memberId") {
	const { db } = context;
	const room = await lockRoom(db, input.roomId);
	if (room.archived) throw conflict("archived", "This room has been archived.");
	const member = await db
		.selectFrom("members")
		.select(["name", "active"])
		.where("id", "=", input.memberId)
		.forNoKeyUpdate()
		.executeTakeFirst();
	const isOver = input.moveOut !== null && input.moveOut <= getToday(context);
	if (!member || !(member.active || isOver)) {
		throw invalid({ [memberField]: "Only a current member can hold a bed." });
	}

	const stay = { ...input, memberName: member.name, roomNumber: room.number };
	const known = await selectStays(db)
		.where((eb) => eb.or({ "stay.roomId": room.id, "stay.memberId": stay.memberId }))
		.execute();
	const refusal = refusalOf(stay, room.beds, known);
	if (refusal) throw refusal;
	await writeStays(db, [stay]);
	return stay;
}

/** Ends these stays today. One that has had no night yet is deleted. */
export async function endStays(context: OrgContext, stays: readonly DormStay[]): Promise<void> {
	const { db } = context;
	const today = getToday(context);
	const isListed = sql<boolean>`id = any (${stays.map(({ id }) => id)}::uuid[])`;
	await db.deleteFrom("dormStays").where(isListed).where("moveIn", ">=", today).execute();
	await db.updateTable("dormStays").set({ moveOut: today }).where(isListed).execute();
}

export async function freeBedsOf(context: OrgContext, memberId: string): Promise<void> {
	const held = selectStays(context.db)
		.where("stay.memberId", "=", memberId)
		.where(lastsBeyond(getToday(context)));
	await endStays(context, await held.execute());
}

export const stayHandlers = [
	handle(routes.listDormStays, async (call) => {
		const { db, query } = call;
		const room = await readRoom(call, call.params.id);
		const stays = selectStays(db)
			.where("stay.roomId", "=", room.id)
			.where(matchesSearch("m.search", query.q))
			.$if(query.when !== undefined, (all) =>
				all.where(lastsBeyond(getToday(call)), "=", query.when === "fromToday"),
			);
		return paginate(stays, query, ["stay.moveIn", "stay.id"], "desc");
	}),
	handle(routes.listDormResidents, async (call) => {
		const { db, query } = call;
		const { id } = await readRoom(call, call.params.id);
		const residents = db
			.selectFrom("members")
			.select(["id", "name"])
			.where("id", "in", db.selectFrom("dormStays").select("memberId").where("roomId", "=", id))
			.where(matchesSearch("search", query.q));
		return paginate(residents, query, ["search", "id"]);
	}),
	handle(routes.createDormStay, (call) =>
		saveStay(call, { moveOut: null, ...call.body, id: randomUUID(), roomId: call.params.id }),
	),
	handle(routes.getDormStay, ({ db, params }) => readStay(db, params.id)),
	handle(routes.updateDormStay, async (call) => {
		const { db, params, body } = call;
		await lockRoom(db, (await readStay(db, params.id)).roomId);
		return saveStay(call, { ...(await readStay(db, params.id)), ...body }, "moveOut");
	}),
	handle(routes.deleteDormStay, async ({ db, params }) => {
		await lockRoom(db, (await readStay(db, params.id)).roomId);
		await db.deleteFrom("dormStays").where("id", "=", params.id).execute();
	}),
];
