import { chromiumOptions } from "@purser/dev/server/chromium";

import { button, expect, field, sheet, text } from "../support/browser";
import { busCompanyAtDawn } from "../support/bus-company";
import { capture, test } from "./camera";

const { args, ...launchOptions } = chromiumOptions();
test.use({
	launchOptions: { ...launchOptions, args: [...args, "--use-fake-device-for-media-stream"] },
});

test("the gate's screens", async ({ server, openApp }) => {
	const { admin, jakub, omar, addRoute, at } = await busCompanyAtDawn(server);
	const { run } = await addRoute({ departures: ["07:30", "08:00"] });
	await admin.updateMember({ params: jakub, body: { cardId: "1002" } });
	await jakub.bookSeat({ body: run });
	at("07:20");
	const page = await openApp(omar, "/gate", { permissions: ["camera"] });
	await button(page, /^Choose the bus/).click();
	await capture(page, "gate-choose-bus");
	await text(sheet(page), "07:30 · Riverside line").click();
	await capture(page, "gate-ready");
	for (const verdict of ["Valid", "Invalid"]) {
		await field(page, "Code or card").fill("1002");
		await button(page, "Check").click();
		await expect(text(page, verdict)).toBeVisible();
		await capture(page, `gate-${verdict.toLowerCase()}`);
	}
});

test("a new organisation's gate, with the camera denied", async ({ server, openApp }) => {
	const { hire } = await server.foundOrg();
	const guard = await hire({ name: "Kim Park", roles: ["guard"] });
	const page = await openApp(guard, "/gate", { permissions: [] });
	await expect(text(page, "The camera is off")).toBeVisible();
	await capture(page, "gate-camera-denied");
	await button(page, /^Choose the bus/).click();
	await expect(text(page, "No bus is boarding")).toBeVisible();
	await capture(page, "gate-choose-bus-empty");
});
