import { Big, type FeeBill, feeDueOn, routes, splitByNights } from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	exactAmount,
	handle,
	invalid,
	type OrgContext,
	type OrgDb,
} from "../../platform";
import { notify } from "../notifications";
import { readFee, readFees } from "./fee-queries";
import { spellDay, spellPeriod } from "./spelling";
import { readResidents } from "./stays";

type RoomBill = Pick<FeeBill, "roomId" | "kind" | "period" | "amount">;
export type NewBill = RoomBill & Pick<FeeBill, "memberId" | "share">;

async function requireRoom(db: OrgDb, id: string) {
	const room = await db
		.selectFrom("dormRooms")
		.select("id")
		.where("id", "=", id)
		.executeTakeFirst();
	if (!room) throw invalid({ roomId: "Choose a room." });
}

export async function requireResident(
	db: OrgDb,
	{ roomId, memberId }: Pick<FeeBill, "roomId" | "memberId">,
): Promise<void> {
	await requireRoom(db, roomId);
	const stay = await db
		.selectFrom("dormStays")
		.select("id")
		.where((eb) => eb.and({ roomId, memberId }))
		.executeTakeFirst();
	if (!stay) throw invalid({ memberId: "Choose someone who lives or lived in this room." });
}

/** A bill for each resident's share of a room's bill. A share of nothing needs none. */
export function sharesOf(
	{ org }: OrgContext,
	roomBill: RoomBill,
	residents: readonly { memberId: string; nights: number }[],
): NewBill[] {
	const roomNights = residents.reduce((sum, { nights }) => sum + nights, 0);
	return splitByNights(roomBill.amount, residents, org.currency)
		.filter(({ amount }) => new Big(amount).gt(0))
		.map(({ memberId, nights, amount }) => ({
			...roomBill,
			memberId,
			amount,
			share: { nights, roomNights, roomAmount: roomBill.amount },
		}));
}

/** Stores the bills, tells each person once per period, and answers with the bills' ids. */
export async function issueBills(
	context: OrgContext,
	bills: readonly NewBill[],
): Promise<string[]> {
	const { rows } = await sql<{ id: string }>`
		insert into fee_bills (room_id, member_id, kind, period, amount, share, issued_at)
		select *, ${context.now} from json_to_recordset(${JSON.stringify(bills)})
			as bill ("roomId" uuid, "memberId" uuid, kind text, period text, amount numeric, share jsonb)
		returning id
	`.execute(context.db);

	for (const period of new Set(bills.map((bill) => bill.period))) {
		await notify(context, {
			topic: "money",
			to: bills.filter((bill) => bill.period === period).map(({ memberId }) => memberId),
			subject: `Dormitory fees for ${spellPeriod(period)}`,
			text: `You have new dormitory fees for ${spellPeriod(period)}, due on ${spellDay(feeDueOn(period))}. Open Dormitory in Purser to pay.`,
		});
	}
	return rows.map(({ id }) => id);
}

export const issuingHandlers = [
	handle(routes.createFee, async (call) => {
		const bill = { ...call.body, amount: exactAmount(call.org, call.body.amount), share: null };
		await requireResident(call.db, bill);
		const [id = ""] = await issueBills(call, [bill]);
		return readFee(call, id);
	}),
	handle(routes.splitRoomFee, async (call) => {
		const roomBill = { ...call.body, amount: exactAmount(call.org, call.body.amount) };
		await requireRoom(call.db, roomBill.roomId);
		const residents = await readResidents(call.db, roomBill.roomId, roomBill.period);
		if (residents.length === 0) {
			throw conflict(
				"nobody_there",
				`Nobody lived in this room in ${spellPeriod(roomBill.period)}.`,
			);
		}
		const ids = await issueBills(call, sharesOf(call, roomBill, residents));
		return { items: await readFees(call, ids) };
	}),
];
