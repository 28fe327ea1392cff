import { serverForThisFile, statusCounts } from "@purser/test";
import { csvFile, housedOrg } from "@purser/test/support/housed-org";
import { describe, expect, test } from "vitest";

const server = await serverForThisFile();
const balanceOf = async (person) => (await person.getMyAccount()).balance;

async function withPaidBill() {
	const org = await housedOrg(server);
	const { mei, addRoom, bill, topUp } = org;
	await topUp(mei, "100");
	const paid = await mei.payFee({ params: await bill(mei, await addRoom("1", 1, mei), "60") });
	const refund = (amount, person = mei) =>
		org.admin.attempt.refundPayment({ params: person, body: { paidRef: paid.paidRef, amount } });
	return { ...org, paid, refund };
}

test("a top-up names who recorded it, is told to the member, and counts once when retried", async () => {
	const { admin, mei, sara } = await housedOrg(server);
	expect(await mei.getMyAccount()).toMatchObject({ balance: "0.00", creditLimit: "0.00" });
	const call = { params: mei, body: { amount: "12,5" }, headers: { "idempotency-key": "tap" } };
	await admin.topUpAccount(call);
	expect((await admin.topUpAccount(call)).balance).toBe("12.50");

	expect((await mei.listMyAccountEntries()).items).toMatchObject([
		{ kind: "topUp", amount: "12.50", reference: "TOP-0001", recordedByName: "Alex Morgan" },
	]);
	await server.jobs.drain();
	expect(server.mailbox.sentTo(mei.address).at(-1).text).toContain("balance is now 12.50 EUR");

	expect((await sara.listMyAccountEntries()).items).toEqual([]);
	expect((await sara.attempt.listAccountEntries({ params: mei })).status).toBe(403);
	expect((await sara.attempt.getStaffAccount({ params: mei })).status).toBe(403);
});

test("an amount must be positive and fit the currency", async () => {
	const { admin } = await server.foundOrg({ currency: "JPY" });
	const topUp = (amount) => admin.attempt.topUpAccount({ params: admin, body: { amount } });
	const replies = await Promise.all(["0", "-5", "1.5", "1,000", "1e3", "", 5].map(topUp));
	expect(statusCounts(replies)).toEqual({ 422: 7 });
	expect((await topUp("1500")).body.balance).toBe("1500");
});

test("refunds return at most the payment, also at the same moment, and the bill stays paid", async () => {
	const { mei, sara, paid, refund } = await withPaidBill();
	expect((await refund("10", sara)).status).toBe(422);
	const lockAccount = "select from staff_accounts where member_id = $1 for update";
	const replies = await server.race(
		lockAccount,
		[mei.id],
		[() => refund("40"), () => refund("40")],
	);
	expect(statusCounts(replies)).toEqual({ 201: 1, 409: 1 });
	expect((await refund("20.01")).body.message).toBe("20.00 EUR of this payment is left to refund.");

	expect((await mei.listMyAccountEntries()).items).toMatchObject([
		{ kind: "refund", amount: "40.00", balanceAfter: "80.00", recordedByName: "Alex Morgan" },
		{ kind: "payment", reference: paid.paidRef, refundable: "20.00", subjectId: paid.id },
		{ kind: "topUp" },
	]);
	expect((await mei.attempt.payFee({ params: paid })).body.code).toBe("already_paid");
});

test("a payout takes no more than the balance, whatever the credit limit", async () => {
	const { admin, mei } = await withPaidBill();
	await admin.setCreditLimit({ body: { creditLimit: "500" } });
	const payOut = (amount) => admin.attempt.payOutBalance({ params: mei, body: { amount } });
	expect((await payOut("40.01")).body.fields).toEqual({ amount: "The balance is only 40.00 EUR." });
	expect((await payOut("40")).body.balance).toBe("0.00");
});

describe("payroll", () => {
	test("the export shows what is owed, also by someone who has left", async () => {
		const { admin, mei, sara, addRoom, bill } = await housedOrg(server);
		await admin.setCreditLimit({ body: { creditLimit: "50" } });
		await mei.payFee({ params: await bill(mei, await addRoom("1", 1, mei), "42.50") });
		for (const params of [mei, sara]) await admin.deactivateMember({ params });

		const sheet = String(await admin.exportStaffAccounts());
		expect(sheet).toContain(`Mei Lin,${mei.address},,,EUR,-42.50,42.50`);
		expect(sheet).not.toContain("Sara");
		expect(await admin.getAccountsOverview()).toMatchObject({ held: "0.00", owed: "42.50" });
		const owing = await admin.listStaffAccounts({ query: { balance: "owing" } });
		expect(owing.items).toMatchObject([{ name: "Mei Lin", active: false }]);
	});

	test("deductions become top-ups, once per person and reference", async () => {
		const { admin, mei, sara } = await housedOrg(server);
		const send = (rows, dryRun = false) =>
			admin.importPayrollDeductions({
				body: csvFile("Name;Email;Deducted;Reference", ...rows),
				query: { dryRun },
			});
		const rows = [
			`;${mei.address};40,50;0071`,
			`;${mei.address};9,50;Jan-B`,
			"sara  haddad;;20,00;0071",
			"Elena Petrova;;0,00;",
		];
		expect(await send(rows, true)).toMatchObject({ applied: false, created: 3, errors: [] });
		expect(await balanceOf(mei)).toBe("0.00");
		expect(await send(rows)).toMatchObject({ applied: true, created: 3, unchanged: 1 });
		expect(await send(["Mei Lin;;40,50;71", "Mei Lin;;9,50;JAN-B"])).toMatchObject({
			unchanged: 2,
		});

		expect((await mei.listMyAccountEntries()).items).toMatchObject([
			{ payrollReference: "Jan-B", amount: "9.50", balanceAfter: "50.00" },
			{ payrollReference: "0071", amount: "40.50", balanceAfter: "40.50" },
		]);

		await admin.createMember({ body: { name: "Mei Lin", email: "namesake@example.com" } });
		const { errors } = await send([
			"Sara Haddad;;5,00;Feb",
			"Sara Haddad;;5,00;Feb",
			"Sara Haddad;;21,00;0071",
			"Sara Haddad;;5,00;",
			"Mei Lin;;5,00;Feb",
			"Sara Haddad;nobody@example.com;5,00;Mar",
		]);
		expect(errors.map(({ row, message }) => `${row}: ${message}`)).toEqual([
			"3: Row 2 has the same person and reference.",
			"4: 0071 is already recorded for Sara Haddad, as 20.00 EUR.",
			"5: Give a reference, so that it is recorded only once.",
			"6: Several members are called Mei Lin. Add an email address.",
			"7: nobody@example.com is not on the member list.",
		]);
		expect(await balanceOf(sara)).toBe("20.00");
	});

	test("two admins who import the same file at once credit it once", async () => {
		const { admin, hire, mei } = await housedOrg(server);
		const body = csvFile("Name,Amount,Reference", "Mei Lin,30.00,Jan");
		const admins = [admin, await hire({ name: "Second Admin", roles: ["admin"] })];
		const replies = await Promise.all(
			admins.map((one) => one.attempt.importPayrollDeductions({ body })),
		);
		expect(replies.filter((reply) => reply.body.created === 1)).toHaveLength(1);
		expect(await balanceOf(mei)).toBe("30.00");
	});
});

test("a payroll row whose email address and name identify different members is an error", async () => {
	const { admin, mei } = await housedOrg(server);
	const body = csvFile("Name,Email,Deducted,Reference", `Sara Haddad,${mei.address},30.00,Jan`);
	expect((await admin.importPayrollDeductions({ body })).errors).toEqual([
		{ row: 2, message: `${mei.address} belongs to Mei Lin, but this row also names Sara Haddad.` },
	]);
});

test("a payroll row is matched by its email address when its name matches no member", async () => {
	const { admin, mei } = await housedOrg(server);
	const body = csvFile(
		"Employee name,Work email,Deducted,Reference",
		`LIN M.,${mei.address},30.00,Jan`,
	);
	await admin.importPayrollDeductions({ body });
	expect(await balanceOf(mei)).toBe("30.00");
});

test("a member who deletes their account with a positive balance keeps their name", async () => {
	const { admin, mei, topUp } = await housedOrg(server);
	await topUp(mei, "40");
	await mei.deleteMe();
	expect(await admin.getStaffAccount({ params: mei })).toMatchObject({
		name: "Mei Lin",
		balance: "40.00",
	});
});

test.each(["71", "71.0", "００７１"])(
	"payroll reference %s is not credited again after 0071",
	async (reference) => {
		const { admin } = await server.foundOrg();
		for (const spelling of ["0071", reference]) {
			const body = csvFile("Name,Deducted,Reference", `Alex Morgan,30.00,${spelling}`);
			expect((await admin.importPayrollDeductions({ body })).errors).toEqual([]);
		}
		expect(await balanceOf(admin)).toBe("30.00");
	},
);

const importDeduction = (admin, reference) =>
	admin.importPayrollDeductions({
		body: csvFile("Name,Deducted,Reference", `Alex Morgan,30.00,${reference}`),
	});

test.each(["Jan-27", "January 2027", "2027-01-01", "01/01/2027"])(
	"payroll reference %s is not credited again after 2027-01",
	async (reference) => {
		const { admin } = await server.foundOrg();
		await importDeduction(admin, "2027-01");
		await importDeduction(admin, reference);
		expect((await admin.getMyAccount()).balance).toBe("30.00");
	},
);

test("payroll references of different months are both credited", async () => {
	const { admin } = await server.foundOrg();
	await importDeduction(admin, "2027-01");
	await importDeduction(admin, "Feb-27");
	expect((await admin.getMyAccount()).balance).toBe("60.00");
});

test("a payroll reference that could be two dates is an error", async () => {
	const { admin } = await server.foundOrg();
	const body = csvFile("Name,Deducted,Reference", "Alex Morgan,30.00,02/03/2027");
	const { errors } = await admin.importPayrollDeductions({ body, query: { dryRun: true } });
	expect(errors).toMatchObject([{ row: 2, message: expect.stringContaining("two dates") }]);
});
