import { button, expect, sheet, staffedOrg, tab, text } from "../support/browser";
import { orgWithGate } from "../support/visits";
import { capture, test } from "./camera";

test("the request lists and the shared sheets", async ({ server, people, openApp }) => {
	const ownList = await openApp(people.mei, "/requests");
	await expect(text(ownList, /^SUP-/).first()).toBeVisible();
	await capture(ownList, "requests-mine");
	await button(ownList, /Awaiting approval/)
		.first()
		.click();
	await button(ownList, "Cancel request").click();
	await capture(ownList, "requests-cancel");

	const { mei, jakub, daniel, addItem, ask, askForCar, invite, book } = await orgWithGate(server);
	const page = await openApp(daniel, "/requests");
	await expect(text(page, "Nothing to do")).toBeVisible();
	await capture(page, "requests-todo-empty");
	await tab(page, "Mine").click();
	await capture(page, "requests-mine-empty");

	await ask(mei, [await addItem("A4 paper", 9), 4], [await addItem("Gloves", 9), 2]);
	await askForCar(jakub, 24);
	await invite(48, 72);
	await book(mei, 49, 51);
	await page.goto("/requests");
	await expect(tab(page, "To do (4)")).toBeVisible();
	await capture(page, "requests-todo");
	await button(page, /SUP-0001/).click();
	await button(page, "Reject").click();
	await button(sheet(page), "Reject").click();
	await capture(page, "requests-reject");
});

test("approving several, and a stand-in", async ({ server, openApp, expectedFailures }) => {
	expectedFailures.push("409");
	const { mei, daniel, addItem, ask } = await staffedOrg(server);
	const toner = await addItem("Toner, black", 3);
	for (const qty of [2, 2, 1]) await ask(mei, [toner, qty]);

	const page = await openApp(daniel, "/requests/approve");
	await button(page, "Select all").click();
	await capture(page, "approvals-selection");
	await button(page, "Approve 3").click();
	await expect(text(page, "2 of 3 approved")).toBeVisible();
	await capture(page, "approvals-outcomes");

	await page.goto("/me/stand-in");
	await expect(button(page, "Save")).toBeVisible();
	await capture(page, "approvals-stand-in");
	await button(page, /^Last day/).click();
	await capture(page, "approvals-calendar");
});
