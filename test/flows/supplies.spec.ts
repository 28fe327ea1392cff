import { button, expect, field, sheet, staffedOrg, tab, test, text } from "../support/browser";

test("acceptance 1: a new organisation's empty catalog offers Create item", async ({
	server,
	openApp,
}) => {
	const { admin, mei } = await staffedOrg(server);
	const employee = await openApp(mei, "/supplies");
	await expect(text(employee, "No supplies yet")).toBeVisible();
	await expect(button(employee, "Create item")).toHaveCount(0);

	const page = await openApp(admin);
	await button(page, "Supplies").click();
	await text(page, "Create item").click();
	await field(page, "Name").fill("Nitrile gloves, M");
	await field(page, "Opening stock").fill("1,5");
	await button(page, "Create item").click();
	await expect(text(page, "Enter a unit, such as box or piece.")).toBeVisible();
	await expect(field(page, "Opening stock")).toHaveValue("1,5");
	await field(page, "Opening stock").fill("15");
	await field(page, "Unit").fill("box");
	await button(page, "Category: Office").click();
	await text(sheet(page), "Production").click();
	await button(page, "Create item").click();
	await expect(text(page, "box · 15 in stock")).toBeVisible();
	await tab(page, "Office").click();
	await expect(text(page, "Nothing in this category")).toBeVisible();
});

test("acceptance 9: asking for 5 of an item with stock 3 is blocked at the form", async ({
	server,
	openApp,
}) => {
	const { mei, addItem } = await staffedOrg(server);
	await addItem("Gloves", 3);
	const page = await openApp(mei, "/supplies");
	await button(page, "Add Gloves").click();
	await button(page, "Review request · 1 item").click();
	await field(page, "Reason").fill("Changeover");
	await field(page, "Quantity of Gloves").fill("5");
	await expect(text(page, "Only 3 in stock")).toBeVisible();
	await expect(button(page, "Submit request")).toBeDisabled();

	await field(page, "Quantity of Gloves").fill("3");
	await expect(button(page, "More: Gloves")).toBeDisabled();
	await expect(button(page, "Submit request")).toBeEnabled();
});

test("an employee requests, an approver approves fewer, and the storekeeper hands over", async ({
	server,
	openApp,
}) => {
	const { mei, daniel, tomas, addItem } = await staffedOrg(server);
	await addItem("A4 paper", 20, { unit: "ream" });
	await addItem("Café crème", 8);

	const employee = await openApp(mei);
	await button(employee, "Supplies").click();
	await button(employee, "Add A4 paper").click();
	await field(employee, "Quantity of A4 paper").fill("4");
	await employee.getByRole("searchbox").fill("CREME");
	await expect(text(employee, "A4 paper")).toBeHidden();
	await button(employee, "Add Café crème").click();
	await button(employee, "Review request · 2 items").click();
	await expect(text(employee, "Daniel Okafor")).toBeVisible();
	await button(employee, "Submit request").click();
	await expect(text(employee, "Say what you need it for.")).toBeVisible();
	await field(employee, "Reason").fill("Line 2 changeover");
	await button(employee, "Submit request").click();
	await expect(text(employee, "Waiting for Daniel Okafor")).toBeVisible();

	const approver = await openApp(daniel);
	await text(approver, "1 request needs you").click();
	await text(approver, "A4 paper and 1 more").click();
	await button(approver, "Fewer: A4 paper").click();
	await button(approver, "Approve as changed").dblclick();
	await expect(text(approver, "Ready for pickup")).toBeVisible();
	await approver.goBack();
	await expect(text(approver, "Nothing to do")).toBeVisible();

	await employee.reload();
	await expect(text(employee, "3 of 4 approved")).toBeVisible();

	const storekeeper = await openApp(tomas, "/requests");
	await text(storekeeper, "A4 paper and 1 more").click();
	await button(storekeeper, "Hand over").click();
	await button(sheet(storekeeper), "Hand over").click();
	await expect(text(storekeeper, "Picked up")).toBeVisible();

	await employee.goto("/supplies");
	await expect(text(employee, "ream · 17 in stock")).toBeVisible();
	await expect(text(employee, "box · 7 in stock")).toBeVisible();
	await expect(button(employee, /^Review request/)).toBeHidden();
});

test("a typed 0 strikes a line while its input still has focus", async ({ server, openApp }) => {
	const { mei, daniel, addItem, ask } = await staffedOrg(server);
	const params = await ask(mei, [await addItem("Paper", 9), 4], [await addItem("Toner", 9), 2]);
	const page = await openApp(daniel, `/requests/${params.id}`);
	await field(page, "Quantity of Toner").fill("0");
	// Unlike click(), this doesn't blur the input, and neither does a tap on a phone.
	await button(page, /^Approve/).dispatchEvent("click");
	await expect(text(page, "0 of 2 approved")).toBeVisible();
});

test("an approver sees that stock has dropped and rejects, and a requester cancels", async ({
	server,
	openApp,
}) => {
	const { mei, daniel, addItem, ask } = await staffedOrg(server);
	const gloves = await addItem("Gloves", 3);
	const [short, unwanted] = [await ask(mei, [gloves, 3]), await ask(mei, [gloves, 1])];
	await daniel.approveRequest({ params: await ask(mei, [gloves, 2]) });

	const approver = await openApp(daniel, `/requests/${short.id}`);
	await expect(approver.getByRole("alert")).toContainText("Gloves: 3 requested, 1 left.");
	await expect(button(approver, "Approve")).toBeDisabled();
	await button(approver, "Reject").click();
	await button(sheet(approver), "Reject").click();
	await expect(text(approver, /^Give a reason/)).toBeVisible();
	await field(approver, "Reason").fill("Wait for Friday's delivery");
	await button(sheet(approver), "Reject").click();
	await expect(sheet(approver)).toBeHidden();

	const employee = await openApp(mei, `/requests/${short.id}`);
	await expect(text(employee, "Wait for Friday's delivery")).toBeVisible();
	await employee.goto(`/requests/${unwanted.id}`);
	await button(employee, "Cancel request").click();
	await button(sheet(employee), "Cancel request").click();
	await expect(employee.getByRole("list", { name: "Timeline" })).toContainText("Cancelled");
});

test("a storekeeper edits an item, is asked before losing changes, and archives it", async ({
	server,
	openApp,
}) => {
	const { tomas, addItem } = await staffedOrg(server);
	await addItem("Fax rolls", 5);
	const page = await openApp(tomas, "/supplies");
	await text(page, "Fax rolls").click();
	await button(page, "More actions").click();
	await button(page, "Edit item").click();
	await field(page, "Name").fill("Thermal rolls");
	await page.getByRole("link", { name: /back/i }).click();
	await expect(text(page, "Discard your changes?")).toBeVisible();
	await button(sheet(page), "Back").click();
	await button(page, "Save").click();

	await expect(text(page, "Thermal rolls")).toBeVisible();
	await button(page, "More actions").click();
	await button(page, "Archive item").click();
	await expect(text(page, "Archive Thermal rolls?")).toBeVisible();
	await button(sheet(page), "Archive item").click();
	await expect(text(page, "No supplies yet")).toBeVisible();
});

test("a long catalog pages as it scrolls", async ({ server, openApp }) => {
	const { mei, addItem } = await staffedOrg(server);
	await Promise.all(Array.from({ length: 120 }, (_, n) => addItem(`Part ${100 + n}`, 1)));
	const page = await openApp(mei, "/supplies");
	await text(page, "Part 100").hover();
	await expect(async () => {
		await page.mouse.wheel(0, 4000);
		await expect(text(page, "Part 219")).toBeInViewport({ timeout: 500 });
	}).toPass();
	expect(await text(page, /^Part \d+$/).count()).toBeLessThan(60);
});
