import { serverForThisFile, staffedOrg } from "@purser/test";
import { expect, test, vi } from "vitest";

const server = await serverForThisFile();

async function mailOf({ address }) {
	await server.jobs.drain();
	return server.mailbox
		.sentTo(address)
		.filter(({ code }) => !code)
		.map(({ subject, text }) => subject ?? text);
}

test("each step tells whoever is next, and the requester", async () => {
	const { admin, mei, daniel, tomas, addItem, ask } = await staffedOrg(server);
	const paper = await addItem("Paper", 9);
	await daniel.approveRequest({ params: await ask(mei, [paper, 1]) });
	await admin.rejectRequest({
		params: await ask(daniel, [paper, 1]),
		body: { reason: "Use the cupboard" },
	});

	expect(await mailOf(daniel)).toEqual(["SUP-0001 needs you", "SUP-0002 was rejected"]);
	expect(server.mailbox.sentTo(daniel.address).at(-1).text).toContain("Use the cupboard");
	expect(await mailOf(mei)).toEqual(["SUP-0001 is ready for pickup"]);
	expect(await mailOf(tomas)).toEqual(["SUP-0001 needs you"]);
	expect(await mailOf(admin)).toEqual(["SUP-0002 needs you"]);
});

test("a refused step tells nobody, and a topic that is switched off stays silent", async () => {
	const { mei, daniel, addItem, ask } = await staffedOrg(server);
	expect(await daniel.updateNotificationSettings({ body: { needsYou: false } })).toMatchObject({
		needsYou: false,
		yourRequests: true,
	});
	const toner = await addItem("Toner", 1);
	for (const params of [await ask(mei, [toner, 1]), await ask(mei, [toner, 1])])
		await daniel.attempt.approveRequest({ params });
	expect([await mailOf(mei), await mailOf(daniel)]).toEqual([["SUP-0001 is ready for pickup"], []]);

	await daniel.updateNotificationSettings({ body: { needsYou: true } });
	expect((await daniel.getNotificationSettings()).needsYou).toBe(true);
});

test("someone with only a phone gets an SMS", async () => {
	const { admin, hire, addItem, ask } = await staffedOrg(server);
	const kofi = await hire({ name: "Kofi", address: "+447700900456" });
	await admin.approveRequest({ params: await ask(kofi, [await addItem("Paper", 9), 1]) });
	expect(await mailOf(kofi)).toEqual(["Purser: SUP-0001 is ready for pickup"]);
});

test("a mail outage delays mail and fails nothing else", async () => {
	const { mei, daniel, addItem, ask } = await staffedOrg(server);
	const outage = vi
		.spyOn(server.mailbox.messenger, "sendMail")
		.mockRejectedValue(new Error("No mail server"));
	await ask(mei, [await addItem("Paper", 9), 1]);
	expect(await mailOf(daniel)).toEqual([]);
	outage.mockRestore();
	await expect
		.poll(() => mailOf(daniel), { timeout: 30_000, interval: 500 })
		.toEqual(["SUP-0001 needs you"]);
});
