import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { chromiumOptions } from "@purser/dev/server/chromium";

import { button, expect, field, sheet, test, text } from "../support/browser";
import { busCompanyAtDawn } from "../support/bus-company";

// Chromium plays this file as its camera, and one JPEG is a valid MJPEG film.
const cameraFilm = path.join(tmpdir(), `purser-camera-${randomUUID()}.mjpeg`);
const { args, ...launch } = chromiumOptions();
const camera = [
	"--use-fake-device-for-media-stream",
	`--use-file-for-fake-video-capture=${cameraFilm}`,
];
test.use({ launchOptions: { ...launch, args: [...args, ...camera] } });
test.afterAll(() => rm(cameraFilm, { force: true }));

/** Mei's pass is photographed at 07:20, and the guard's camera sees the picture at `time`. */
async function showPassAt(time, { server, openApp }) {
	const { mei, omar, addRoute, at } = await busCompanyAtDawn(server);
	const { run } = await addRoute();
	await mei.bookSeat({ body: run });
	at("07:20:00");
	const rider = await openApp(mei, "/commute?view=pass");
	await expect(rider.getByRole("img", { name: "Boarding code" })).toBeVisible();
	await rider.screenshot({ path: cameraFilm, type: "jpeg" });

	const gate = await openApp(omar, "/", { permissions: ["camera"] });
	const hosts = new Set();
	gate.on("request", (request) => hosts.add(new URL(request.url()).hostname));
	at(time);
	await button(gate, "Gate").click();
	await button(gate, /^Choose the bus/).click();
	await text(sheet(gate), "07:30 · Riverside line").click();
	return { rider, gate, hosts };
}

test("the camera reads the drawn QR and boards its rider, once", async ({ server, openApp }) => {
	const { rider, gate, hosts } = await showPassAt("07:20:30", { server, openApp });
	await expect(text(gate, "Boarding · 1 of 1 aboard")).toBeVisible();
	await rider.reload();
	await expect(text(rider, "You're on board")).toBeVisible();
	await expect(text(gate, "Valid")).toBeVisible();
	await expect(text(gate, "Mei Lin")).toBeVisible();
	expect([...hosts]).toEqual(["127.0.0.1"]);
});

test("acceptance 3: a screenshot taken 90 seconds ago is invalid", async ({ server, openApp }) => {
	const { gate } = await showPassAt("07:21:30", { server, openApp });
	await expect(text(gate, "Invalid")).toBeVisible();
	await expect(text(gate, "Code expired")).toBeVisible();
	await expect(text(gate, "Boarding · 0 of 1 aboard")).toBeVisible();
});

test("without the camera, typed codes and a card reader follow each other with no tap", async ({
	server,
	openApp,
}) => {
	const { admin, mei, sara, jakub, omar, addRoute, at } = await busCompanyAtDawn(server);
	const { run } = await addRoute({ departures: ["07:30", "08:00"] });
	for (const [cardId, rider] of Object.entries({ 1001: sara, 1002: jakub })) {
		await admin.updateMember({ params: rider, body: { cardId } });
		await rider.bookSeat({ body: run });
	}
	const laterSeat = await mei.bookSeat({ body: { ...run, departure: "08:00" } });
	at("07:20");
	const gate = await openApp(omar, `/gate?${new URLSearchParams(run)}`, { permissions: [] });
	await expect(text(gate, "Boarding · 0 of 2 aboard")).toBeVisible();
	await expect(text(gate, "The camera is off")).toBeVisible();

	await field(gate, "Code or card").click();
	await gate.keyboard.type(`${(await mei.getBoardingPass({ params: laterSeat })).shortCode}\n`);
	await expect(text(gate, "Wrong bus")).toBeVisible();
	await gate.keyboard.type("1001\n1002\n");
	await expect(text(gate, "Boarding · 2 of 2 aboard")).toBeVisible();
	await expect(text(gate, "Jakub Nowak")).toBeVisible();
});

test("a scan boards the chosen run before the list of runs has loaded", async ({
	server,
	openApp,
}) => {
	const { mei, omar, addRoute, at } = await busCompanyAtDawn(server);
	const { run } = await addRoute();
	const booking = await mei.bookSeat({ body: run });
	at("07:20");
	const gate = await openApp(omar, "about:blank", { permissions: [] });
	// The handler never responds, so the list stays pending.
	await gate.route("**/bus-runs/boarding*", () => {});
	await gate.goto(`/gate?${new URLSearchParams(run)}`);

	await field(gate, "Code or card").click();
	await gate.keyboard.type(`${(await mei.getBoardingPass({ params: booking })).shortCode}\n`);
	await expect(text(gate, "Valid")).toBeVisible();
});
