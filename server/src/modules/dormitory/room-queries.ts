import {
	actsAs,
	dormitoryStaff,
	type DormRoom,
	type Named,
	type QueryOf,
	type Routes,
} from "@purser/contract";
import { sql } from "kysely";

import {
	found,
	matchesSearch,
	type MemberContext,
	type OrgContext,
	paginate,
	getToday,
} from "../../platform";
import { buildMemberSearch } from "../people";

export const runsDormitory = ({ actor }: MemberContext): boolean =>
	actsAs(actor, ...dormitoryStaff);

/** Whether `stay` has a night from this day on. */
export const lastsBeyond = (day: string) =>
	sql<boolean>`(stay.move_out is null or stay.move_out > ${day})`;

/** The rest of a query over tonight's occupants, `m`, of `room`. */
const fromOccupants = (context: OrgContext) => sql`
	from dorm_stays stay join members m on m.id = stay.member_id
	where stay.room_id = room.id and stay.move_in <= ${getToday(context)}
		and ${lastsBeyond(getToday(context))}`;

function selectRooms(context: OrgContext) {
	const inBuildings = context.db
		.selectFrom("dormRooms as r")
		.innerJoin("buildings as b", "b.id", "r.buildingId")
		.select(["r.id", "r.buildingId", "r.number", "r.beds", "r.archived", "b.name as building"])
		.select(sql<string>`b.search || ' ' || r.search`.as("search"))
		.select(sql<string>`b.search || '  ' || r.sort_key`.as("sortKey"));
	return context.db
		.selectFrom(inBuildings.as("room"))
		.selectAll("room")
		.select(
			sql<Named[]>`(
				select coalesce(json_agg(json_build_object('id', m.id, 'name', m.name) order by m.search), '[]')
				${fromOccupants(context)})`.as("occupants"),
		);
}

/** A resident sees only the room that they live in. */
const selectVisibleRooms = (context: MemberContext) =>
	selectRooms(context).$if(!runsDormitory(context), (rooms) =>
		rooms.where(
			sql<boolean>`exists (select ${fromOccupants(context)} and m.id = ${context.actor.id})`,
		),
	);

const withOccupantIds = (room: Omit<DormRoom, "occupantIds">): DormRoom => ({
	...room,
	occupantIds: room.occupants.map(({ id }) => id),
});

export async function readRoom(context: MemberContext, id: string): Promise<DormRoom> {
	const room = await selectVisibleRooms(context).where("room.id", "=", id).executeTakeFirst();
	return withOccupantIds(found(room, "room"));
}

export async function listRooms(context: MemberContext, query: QueryOf<Routes["listDormRooms"]>) {
	const ofMatchingPeople = context.db
		.selectFrom("dormStays as stay")
		.innerJoin("members as m", "m.id", "stay.memberId")
		.select("stay.roomId")
		.where(lastsBeyond(getToday(context)))
		.where(await buildMemberSearch(context.db, "m.search", query.q));
	const rooms = selectVisibleRooms(context)
		.where("room.archived", "=", false)
		.$if(!!query.q, (all) =>
			all.where((eb) =>
				eb("room.id", "in", ofMatchingPeople).or(matchesSearch("room.search", query.q)),
			),
		);
	const page = await paginate(rooms, query, ["room.sortKey", "room.id"]);
	return { ...page, items: page.items.map(withOccupantIds) };
}

export async function readOwnStay(context: MemberContext) {
	const stay = await context.db
		.selectFrom("dormStays as stay")
		.select(["roomId", "moveIn", "moveOut"])
		.where("memberId", "=", context.actor.id)
		.where(lastsBeyond(getToday(context)))
		.orderBy("moveIn")
		.executeTakeFirst();
	if (!stay) return { stay: null };
	const room = selectRooms(context).where("room.id", "=", stay.roomId);
	return { stay: { ...stay, room: withOccupantIds(await room.executeTakeFirstOrThrow()) } };
}
