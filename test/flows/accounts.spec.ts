import { button, expect, field, sheet, test, text } from "../support/browser";
import { housedOrg } from "../support/housed-org";
import { chooseFile, exportAs } from "../support/spreadsheets";

test("an admin allows credit, and payroll settles what is owed", async ({ server, openApp }) => {
	const { admin, mei, addRoom, bill } = await housedOrg(server);
	const page = await openApp(admin, "/accounts");
	await text(page, "Credit limit").click();
	await field(page, "Credit limit (EUR)").fill("100");
	await button(page, "Save").click();
	await expect(text(page, "€100.00 for each member")).toBeVisible();
	await mei.payFee({ params: await bill(mei, await addRoom("1", 1, mei), "64.20") });

	await button(page, "More actions").click();
	await text(sheet(page), "Export balances").click();
	expect(String(await exportAs(page, "CSV"))).toContain("EUR,-64.20,64.20");

	await button(page, "More actions").click();
	await text(sheet(page), "Import deductions").click();
	await chooseFile(page, "payroll.csv", `Email,Deducted,Reference\n${mei.address},64.20,January\n`);
	await button(page, "Preview").click();
	await button(page, /^Import 1 row/).click();
	await expect(text(page, "Import finished")).toBeVisible();

	const own = await openApp(mei, "/me");
	await text(own, "Staff account").click();
	await expect(own.getByLabel("Balance: €0.00")).toBeVisible();
	await text(own, "From payroll").click();
	await expect(sheet(own)).toContainText(/January.*Recorded byAlex Morgan/);
});

test("an admin refunds part of a payment and pays the balance out", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	expectedFailures.push("409");
	const { admin, mei, addRoom, bill, topUp } = await housedOrg(server);
	await topUp(mei, "50");
	await mei.payFee({ params: await bill(mei, await addRoom("1", 1, mei), "40") });

	const page = await openApp(admin, `/accounts/members/${mei.id}`);
	await text(page, "Water").click();
	await button(page, "Refund").click();
	await field(page, "Amount (EUR)").fill("45");
	await button(page, "Record refund").click();
	await expect(text(page, "40.00 EUR of this payment is left to refund.")).toBeVisible();
	await field(page, "Amount (EUR)").fill("15");
	await button(page, "Record refund").click();
	await expect(page.getByLabel("Balance: €25.00")).toBeVisible();

	await button(page, "Pay out").click();
	await field(page, "Amount (EUR)").fill("25");
	await button(page, "Record payout").click();
	await expect(page.getByLabel("Balance: €0.00")).toBeVisible();
});
