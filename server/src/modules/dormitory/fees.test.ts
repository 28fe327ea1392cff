import { serverForThisFile, statusCounts } from "@purser/test";
import { housedOrg } from "@purser/test/support/housed-org";
import { describe, expect, test } from "vitest";

const server = await serverForThisFile();

async function withRoom(details) {
	const org = await housedOrg(server, details);
	return { ...org, room: await org.addRoom("204", 3, org.mei, org.sara) };
}

test("too little balance is a 402 that changes nothing, and the same call works after a top-up", async () => {
	const { mei, room, bill, topUp } = await withRoom();
	const params = await bill(mei, room, "80");
	const pay = () => mei.attempt.payFee({ params, headers: { "idempotency-key": "tap" } });
	await topUp(mei, "79.99");

	expect(await pay()).toMatchObject({
		status: 402,
		body: {
			message:
				"Your balance is 79.99 EUR and this costs 80.00 EUR. Ask an administrator to top up your staff account by 0.01 EUR or more.",
			fields: { balance: "79.99", amount: "80.00" },
		},
	});
	expect(await mei.getFee({ params })).toMatchObject({ status: "unpaid", paidRef: null });

	await topUp(mei, "0.01");
	const { body: paid } = await pay();
	expect(paid.status).toBe("paid");
	expect((await pay()).body).toEqual(paid);
	expect((await mei.listMyAccountEntries()).items).toMatchObject([
		{ reference: paid.paidRef, amount: "-80.00", balanceAfter: "0.00" },
		{ kind: "topUp" },
		{ kind: "topUp" },
	]);
});

test("the credit limit is usable to the cent", async () => {
	const { admin, mei, room, bill } = await withRoom();
	await admin.setCreditLimit({ body: { creditLimit: "50" } });
	await mei.payFee({ params: await bill(mei, room, "50") });
	const params = await bill(mei, room, "0.01", { kind: "power" });
	expect((await mei.attempt.payFee({ params })).status).toBe(402);
	expect((await mei.getMyAccount()).balance).toBe("-50.00");
});

test("paying from three phones while staff void it has one effect", async () => {
	const { elena, mei, room, bill, topUp } = await withRoom();
	await topUp(mei, "100");
	const params = await bill(mei, room, "10");
	const pay = () => mei.attempt.payFee({ params });
	const calls = [pay, pay, () => elena.attempt.voidFee({ params }), pay];
	const replies = await server.race(
		"select from fee_bills where id = $1 for update",
		[params.id],
		calls,
	);
	expect(statusCounts(replies)[409]).toBe(3);
	const { status } = await mei.getFee({ params });
	expect((await mei.getMyAccount()).balance).toBe({ paid: "90.00", voided: "100.00" }[status]);
});

test("an unpaid bill can be corrected or voided, a paid one can't, and none comes twice", async () => {
	const { admin, elena, mei, room, termsOf, bill, topUp } = await withRoom();
	const issue = (person) => elena.attempt.createFee({ body: termsOf(person, room, "9") });
	const mistaken = await bill(mei, room, "20");
	expect((await issue(mei)).body.code).toBe("already_billed");
	expect((await issue(admin)).body.fields).toHaveProperty("memberId");
	await elena.voidFee({ params: mistaken });
	expect((await mei.attempt.payFee({ params: mistaken })).body.code).toBe("voided");

	const { body: params } = await issue(mei);
	const correct = (body) => elena.attempt.updateFee({ params, body });
	expect((await correct({ status: "paid" })).status).toBe(422);
	expect((await correct({ amount: "12,50" })).body.amount).toBe("12.50");
	await topUp(mei, "50");
	const payAs = (amount) => mei.attempt.payFee({ params, body: { amount } });
	expect((await payAs("9.00")).body.message).toBe(
		"This bill has just been corrected to 12.50 EUR.",
	);
	expect((await payAs("12.50")).status).toBe(200);
	expect((await correct({ amount: "1" })).status).toBe(409);
	expect((await elena.attempt.voidFee({ params })).status).toBe(409);

	await server.jobs.drain();
	const subjects = server.mailbox.sentTo(mei.address).map(({ subject }) => subject);
	for (const news of ["Dormitory fees for", "was voided", "was corrected"]) {
		expect(subjects).toContainEqual(expect.stringContaining(news));
	}
});

test("a bill is overdue from the 16th day after its period, on the organisation's clock", async () => {
	server.clock.travelTo("2031-02-15T10:59Z");
	const { elena, mei, room, bill } = await withRoom({ timeZone: "Pacific/Auckland" });
	const params = await bill(mei, room, "20", { period: "2031-01" });
	await bill(mei, room, "5", { period: "2031-02" });
	expect(params).toMatchObject({ status: "unpaid", dueOn: "2031-02-15" });

	server.clock.travelTo("2031-02-15T11:00Z");
	const overdue = await elena.listFees({ query: { status: "overdue" } });
	expect(overdue.items).toMatchObject([{ id: params.id, status: "overdue" }]);
	expect(await elena.getOutstandingFees()).toEqual({
		count: 2,
		total: "25.00",
		overdueCount: 1,
		overdueTotal: "20.00",
	});
	expect((await mei.getHome()).ownFees).toEqual({ count: 2, overdueCount: 1 });
	expect((await elena.getHome()).overdueFeeCount).toBe(1);
});

test("a room's bill is split to the cent by nights, all of it or none", async () => {
	const { admin, elena, mei, sara, addRoom, moveIn, bill } = await housedOrg(server);
	const room = await addRoom("204", 3);
	await moveIn(mei, room, "2023-11-05");
	await moveIn(sara, room, "2024-01-20", "2024-02-06");
	await moveIn(sara, room, "2024-02-25", "2024-03-09");
	await moveIn(admin, room, "2024-01-01", "2024-02-01");
	const split = (kind, period = "2024-02") =>
		elena.attempt.splitRoomFee({ body: { roomId: room.id, kind, period, amount: "100" } });

	expect((await split("power")).body.items).toMatchObject([
		{ memberName: "Mei Lin", amount: "74.36", share: { nights: 29, roomNights: 39 } },
		{ memberName: "Sara Haddad", amount: "25.64", share: { nights: 10, roomAmount: "100.00" } },
	]);
	expect((await split("power", "2023-10")).body.code).toBe("nobody_there");
	await bill(sara, room, "3", { period: "2024-02" });
	expect((await split("water")).body.code).toBe("already_billed");
	expect((await mei.listFees()).items).toHaveLength(1);
});

test("a roommate can neither read nor pay another's bill, and staff can't pay it", async () => {
	const { elena, mei, sara, room, bill } = await withRoom();
	const params = await bill(mei, room, "20");
	expect((await sara.attempt.getFee({ params })).status).toBe(404);
	expect((await sara.attempt.payFee({ params })).status).toBe(404);
	expect((await elena.attempt.payFee({ params })).status).toBe(403);
	for (const query of [{}, { memberId: mei.id }, { roomId: room.id }, { q: "mei" }, { q: "204" }]) {
		expect((await sara.listFees({ query })).items).toEqual([]);
		expect((await elena.listFees({ query })).items).toHaveLength(1);
	}
	expect(await sara.getHome()).not.toHaveProperty("overdueFeeCount");
});

test("an unpaid bill keeps its resident's name past account deletion, and fixes the currency", async () => {
	const { admin, elena, mei, room, bill } = await withRoom();
	const params = await bill(mei, room, "20");
	expect((await admin.attempt.updateOrg({ body: { currency: "USD" } })).status).toBe(409);
	await mei.deleteMe();
	expect((await elena.getFee({ params })).memberName).toBe("Mei Lin");
});

test("moving a bill to another resident notifies the previous resident", async () => {
	const { elena, mei, sara, room, bill } = await withRoom();
	await elena.updateFee({ params: await bill(mei, room, "20"), body: { memberId: sara.id } });
	await server.jobs.drain();
	expect(server.mailbox.sentTo(mei.address).map(({ text }) => text)).toContainEqual(
		expect.stringContaining("was meant for someone else. You no longer need to pay it."),
	);
});

test("an admin can't pay a current member's bill", async () => {
	const { admin, mei, room, bill, topUp } = await withRoom();
	await topUp(mei, "50");
	expect((await admin.attempt.payFee({ params: await bill(mei, room, "20") })).status).toBe(403);
});

describe("a former member's bill", () => {
	async function createFormerMemberBill({ balance, amount }) {
		const org = await withRoom();
		await org.topUp(org.mei, balance);
		const params = await org.bill(org.mei, org.room, amount);
		await org.admin.deactivateMember({ params: org.mei });
		return { ...org, params };
	}

	test("is paid by an admin from that member's account", async () => {
		const { admin, mei, params } = await createFormerMemberBill({ balance: "50", amount: "20" });
		const { paidRef } = await admin.payFee({ params });
		expect((await admin.listAccountEntries({ params: mei })).items[0]).toMatchObject({
			reference: paidRef,
			balanceAfter: "30.00",
			recordedByName: "Alex Morgan",
		});
	});

	test("is refused with 402 when that member's balance is too low", async () => {
		const { admin, params } = await createFormerMemberBill({ balance: "5", amount: "20" });
		expect(await admin.attempt.payFee({ params })).toMatchObject({
			status: 402,
			body: { message: expect.stringContaining("The balance of Mei Lin is 5.00 EUR") },
		});
	});

	test("can't be paid by service staff", async () => {
		const { elena, params } = await createFormerMemberBill({ balance: "50", amount: "20" });
		expect((await elena.attempt.payFee({ params })).status).toBe(403);
	});
});
