import { button, expect, field, sheet, tab, text } from "../support/browser";
import { chooseFile } from "../support/spreadsheets";
import { capture, test } from "./camera";

test("a member's account", async ({ people, openApp }) => {
	const page = await openApp(people.mei, "/account");
	await expect(text(page, "Refund")).toBeVisible();
	await capture(page, "accounts-statement");
	await text(page, "Refund").click();
	await capture(page, "accounts-entry");

	const unused = await openApp(people.ingrid, "/account");
	await expect(text(unused, "Balance: €0.00")).toBeVisible();
	await capture(unused, "accounts-statement-empty");
});

test("an admin's accounts", async ({ people, openApp }) => {
	const page = await openApp(people.alex, "/accounts");
	await expect(text(page, "Credit limit")).toBeVisible();
	await capture(page, "accounts-list");
	await text(page, "Credit limit").click();
	await capture(page, "accounts-credit-limit");
	await button(sheet(page), "Back").click();
	await tab(page, "Owing").click();
	await button(page, "More actions").click();
	await capture(page, "accounts-payroll");
	await text(sheet(page), "Export balances").click();
	await capture(page, "accounts-export");
	await page.goto("/accounts/import");
	await expect(button(page, "Choose a file")).toBeVisible();
	await capture(page, "accounts-import");
	await chooseFile(
		page,
		"payroll.csv",
		"Name,Deducted,Reference\nMei Lin,64.20,PR-4418\nNobody,10,PR-4418",
	);
	await button(page, "Preview").click();
	await expect(text(page, /Nobody is not on the member list/)).toBeVisible();
	await capture(page, "accounts-import-preview");

	await page.goto(`/accounts/members/${people.mei.id}`);
	await expect(text(page, "Refund")).toBeVisible();
	await capture(page, "accounts-member");
	await button(page, "Top up").click();
	await field(page, "Amount (EUR)").fill("120");
	await capture(page, "accounts-top-up");
	await button(sheet(page), "Back").click();
	await button(page, "Pay out").click();
	await capture(page, "accounts-payout");
	await button(sheet(page), "Back").click();
	await text(page, "Property fee").first().click();
	await capture(page, "accounts-payment");
	await button(sheet(page), "Refund").click();
	await expect(button(page, "Record refund")).toBeVisible();
	await capture(page, "accounts-refund");
});

test("a new organisation's accounts", async ({ server, openApp }) => {
	const page = await openApp((await server.foundOrg()).admin, "/accounts");
	await tab(page, "Owing").click();
	await expect(text(page, "Nobody owes anything")).toBeVisible();
	await capture(page, "accounts-list-empty");
	await tab(page, "All").click();
	await text(page, "Alex Morgan").click();
	await expect(button(page, "Top up")).toBeVisible();
	await capture(page, "accounts-member-empty");
});
