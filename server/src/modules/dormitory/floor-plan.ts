import { type DormRoom, dormRoomInput, text } from "@purser/contract";

import type { OrgDb } from "../../platform";
import { cells, type Columns, nameKey } from "../../platform/spreadsheets";
import { getCodeKey, memberFinder } from "../accounts";
import type { Stay } from "./occupancy";
import { selectStays } from "./stays";

export type Room = Pick<DormRoom, "id" | "buildingId" | "number" | "beds">;
export type FloorPlan = Awaited<ReturnType<typeof loadFloorPlan>>;

export const roomColumns = {
	room: {
		headers: ["Room", "Room number", "Room no", "Number"],
		cell: cells.code(dormRoomInput.shape.number),
	},
	building: { headers: ["Building", "Dormitory", "House", "Block"], cell: cells.text(text(100)) },
} satisfies Columns;

export const refused = (detail: string) => ({ outcome: "error", detail }) as const;

/** Records by a key that several may share. Putting one in again replaces it. */
function indexBy<Item extends { id: string }>(items: Item[], keyOf: (item: Item) => string) {
	const groups = new Map<string, Item[]>();
	const get = (key: string) => groups.get(key) ?? [];
	function put(item: Item) {
		const key = keyOf(item);
		groups.set(key, [...get(key).filter(({ id }) => id !== item.id), item]);
	}
	items.forEach(put);
	return { get, put };
}

/** The whole dormitory in memory, so that an import needs no query for each row. */
export async function loadFloorPlan(db: OrgDb, { lockRooms }: { lockRooms: boolean }) {
	const buildings = await db
		.selectFrom("buildings")
		.select(["id", "name"])
		.where("archived", "=", false)
		.execute();
	const rooms: Room[] = await db
		.selectFrom("dormRooms")
		.select(["id", "buildingId", "number", "beds"])
		.where("archived", "=", false)
		.orderBy("id")
		.$if(lockRooms, (all) => all.forNoKeyUpdate())
		.execute();
	const stays: Stay[] = await selectStays(db).orderBy("stay.moveIn").execute();
	const buildingsByName = indexBy(buildings, ({ name }) => nameKey(name));
	const roomsByNumber = indexBy(rooms, ({ number }) => getCodeKey(number));

	/** "7" finds room "007", unless that building also has a room "7". */
	function findRooms(number: string, buildingId: string | undefined): Room[] {
		const candidates = roomsByNumber
			.get(getCodeKey(number))
			.filter((room) => !buildingId || room.buildingId === buildingId);
		const exactMatches = candidates.filter((room) => nameKey(room.number) === nameKey(number));
		const isOneBuilding = new Set(candidates.map((room) => room.buildingId)).size === 1;
		return isOneBuilding && exactMatches.length > 0 ? exactMatches : candidates;
	}

	return {
		findMember: await memberFinder(db),
		findBuilding: (name: string) =>
			buildingsByName.get(nameKey(name))[0] ??
			`There is no building called ${name}. An administrator can add it.`,
		findRooms,
		putRoom: roomsByNumber.put,
		staysByRoom: indexBy(stays, ({ roomId }) => roomId),
		staysByMember: indexBy(stays, ({ memberId }) => memberId),
	};
}
