import { randomUUID } from "node:crypto";

import { dormRoomInput, type Routes } from "@purser/contract";
import { sql } from "kysely";

import { type Call, type OrgDb, getToday } from "../../platform";
import {
	cells,
	type Columns,
	importSheet,
	nameKey,
	type SheetRow,
	type Verdict,
} from "../../platform/spreadsheets";
import { getCodeKey } from "../accounts";
import { type FloorPlan, loadFloorPlan, refused, type Room, roomColumns } from "./floor-plan";
import { stayColumns, stayPlanner } from "./import-stays";
import { bedsProblem, type Stay } from "./occupancy";
import { spellDay } from "./spelling";
import { writeStays } from "./stays";

const columns = {
	room: { ...roomColumns.room, required: true },
	building: { ...roomColumns.building, required: true },
	beds: { headers: ["Beds", "Capacity"], cell: cells.whole(dormRoomInput.shape.beds.unwrap()) },
	...stayColumns,
} satisfies Columns;

type Row = SheetRow<typeof columns>;
interface Change {
	room: Room;
	stay?: Stay;
}

function planRows(plan: FloorPlan, rows: Row[], today: string) {
	const planStay = stayPlanner(plan, today);
	// A room has a row for each occupant, and any of them may give its beds.
	const roomKey = (row: Row) => `${nameKey(row.building)}\n${getCodeKey(row.room)}`;
	const bedRows = new Map(rows.flatMap((row) => (row.beds ? [[roomKey(row), row]] : [])));

	function judge(row: Row): Verdict<Change> {
		const building = plan.findBuilding(row.building);
		if (typeof building === "string") return refused(building);
		const [before] = plan.findRooms(row.room, building.id);
		const bedRow = bedRows.get(roomKey(row));
		const beds = bedRow?.beds ?? before?.beds;
		if (!beds) return refused(`Room ${row.room} is new. Give its number of beds.`);
		if (beds !== (row.beds ?? beds)) {
			return refused(`Row ${bedRow?.row} gives this room another number of beds.`);
		}

		const room = { id: randomUUID(), buildingId: building.id, number: row.room, ...before, beds };
		const stayCount = plan.staysByRoom.get(room.id).length;
		const stay = planStay(row, room);
		if (typeof stay === "string") return refused(stay);
		if (!stay && before?.beds === beds) return { outcome: "unchanged" };
		plan.putRoom(room);
		const adds = !before || plan.staysByRoom.get(room.id).length > stayCount;
		const until = stay?.moveOut ? ` to ${spellDay(stay.moveOut)}` : "";
		return {
			outcome: adds ? "created" : "updated",
			detail: stay ? `${stay.memberName}, from ${spellDay(stay.moveIn)}${until}` : `Beds: ${beds}`,
			change: { room, stay },
		};
	}

	// In order of time, so that a move-out frees its bed wherever it stands in the file.
	const start = ({ moveIn, moveOut }: Row) => moveIn ?? (moveOut ? "" : today);
	const inOrder = rows.toSorted((one, other) => start(one).localeCompare(start(other)));
	const verdicts = new Map(inOrder.map((row) => [row.row, judge(row)]));

	return ({ row }: Row): Verdict<Change> => {
		const verdict = verdicts.get(row) ?? { outcome: "unchanged" };
		if (!("change" in verdict)) return verdict;
		const { id, beds } = verdict.change.room;
		const problem = bedsProblem(beds, plan.staysByRoom.get(id), today);
		return problem ? refused(problem) : verdict;
	};
}

async function writeChanges(db: OrgDb, changes: Change[]) {
	// Someone's move-out may be in a later batch than their move-in.
	await sql`set constraints one_room_per_person deferred`.execute(db);
	await sql`
		insert into dorm_rooms (id, building_id, number, beds)
		select distinct * from json_to_recordset(${JSON.stringify(changes.map(({ room }) => room))})
			as room (id uuid, "buildingId" uuid, number text, beds int)
		on conflict (org_id, id) do update set beds = excluded.beds
	`.execute(db);
	const stays = changes.flatMap(({ stay }) => stay ?? []);
	await writeStays(db, stays);
}

export const importRooms = (call: Call<Routes["importDormRooms"]>) =>
	importSheet(call, {
		columns,
		async plan(rows) {
			const plan = await loadFloorPlan(call.db, { lockRooms: !call.query.dryRun });
			return planRows(plan, rows, getToday(call));
		},
		apply: (changes: Change[]) => writeChanges(call.db, changes),
	});
