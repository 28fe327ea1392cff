import { randomUUID } from "node:crypto";

import { cells, type Columns, repeats, type SheetRow } from "../../platform/spreadsheets";
import { memberColumns, namesMember } from "../accounts";
import type { FloorPlan, Room } from "./floor-plan";
import { refusalOf, type Stay } from "./occupancy";

export const stayColumns = {
	...memberColumns,
	moveIn: { headers: ["Move-in", "Move-in date", "Moved in", "From"], cell: cells.day() },
	moveOut: {
		headers: ["Move-out", "Move-out date", "Moved out", "Until", "To"],
		cell: cells.day(),
	},
} satisfies Columns;

type Row = SheetRow<typeof stayColumns>;

/** The stay that a row adds or changes, if it does, or why it can't. Later rows then see it. */
export function stayPlanner(plan: FloorPlan, today: string) {
	const earlierRow = repeats();
	return (row: Row, room: Room): Stay | string | undefined => {
		if (!namesMember(row) && !row.moveIn && !row.moveOut) return undefined;
		const member = plan.findMember(row);
		if (typeof member === "string") return member;

		const ofMember = plan.staysByMember.get(member.id);
		const isMeant = ({ moveIn, moveOut }: Stay) =>
			row.moveIn ? moveIn === row.moveIn : !moveOut || moveOut > today || moveOut === row.moveOut;
		const before = ofMember.find((stay) => stay.roomId === room.id && isMeant(stay));
		const stay = {
			id: before?.id ?? randomUUID(),
			roomId: room.id,
			roomNumber: room.number,
			memberId: member.id,
			memberName: member.name,
			moveIn: row.moveIn ?? before?.moveIn ?? today,
			moveOut: row.moveOut ?? before?.moveOut ?? null,
		};
		const twin = earlierRow(stay.id, row.row);
		if (twin) return `Row ${twin} has the same person in the same room.`;
		if (before?.moveOut === stay.moveOut) return undefined;
		if (!member.active && !(stay.moveOut && stay.moveOut <= today)) {
			return `${member.name} has left, and can't hold a bed.`;
		}

		const known = new Set([...plan.staysByRoom.get(room.id), ...ofMember]);
		const refusal = refusalOf(stay, room.beds, [...known]);
		if (refusal) return refusal.message;
		plan.staysByRoom.put(stay);
		plan.staysByMember.put(stay);
		return stay;
	};
}
