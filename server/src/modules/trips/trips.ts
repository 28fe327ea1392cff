import { randomUUID } from "node:crypto";

import { type PrivateTrip, type Routes, routes, sumMoney, tripDeadline } from "@purser/contract";

import {
	type Call,
	conflict,
	found,
	handle,
	hasChanges,
	invalid,
	type MemberContext,
	paginate,
} from "../../platform";
import { endLockedTrip, endOverdueTrip } from "./ending";
import { readExpenses, removeReceipts } from "./expenses";
import { lockForUpload, lockUnclaimedTrip, readOwnTrip } from "./own-trips";
import { summaryOf } from "./summary";
import { findVoucherOfTrip } from "./vouchers";

async function describeTrip(context: MemberContext, id: string): Promise<PrivateTrip> {
	const { db, org } = context;
	const trip = await readOwnTrip(context, id);
	const expenses = await readExpenses(db, id);
	const amounts = expenses.map(({ amount }) => amount);
	return {
		...summaryOf(trip),
		expenses,
		expenseTotal: sumMoney(amounts, org.currency),
		voucher: (await findVoucherOfTrip(db, id)) ?? null,
	};
}

/** The phone's times are taken as they are, since its points carry the same clock. */
function parseEndAt(startAt: number, sent: string): number {
	const endAt = Date.parse(sent);
	if (endAt < startAt) throw invalid({ endAt: "A trip can't end before it starts." });
	return tripDeadline({ startAt, endAt });
}

async function startTrip(call: Call<Routes["startTrip"]>) {
	const { db, actor, now, body } = call;
	const id = body.id ?? randomUUID();
	if (await lockForUpload(call, id)) return describeTrip(call, id);

	await endOverdueTrip(call, actor.id);
	const startAt = new Date(body.startAt ?? now);
	const endAt = body.endAt ? new Date(parseEndAt(startAt.getTime(), body.endAt)) : null;
	await db
		.insertInto("trips")
		.values({ id, memberId: actor.id, status: endAt ? "ended" : "active", startAt, endAt })
		.onConflict((repeat) => repeat.columns(["orgId", "id"]).doNothing())
		.execute();
	if (await lockForUpload(call, id)) return describeTrip(call, id);
	throw conflict("taken", "Another trip has this id.");
}

async function endTrip(call: Call<Routes["endTrip"]>) {
	const { db, params, body } = call;
	const trip = found(await lockForUpload(call, params.id), "trip");
	if (trip.status !== "claimed") {
		const endAt = body.endAt ? parseEndAt(Date.parse(trip.startAt), body.endAt) : undefined;
		await endLockedTrip(call, trip, endAt);
		if (!body.fromOtherPhone) {
			await db.updateTable("trips").set({ sealed: true }).where("id", "=", trip.id).execute();
		}
	}
	return describeTrip(call, trip.id);
}

async function deleteTrip(call: Call<Routes["deleteTrip"]>) {
	const { id, memberId } = await lockUnclaimedTrip(call, call.params.id);
	await removeReceipts(call, [id]);
	await call.db.deleteFrom("trips").where("id", "=", id).execute();
	await call.db.insertInto("deletedTrips").values({ tripId: id, memberId }).execute();
}

export const tripHandlers = [
	handle(routes.listTrips, async (call) => {
		const { db, actor, query } = call;
		await endOverdueTrip(call, actor.id);
		const ownTrips = db.selectFrom("trips").selectAll().where("memberId", "=", actor.id);
		const page = await paginate(ownTrips, query, ["startAt", "id"], "desc");
		return { ...page, items: page.items.map(summaryOf) };
	}),
	handle(routes.startTrip, startTrip),
	handle(routes.getTrip, (call) => describeTrip(call, call.params.id)),
	handle(routes.updateTrip, async (call) => {
		const { db, params, body } = call;
		const { id } = await lockUnclaimedTrip(call, params.id);
		if (hasChanges(body)) await db.updateTable("trips").set(body).where("id", "=", id).execute();
		return describeTrip(call, id);
	}),
	handle(routes.endTrip, endTrip),
	handle(routes.deleteTrip, deleteTrip),
];
