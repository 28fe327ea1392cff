import { readFile } from "node:fs/promises";

import { extractText } from "unpdf";

import { button, expect, field, sheet, tab, test, text } from "../support/browser";
import { pick, pickDay } from "../support/pickers";
import { orgWithGate } from "../support/visits";

async function scan(page, passCode) {
	await field(page, "Code or card").fill(passCode);
	await button(page, "Check").click();
}

test("acceptance 10: the pass for tomorrow's visit is invalid today", async ({
	server,
	openApp,
}) => {
	const { omar, approvedVisit } = await orgWithGate(server);
	const { passCode } = await approvedVisit(24, 28);
	const gate = await openApp(omar, "/gate");
	await scan(gate, passCode);
	await expect(text(gate, "Invalid")).toBeVisible();
	await expect(text(gate, "Not valid yet")).toBeVisible();
	await expect(button(gate, "Check in")).toHaveCount(0);
});

test("a visitor is invited with a room and a car, gets a pass, comes and goes", async ({
	server,
	openApp,
}) => {
	const { mei, daniel, omar, at, askForCar } = await orgWithGate(server);
	await askForCar(mei, 70);
	const visitorName = "Jonas <b>Weber</b>";

	const host = await openApp(mei);
	await button(host, "Visitors").click();
	await button(host, "Invite a visitor").click();
	await field(host, "Visitor's name").fill(visitorName);
	await pickDay(host, "From", at(72).slice(0, 10));
	await button(host, "Add a car or a room").click();
	await button(host, "Book a meeting room").click();
	await pick(host, "Meeting room", "Boardroom");
	await button(host, "Send for approval").click();
	await button(host, "Add a car or a room").click();
	await button(host, "Link a request you have made").click();
	await sheet(host).getByRole("checkbox", { name: "Supplier audit" }).click();
	await button(host, "Send for approval").click();
	await expect(text(host, "Waiting for Daniel Okafor")).toBeVisible();

	const [params] = (await mei.listMyVisits()).items;
	const approver = await openApp(daniel, `/requests/${params.id}`);
	await button(approver, "Approve").click();
	await expect(button(approver, "Revoke pass")).toBeVisible();
	const { passCode, from, linkedRequests } = await mei.getRequest({ params });
	expect(linkedRequests).toMatchObject([{ kind: "car" }, { title: "Boardroom", startsAt: from }]);

	await host.reload();
	const download = host.waitForEvent("download");
	await button(host, "Share pass").click();
	const pdf = await extractText(new Uint8Array(await readFile(await (await download).path())));
	expect(pdf.totalPages).toBe(1);
	for (const part of [passCode, visitorName, "Mei Lin"]) expect(pdf.text[0]).toContain(part);

	await Promise.all([host.close(), approver.close()]);
	server.clock.travelTo(from);
	const gate = await openApp(omar, "/gate");
	for (const way of ["in", "out"]) {
		await scan(gate, passCode);
		await expect(text(gate, "Valid")).toBeVisible();
		await button(gate, `Check ${way}`).click();
		await expect(text(gate, `${visitorName} checked ${way}`)).toBeVisible();
	}
});

test("a walk-in is let in after approval, and checked out after the pass is revoked", async ({
	server,
	openApp,
}) => {
	const { mei, daniel, omar } = await orgWithGate(server);
	const gate = await openApp(omar);
	await button(gate, "Visitor desk").click();
	await button(gate, "Register a walk-in").click();
	await field(gate, "Visitor's name").fill("Piet de Vries");
	await pick(gate, "Host", "Mei Lin");
	await button(gate, "Send for approval").click();
	await expect(text(gate, "Waiting for Daniel Okafor")).toBeVisible();

	const [params] = (await mei.listMyVisits()).items;
	await daniel.approveRequest({ params });
	await gate.reload();
	await button(gate, "Check in").click();
	await expect(text(gate, /^On site since/)).toBeVisible();

	const approver = await openApp(daniel, `/requests/${params.id}`);
	await button(approver, "Revoke pass").click();
	await field(approver, "Reason").fill("Wrong site");
	await button(sheet(approver), "Revoke pass").click();
	await expect(text(approver, "Pass revoked")).toBeVisible();

	await gate.goto("/visitors/desk");
	await tab(gate, "On site (1)").click();
	await text(gate, "Pass revoked").click();
	await button(gate, "Check out").click();
	await expect(text(gate, "Checked out")).toBeVisible();
});
