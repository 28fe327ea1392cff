import { dayIn, daysAfter } from "@purser/contract";

import { button, expect, staffedOrg, test, text } from "../support/browser";
import { pick, pickDay } from "../support/pickers";

test("an approver names a stand-in, who approves in their place", async ({ server, openApp }) => {
	const { mei, daniel, hire, addItem, ask } = await staffedOrg(server);
	const ingrid = await hire({ name: "Ingrid Solberg", roles: ["approver"] });
	await ask(mei, [await addItem("Paper", 9), 1]);
	const to = daysAfter(dayIn("Europe/London", Date.now()), 40);

	const away = await openApp(daniel, "/me");
	await text(away, "Stand-in").click();
	await pick(away, "Who stands in", "Ingrid Solberg");
	await pickDay(away, "Last day", to);
	await button(away, "Save").click();
	await expect(text(away, "Stand-in saved")).toBeVisible();
	expect((await daniel.getMyStandIn()).standIn.to).toBe(to);

	const standIn = await openApp(ingrid, "/requests");
	await text(standIn, "Paper").click();
	await button(standIn, "Approve").click();
	await expect(text(standIn, "Ingrid Solberg, standing in for Daniel Okafor")).toBeVisible();
});

test("several requests are approved together, each with its own outcome", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	expectedFailures.push("409");
	const { mei, daniel, addItem, ask } = await staffedOrg(server);
	const [toner, paper] = [await addItem("Toner", 3), await addItem("Paper", 9)];
	for (const item of [toner, toner, paper, paper]) await ask(mei, [item, 2]);

	const page = await openApp(daniel, "/requests");
	await button(page, "Approve several").click();
	await button(page, "Select all").click();
	await page.getByRole("checkbox", { name: "SUP-0004" }).click();
	await button(page, "Approve 3").click();
	await expect(text(page, "2 of 3 approved")).toBeVisible();
	await expect(button(page, /SUP-0002/)).toContainText("Toner: 2 requested, 1 left.");
	await button(page, "Done").click();
	await expect(text(page, /^SUP-\d+$/)).toHaveText(["SUP-0002", "SUP-0004"]);
});
