import { Big, type Routes } from "@purser/contract";
import { sql } from "kysely";

import type { Call, OrgContext } from "../../platform";
import {
	cells,
	type Columns,
	importSheet,
	repeats,
	type SheetRow,
	type Verdict,
} from "../../platform/spreadsheets";
import { memberColumns, namesMember, spellAmount } from "../accounts";
import { type FloorPlan, loadFloorPlan, refused, roomColumns } from "./floor-plan";
import { issueBills, type NewBill, sharesOf } from "./issuing";
import { nightsIn, residentsIn } from "./occupancy";
import { spellPeriod } from "./spelling";

const columns = {
	...roomColumns,
	...memberColumns,
	kind: {
		headers: ["Fee", "Fee type", "Kind", "Type", "Utility"],
		cell: cells.choice({
			property: ["Property", "Property fee", "Rent"],
			water: ["Water"],
			power: ["Power", "Electricity"],
		}),
		required: true,
	},
	period: { headers: ["Month", "Period", "Billing period"], cell: cells.month(), required: true },
	amount: { headers: ["Amount", "Total", "Cost", "Charge"], cell: cells.money(), required: true },
} satisfies Columns;

type Row = SheetRow<typeof columns>;

/** The room that a row names, if it names one, or why it can't be told. */
function findRoom(plan: FloorPlan, row: Row) {
	if (!row.room) return undefined;
	const building = row.building === undefined ? undefined : plan.findBuilding(row.building);
	if (typeof building === "string") return building;
	const [room, another] = plan.findRooms(row.room, building?.id);
	if (another) return `Several buildings have a room ${row.room}. Name the building.`;
	return room ?? `There is no room ${row.room}.`;
}

/** One bill for the person whom a row names, or else one for each who lived in its room. */
function billsOf(context: OrgContext, plan: FloorPlan, row: Row): NewBill[] | string {
	const { kind, period, amount } = row;
	const room = findRoom(plan, row);
	if (typeof room === "string") return room;
	if (!namesMember(row)) {
		if (!room) return "Name a person, or a room whose bill is to be split.";
		const residents = residentsIn(period, plan.staysByRoom.get(room.id));
		if (residents.length === 0)
			return `Nobody lived in room ${row.room} in ${spellPeriod(period)}.`;
		return sharesOf(context, { roomId: room.id, kind, period, amount }, residents);
	}

	const member = plan.findMember(row);
	if (typeof member === "string") return member;
	const stays = plan.staysByMember
		.get(member.id)
		.filter((stay) => (room ? stay.roomId === room.id : nightsIn(period, stay) > 0));
	const [roomId, another] = new Set(stays.map((stay) => stay.roomId));
	if (roomId && !another)
		return [{ roomId, memberId: member.id, kind, period, amount, share: null }];
	if (room) return `${member.name} has never lived in room ${room.number}.`;
	const rooms = another ? "several rooms" : "no room";
	return `${member.name} had ${rooms} in ${spellPeriod(period)}. Name the room.`;
}

const keyOf = ({ memberId, roomId, kind, period }: Omit<NewBill, "share">) =>
	[memberId, roomId, kind, period].join();

async function planBills(context: OrgContext, rows: Row[]) {
	const { db, org } = context;
	const plan = await loadFloorPlan(db, { lockRooms: false });
	const issued = await db
		.selectFrom("feeBills")
		.select(["memberId", "roomId", "kind", "period", "amount"])
		.where(sql<boolean>`period = any (${[...new Set(rows.map(({ period }) => period))]}::text[])`)
		.where("state", "<>", "voided")
		.execute();
	const issuedAmounts = new Map(issued.map((bill) => [keyOf(bill), bill.amount]));
	const earlierRow = repeats();

	return (row: Row): Verdict<NewBill[]> => {
		if (new Big(row.amount).eq(0)) return { outcome: "unchanged" };
		const bills = billsOf(context, plan, row);
		if (typeof bills === "string") return refused(bills);
		const twin = bills.map((bill) => earlierRow(keyOf(bill), row.row)).find(Boolean);
		if (twin) return refused(`Row ${twin} bills the same person, room, fee and month.`);

		if (bills.every((bill) => issuedAmounts.get(keyOf(bill)) === bill.amount)) {
			return { outcome: "unchanged" };
		}
		if (bills.some((bill) => issuedAmounts.has(keyOf(bill)))) {
			return refused("This is already billed with another amount. Correct or void that bill.");
		}
		const member = plan.findMember(row);
		const payer = typeof member === "string" ? "split by nights" : `billed to ${member.name}`;
		const detail = `${spellAmount(org, row.amount)} for ${row.kind}, ${spellPeriod(row.period)}, ${payer}`;
		return { outcome: "created", detail, change: bills };
	};
}

export const importFees = (call: Call<Routes["importFees"]>) =>
	importSheet(call, {
		columns,
		plan: (rows) => planBills(call, rows),
		apply: (changes: NewBill[][]) => issueBills(call, changes.flat()),
	});
