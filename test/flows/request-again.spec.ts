import { button, expect, field, sheet, staffedOrg, test, text } from "../support/browser";

test("any past request is submitted again in four taps from Home, and the cart is kept", async ({
	server,
	openApp,
}) => {
	const { daniel, addItem, ask } = await staffedOrg(server);
	const [paper, pens, tape] = await Promise.all(
		["Paper", "Pens", "Tape"].map((name) => addItem(name, 20)),
	);
	await ask(daniel, [paper, 4], [pens, 2]);
	await ask(daniel, [tape, 1]);
	const page = await openApp(daniel);
	await button(page, /^Supplies/).click();
	await button(page, "Add Tape").click();
	await page.goBack();

	await button(page, /^Supplies/).click();
	await text(page, "Request again").click();
	await text(sheet(page), "Paper and 1 more").click();
	await button(page, "Submit request").click();

	await expect(text(page, "Awaiting approval")).toBeVisible();
	const [params] = (await daniel.listRequests()).items;
	expect(await daniel.getRequest({ params })).toMatchObject({
		number: "SUP-0003",
		reason: "Line 2 changeover",
		lines: [
			{ name: "Paper", qty: 4 },
			{ name: "Pens", qty: 2 },
		],
	});
	await page.goBack();
	await expect(field(page, "Quantity of Tape")).toHaveValue("1");
	await expect(button(page, "Review request · 1 item")).toBeVisible();
});

test("repeating a request says what has run short or left the catalog", async ({
	server,
	openApp,
}) => {
	const { mei, daniel, tomas, addItem, ask } = await staffedOrg(server);
	const [paper, fax] = [
		await addItem("Paper", 5, { reorderLevel: 2 }),
		await addItem("Fax rolls", 5),
	];
	const past = await mei.cancelRequest({ params: await ask(mei, [paper, 4], [fax, 1]) });
	await tomas.archiveSupplyItem({ params: fax });
	await daniel.approveRequest({ params: await ask(mei, [paper, 3]) });

	const page = await openApp(mei, `/requests/${past.id}`);
	await button(page, "Request again").click();
	await expect(text(page, "Only 2 in stock")).toBeVisible();
	await expect(button(page, "Submit request")).toBeDisabled();
	await field(page, "Quantity of Paper").fill("2");
	await expect(text(page, "2 left")).toBeVisible();
	await button(page, "Remove Fax rolls").click();
	await button(page, "Submit request").click();
	await expect(text(page, "Waiting for Daniel Okafor")).toBeVisible();
});
