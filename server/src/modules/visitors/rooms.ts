import { type BookableRoom, type QueryOf, type Routes, routes } from "@purser/contract";
import { type Expression, sql } from "kysely";

import {
	conflict,
	found,
	handle,
	hasChanges,
	matchesSearch,
	type OrgDb,
	paginate,
} from "../../platform";

const selectRooms = (db: OrgDb) =>
	db
		.selectFrom("bookableRooms as room")
		.select(["room.id", "room.name", "room.use", "room.details"])
		.where("room.archived", "is", false);

async function readRoom(db: OrgDb, id: string): Promise<BookableRoom> {
	return found(await selectRooms(db).where("id", "=", id).executeTakeFirst(), "room");
}

/** Bookings of one room wait for each other and for its archiving. */
export const lockRoom = (db: OrgDb, id: string) =>
	selectRooms(db).where("id", "=", id).forNoKeyUpdate().executeTakeFirst();

/** The window of the first booking in the way. Without both times, nothing is. */
export const firstClash = (
	roomId: string | Expression<unknown>,
	{ from, to }: { from?: string; to?: string },
) => sql<{ from: string; to: string } | null>`(
	select json_build_object('from', iso(starts_at), 'to', iso(ends_at)) from room_requests
	where open and room_id = ${roomId} and starts_at < ${to ?? null} and ends_at > ${from ?? null}
	order by starts_at limit 1)`;

function listRooms(db: OrgDb, query: QueryOf<Routes["listBookableRooms"]>) {
	const matching = selectRooms(db)
		.select(firstClash(sql.ref("room.id"), query).as("taken"))
		.where(matchesSearch("room.search", query.q))
		.where((eb) => eb.and({ use: query.use }));
	return paginate(matching, query, ["room.search", "room.id"]);
}

async function archiveRoom(db: OrgDb, id: string) {
	const { name } = found(await lockRoom(db, id), "room");
	const booking = await db
		.selectFrom("roomRequests")
		.innerJoin("requests as r", "r.id", "requestId")
		.select("r.number")
		.where(sql<boolean>`open and room_id = ${id}`)
		.limit(1)
		.executeTakeFirst();
	if (booking) {
		throw conflict(
			"in_use",
			`${name} is booked by ${booking.number}. Cancel or reject that first.`,
		);
	}
	await db.updateTable("bookableRooms").set({ archived: true }).where("id", "=", id).execute();
}

export const roomHandlers = [
	handle(routes.listBookableRooms, ({ db, query }) => listRooms(db, query)),
	handle(routes.createBookableRoom, ({ db, body }) =>
		db.insertInto("bookableRooms").values(body).returningAll().executeTakeFirstOrThrow(),
	),
	handle(routes.getBookableRoom, ({ db, params }) => readRoom(db, params.id)),
	handle(routes.updateBookableRoom, async ({ db, params, body }) => {
		if (hasChanges(body)) {
			await db.updateTable("bookableRooms").set(body).where("id", "=", params.id).execute();
		}
		return readRoom(db, params.id);
	}),
	handle(routes.archiveBookableRoom, ({ db, params }) => archiveRoom(db, params.id)),
];
