import { button, expect, staffedOrg, text } from "../support/browser";
import { capture, test } from "./camera";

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
