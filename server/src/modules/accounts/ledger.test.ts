import { Big, monthsAfter, sumMoney } from "@purser/contract";
import { serverForThisFile } from "@purser/test";
import { housedOrg } from "@purser/test/support/housed-org";
import fc from "fast-check";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const { admin, elena, hire, addRoom, bill, topUp } = await housedOrg(server);

const billsPerRun = 6;
const amount = fc.integer({ min: 1, max: 6000 }).map((cents) => (cents / 100).toFixed(2));
const step = fc.record({
	kind: fc.constantFrom(
		"pay",
		"pay",
		"pay",
		"refund",
		"refund",
		"topUp",
		"payOut",
		"correct",
		"void",
	),
	target: fc.nat(billsPerRun - 1),
	amount: fc.noBias(amount),
	/** Sent once, twice with one key as a retry is, or twice as from two phones. */
	keys: fc.constantFrom(["a"], ["a", "a"], ["a", "b"]),
});
const wave = fc.array(fc.noBias(step), { minLength: 4, maxLength: 8 });

const sum = (entries) =>
	sumMoney(
		entries.map((entry) => entry.amount),
		"EUR",
	);

function send({ kind, amount }, { person, id, paidRef }, key) {
	const headers = { "idempotency-key": key };
	const onAccount = { params: person, headers, body: { amount, paidRef: paidRef ?? "none" } };
	return {
		pay: () => person.attempt.payFee({ params: { id }, headers }),
		refund: () => admin.attempt.refundPayment(onAccount),
		topUp: () => admin.attempt.topUpAccount(onAccount),
		payOut: () => admin.attempt.payOutBalance(onAccount),
		correct: () => elena.attempt.updateFee({ params: { id }, body: { amount } }),
		void: () => elena.attempt.voidFee({ params: { id } }),
	}[kind]();
}

async function expectSoundBooks(person, creditLimit, confirmed) {
	const entries = (await person.listMyAccountEntries({ query: { limit: 200 } })).items.reverse();
	entries.forEach((entry, index) => {
		expect(entry.balanceAfter).toBe(sum(entries.slice(0, index + 1)));
		expect(new Big(entry.balanceAfter).plus(creditLimit).gte(0)).toBe(true);
	});
	expect((await person.getMyAccount()).balance).toBe(sum(entries));
	// What callers were told happened, and nothing else, is in the ledger.
	expect(entries.map((entry) => entry.amount).sort()).toEqual([...confirmed.values()].sort());

	for (const { id, status, amount, paidRef } of (await person.listFees()).items) {
		const own = entries.filter(({ subjectId }) => subjectId === id);
		expect(own.filter(({ kind }) => kind === "payment")).toMatchObject(
			status === "paid" ? [{ amount: `-${amount}`, reference: paidRef }] : [],
		);
		expect(new Big(sum(own)).lte(0), "refunds stay within the payment").toBe(true);
	}
}

test("parallel payments, refunds and retries keep each balance equal to its ledger", async () => {
	const outcomes = new Set();
	const run = async (creditLimit, amounts, waves) => {
		await admin.setCreditLimit({ body: { creditLimit } });
		const people = await Promise.all(["One", "Other"].map((name) => hire({ name })));
		const room = await addRoom(people[0].id.slice(0, 30), 2, ...people);
		await Promise.all(people.map((person) => topUp(person, "40.00")));
		const confirmed = new Map(people.map((person) => [person, new Map([["opening", "40.00"]])]));
		const bills = await Promise.all(
			amounts.map(async (own, index) => {
				const person = people[index % 2];
				const period = monthsAfter("2026-01", index);
				return { ...(await bill(person, room, own, { period })), person };
			}),
		);

		let serial = 0;
		const take = (action) => {
			const target = bills[action.target];
			const tap = `${room.id} ${serial++}`;
			return action.keys.map(async (key) => {
				const { status, body } = await send(action, target, tap + key);
				outcomes.add(`${action.kind} ${status}`);
				expect(status).toBeLessThan(500);
				expect(body.code).not.toBe("busy");
				if (status >= 400 || action.kind === "correct" || action.kind === "void") return;
				target.paidRef ??= body.paidRef;
				const moved = { pay: `-${body.amount}`, payOut: `-${action.amount}` }[action.kind];
				confirmed.get(target.person).set(tap + key, moved ?? action.amount);
			});
		};
		for (const actions of waves) await Promise.all(actions.flatMap(take));
		for (const person of people) await expectSoundBooks(person, creditLimit, confirmed.get(person));
	};

	await fc.assert(
		fc.asyncProperty(
			fc.constantFrom("0", "25"),
			fc.array(fc.noBias(amount), { minLength: billsPerRun, maxLength: billsPerRun }),
			fc.array(wave, { minLength: 3, maxLength: 4 }),
			run,
		),
		{ numRuns: 12, endOnFailure: true },
	);
	expect([...outcomes]).toEqual(
		expect.arrayContaining(["pay 200", "pay 402", "pay 409", "refund 201", "refund 409"]),
	);
}, 120_000);
