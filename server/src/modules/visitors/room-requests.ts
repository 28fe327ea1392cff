import type { BodyOf, BookableRoom, Routes } from "@purser/contract";
import { sql } from "kysely";

import { invalid, type MemberContext, type OrgContext, taken } from "../../platform";
import { type RequestKind, type RequestRecord, submitRequest } from "../requests";
import { firstClash, lockRoom } from "./rooms";
import { refuseLateApproval, requireFutureEnd, spellWindow } from "./window";

/** The room is held from now on, so that no approver is asked for one that has gone. */
export async function requestRoom(
	context: MemberContext,
	body: BodyOf<Routes["createRoomRequest"]>,
) {
	const { db } = context;
	const { roomId, purpose, from, to } = body;
	requireFutureEnd(context, body);
	const room = await lockRoom(db, roomId);
	if (!room) throw invalid({ roomId: "Choose a room from the list." });
	const { clash } = await db
		.selectNoFrom(firstClash(roomId, body).as("clash"))
		.executeTakeFirstOrThrow();
	if (clash) throw taken("roomId", `${room.name} is taken ${spellWindow(context, clash)}.`);

	return submitRequest(context, { kind: "room", title: room.name, startsAt: from }, (requestId) =>
		db
			.insertInto("roomRequests")
			.values({ requestId, roomId, purpose, startsAt: from, endsAt: to })
			.execute(),
	);
}

const readBooking = ({ db }: OrgContext, { id }: Pick<RequestRecord, "id">) =>
	db
		.selectFrom("roomRequests")
		.innerJoin("bookableRooms as room", "room.id", "roomId")
		.select(["purpose", "startsAt as from", "endsAt as to"])
		.select(sql<BookableRoom>`to_json(room)`.as("room"))
		.where("requestId", "=", id)
		.executeTakeFirstOrThrow();

async function freeRoom({ db }: OrgContext, { id }: RequestRecord) {
	await db.updateTable("roomRequests").set({ open: false }).where("requestId", "=", id).execute();
}

export const roomKind: RequestKind<"room"> = {
	name: "room",
	describe: readBooking,
	effects: {
		approve: async (context, request) =>
			refuseLateApproval(context, await readBooking(context, request)),
		reject: freeRoom,
		cancel: freeRoom,
		complete: freeRoom,
	},
};
