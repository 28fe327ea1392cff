import { button, expect, field, staffedOrg, test, text } from "../support/browser";

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function openFilledCart(server, openApp) {
	const { mei, addItem } = await staffedOrg(server);
	await addItem("Paper", 9);
	const page = await openApp(mei, "/supplies");
	await button(page, "Add Paper").click();
	await button(page, "More: Paper").click();
	await button(page, "Review request · 1 item").click();
	await field(page, "Reason").fill("Month-end printing");
	return { mei, page };
}

test("after a restart without the server, the cart and last lists are there, read-only", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	expectedFailures.push("ERR_INTERNET_DISCONNECTED");
	const { page } = await openFilledCart(server, openApp);
	await expect.poll(() => stored(page)).toMatch(/(?=.*Month-end printing)(?=.*me\/approver)/);

	await page.route(`${server.apiUrl}/**`, (route) => route.abort("internetdisconnected"));
	await page.goto("/supplies");
	await expect(text(page, /^Offline\. Last updated/)).toBeVisible();
	await expect(text(page, "box · 9 in stock")).toBeVisible();
	await button(page, "Review request · 1 item").click();
	await expect(field(page, "Quantity of Paper")).toHaveValue("2");
	await expect(field(page, "Reason")).toHaveValue("Month-end printing");
	await expect(button(page, "Submit request")).toBeDisabled();

	await page.unrouteAll();
	await button(page, "Submit request").click();
	await expect(text(page, "Awaiting approval")).toBeVisible();
	await expect(text(page, /^Offline/)).toBeHidden();
});

test("a reply that never comes times out, and Retry makes no second request", async ({
	server,
	openApp,
}) => {
	const { mei, page } = await openFilledCart(server, openApp);
	let swallowed = false;
	await page.route("**/supply-requests", async (route) => {
		if (swallowed) return route.continue();
		swallowed = true;
		await route.fetch();
	});
	await button(page, "Submit request").click();
	await expect(text(page, "The server took too long to answer.")).toBeVisible({ timeout: 25_000 });
	await button(page, "Retry").click();
	await expect(text(page, "Awaiting approval")).toBeVisible();
	expect((await mei.listRequests()).items).toHaveLength(1);
});

test("an expired token is refreshed unnoticed, and an ended session leads to Sign-in", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	expectedFailures.push("401");
	const { page } = await openFilledCart(server, openApp);
	server.clock.advance({ minutes: 16 });
	await button(page, "Submit request").click();
	await expect(text(page, "Awaiting approval")).toBeVisible();

	server.clock.advance({ days: 91 });
	await page.goto("/");
	await expect(field(page, "Work email or phone")).toBeVisible();
});

test("only the open screen polls, every 10 seconds", async ({ server, openApp }) => {
	const { mei } = await staffedOrg(server);
	const page = await openApp(mei);
	await page.clock.install();
	await page.goto("/requests");
	await button(page, "See services").click();
	await button(page, "Supplies").click();
	await expect(text(page, "No supplies yet")).toBeVisible();

	// The query string distinguishes the catalog's last request from the covered Requests tab's list.
	const polledUrls = new Set();
	page.on("request", (request) => {
		if (request.headers()["if-none-match"])
			polledUrls.add(request.url().replace(server.apiUrl, ""));
	});
	for (let polls = 0; polls < 3; polls++) {
		const answered = page.waitForResponse("**/supply-items");
		await page.clock.runFor(10_000);
		expect((await answered).status()).toBe(304);
	}
	expect(polledUrls).toEqual(new Set(["/supply-items", "/requests?view=mine&kind=supply&limit=1"]));
});
