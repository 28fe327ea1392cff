import { loadSample } from "@purser/dev/server/sample";
import {
	callerWith,
	fetchTokens,
	joinWith,
	serverForThisFile,
	signIn,
	staffedOrg,
} from "@purser/test";
import { everyRow } from "@purser/test/support/every-row";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const once = { headers: { "idempotency-key": "once" } };

async function tablesMentioning(...details) {
	return Object.entries(await everyRow(server))
		.filter(([, rows]) => rows.some((row) => details.some((detail) => row.includes(detail))))
		.map(([table]) => table);
}

test("when everyone in the sample deletes their account, only debtors' names are left", async () => {
	const { alex, ...others } = (await loadSample(server)).people;
	const people = Object.values(others);
	for (const person of people) await person.deleteMe();
	await server.jobs.drain();

	const records = await Promise.all(people.map((params) => alex.getMember({ params })));
	const erased = people.filter(({ name }) => !records.some((record) => record.name === name));
	expect(erased.length).toBeGreaterThan(3);
	expect(await tablesMentioning(...people.map(({ address }) => `"${address}"`))).toEqual([]);
	expect(await tablesMentioning(...erased.map(({ name }) => name))).toEqual([]);
});

test("no name or contact detail stays in the log, stored answers or queued mail", async () => {
	const { admin, assembly, daniel, hire, addItem, ask } = await staffedOrg(server);
	const leaver = await hire({ name: "Zoë Quist", roles: ["approver"], departmentId: assembly.id });
	const details = {
		name: "Zoë Brandt",
		email: "zoe@example.net",
		phone: "+447700900321",
		cardId: "CARD-0042",
	};
	await admin.createDepartment({ body: { name: "Sales", approverId: leaver.id }, ...once });
	await admin.updateMember({ params: leaver, body: details });
	const paper = await addItem("Paper", 5);
	const [request, secondRequest] = [await ask(leaver, [paper, 2]), await ask(leaver, [paper, 1])];
	await server.jobs.drain();
	await daniel.approveRequest({ params: request, ...once });
	// The sweep moves the approval's mail to the queue, and the rejection's stays staged.
	await server.jobs.sweep();
	await daniel.rejectRequest({ params: secondRequest, body: { reason: "Enough" } });
	const traces = () => tablesMentioning(leaver.name, leaver.address, ...Object.values(details));
	expect(await traces()).toEqual(
		expect.arrayContaining(["idempotency_keys", "_private_jobs", "staged_jobs", "accounts"]),
	);

	await leaver.deleteMe();
	// Mail to colleagues that names the leaver still goes out.
	await server.jobs.drain();
	await expect.poll(traces).toEqual([]);
	expect(server.mailbox.sentTo(details.email)).toEqual([]);
	expect(JSON.stringify(await daniel.getRequest({ params: request }))).toContain("Former member");
	expect((await daniel.attempt.approveRequest({ params: request, ...once })).body.code).toBe(
		"key_reused",
	);
});

test("every session ends, and the same address starts afresh", async () => {
	const { admin, mei } = await staffedOrg(server);
	const otherPhone = await fetchTokens(server, mei.address);
	await mei.deleteMe();
	expect((await callerWith(server, otherPhone.accessToken).attempt.getMe()).status).toBe(401);
	expect((await callerWith(server).attempt.refreshTokens({ body: otherPhone })).status).toBe(401);

	const revival = { active: true, email: mei.address };
	expect((await admin.attempt.updateMember({ params: mei, body: revival })).body.code).toBe(
		"deleted",
	);
	expect((await joinWith(server, (await admin.createInvite()).code, mei)).id).not.toBe(mei.id);
});

test("someone who was deactivated, or never joined, can delete their account too", async () => {
	const { admin, hire } = await server.foundOrg();
	const [former, stranger] = [await hire({ name: "Ines Varga" }), await signIn(server)];
	await admin.deactivateMember({ params: former });
	await former.deleteMe();
	await stranger.deleteMe();
	expect(await tablesMentioning(former.name, former.address, stranger.address)).toEqual([]);
});

test("the last admin is refused, and loses nothing", async () => {
	const { admin } = await server.foundOrg();
	const before = await admin.getMe();
	expect((await admin.attempt.deleteMe()).body.code).toBe("last_admin");
	expect(await admin.getMe()).toEqual(before);
});
