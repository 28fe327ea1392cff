import { actsAs, fileUrl, type Routes, routes, type TripExpense } from "@purser/contract";
import { sql } from "kysely";

import {
	type Call,
	conflict,
	exactAmount,
	found,
	handle,
	hasChanges,
	type MemberContext,
	type OrgContext,
	type OrgDb,
	paginate,
} from "../../platform";
import { attachPhotos, removeFiles } from "../files";
import { lockUnclaimedTrip, readOwnTrip } from "./own-trips";

const maxExpenses = 50;

const selectExpenses = (db: OrgDb, tripId: string) =>
	db.selectFrom("tripExpenses").selectAll().where("tripId", "=", tripId);

const withUrl = (row: Omit<TripExpense, "receiptUrl">): TripExpense => ({
	...row,
	receiptUrl: row.receiptId && fileUrl(row.receiptId),
});

export async function readExpenses(db: OrgDb, tripId: string): Promise<TripExpense[]> {
	return (await selectExpenses(db, tripId).orderBy("position").execute()).map(withUrl);
}

async function readExpense(db: OrgDb, { id, expenseId }: { id: string; expenseId: string }) {
	const row = await selectExpenses(db, id).where("id", "=", expenseId).executeTakeFirst();
	return withUrl(found(row, "expense"));
}

const attachReceipt = (context: MemberContext, id: string, receiptId: string | null) =>
	attachPhotos(context, { kind: "receipt", id }, receiptId ? [receiptId] : [], "receiptId");

export async function removeReceipts(context: OrgContext, tripIds: string[]): Promise<void> {
	const expenses = await context.db
		.selectFrom("tripExpenses")
		.select("id")
		.where(sql<boolean>`trip_id = any (${tripIds}::uuid[])`)
		.execute();
	const expenseIds = expenses.map(({ id }) => id);
	await removeFiles(context, "receipt", expenseIds);
}

/** A receipt is the driver's alone until it is on a voucher, which admins see. */
export async function mayReadReceipt({ db, actor }: MemberContext, expenseId: string) {
	const trip = await db
		.selectFrom("tripExpenses as e")
		.innerJoin("trips as t", "t.id", "e.tripId")
		.select(["t.memberId", "t.status"])
		.where("e.id", "=", expenseId)
		.executeTakeFirst();
	return trip?.memberId === actor.id || (trip?.status === "claimed" && actsAs(actor, "admin"));
}

async function createExpense(call: Call<Routes["createTripExpense"]>) {
	const { db, org, body } = call;
	const { id: tripId } = await lockUnclaimedTrip(call, call.params.id);
	if ((await readExpenses(db, tripId)).length >= maxExpenses) {
		throw conflict("too_many", `A trip has at most ${maxExpenses} expenses. Add some together.`);
	}
	const row = await db
		.insertInto("tripExpenses")
		.values({ ...body, tripId, amount: exactAmount(org, body.amount), currency: org.currency })
		.returningAll()
		.executeTakeFirstOrThrow();
	if (body.receiptId) await attachReceipt(call, row.id, body.receiptId);
	return withUrl(row);
}

async function updateExpense(call: Call<Routes["updateTripExpense"]>) {
	const { db, org, params, body } = call;
	await lockUnclaimedTrip(call, params.id);
	const { id } = await readExpense(db, params);
	if (body.receiptId !== undefined) await attachReceipt(call, id, body.receiptId);
	if (hasChanges(body)) {
		await db
			.updateTable("tripExpenses")
			.set({ ...body, amount: body.amount && exactAmount(org, body.amount) })
			.where("id", "=", id)
			.execute();
	}
	return readExpense(db, params);
}

export const expenseHandlers = [
	handle(routes.listTripExpenses, async (call) => {
		const { id } = await readOwnTrip(call, call.params.id);
		const page = await paginate(selectExpenses(call.db, id), call.query, ["position", "id"]);
		return { ...page, items: page.items.map(withUrl) };
	}),
	handle(routes.createTripExpense, createExpense),
	handle(routes.getTripExpense, async (call) => {
		await readOwnTrip(call, call.params.id);
		return readExpense(call.db, call.params);
	}),
	handle(routes.updateTripExpense, updateExpense),
	handle(routes.deleteTripExpense, async (call) => {
		await lockUnclaimedTrip(call, call.params.id);
		const { id } = await readExpense(call.db, call.params);
		await removeFiles(call, "receipt", [id]);
		await call.db.deleteFrom("tripExpenses").where("id", "=", id).execute();
	}),
];
