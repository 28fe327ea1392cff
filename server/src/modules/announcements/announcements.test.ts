import { serverForThisFile, staffedOrg } from "@purser/test";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const publish = (admin, audience, title = "North gate closed") =>
	admin.publishAnnouncement({ body: { title, body: "Use the east gate.", audience } });

test("fetching counts as delivered, and opening as read, once", async () => {
	const { admin, assembly, mei, daniel } = await staffedOrg(server);
	const params = await publish(admin, [assembly.id]);
	expect(params).toMatchObject({
		audienceSize: 2,
		deliveredCount: 0,
		readRatePct: 0,
		unread: false,
	});

	expect((await mei.listAnnouncements()).items).toMatchObject([{ id: params.id, unread: true }]);
	expect(await daniel.getHome()).toMatchObject({
		unreadAnnouncements: 1,
		latestAnnouncement: { id: params.id },
	});
	await Promise.all([mei, mei, admin].map((reader) => reader.markAnnouncementRead({ params })));

	expect(await admin.getAnnouncement({ params })).toMatchObject({
		deliveredCount: 2,
		readCount: 1,
		readRatePct: 50,
	});
	expect((await admin.listAnnouncementNonReaders({ params })).items).toMatchObject([
		{ name: daniel.name, delivered: true },
	]);
	expect(await mei.getHome()).toMatchObject({ unreadAnnouncements: 0, latestAnnouncement: null });
	expect(await mei.getAnnouncement({ params })).not.toHaveProperty("readRatePct");
});

test("readers who move or leave drop out of both sides of the rate", async () => {
	const { admin, assembly, mei, daniel } = await staffedOrg(server);
	const params = await publish(admin, [assembly.id]);
	for (const reader of [mei, daniel]) await reader.markAnnouncementRead({ params });
	await admin.updateMember({ params: mei, body: { departmentId: null } });
	expect(await admin.getAnnouncement({ params })).toMatchObject({
		audienceSize: 1,
		readCount: 1,
		readRatePct: 100,
	});
	await admin.deactivateMember({ params: daniel });
	expect(await admin.getAnnouncement({ params })).toMatchObject({
		audienceSize: 0,
		readRatePct: 0,
	});
});

test("a reader who leaves drops out of the rate of an announcement to everyone", async () => {
	const { admin, mei, daniel } = await staffedOrg(server);
	const params = await publish(admin, []);
	for (const reader of [mei, daniel]) await reader.markAnnouncementRead({ params });
	await admin.deactivateMember({ params: mei });
	expect(await admin.getAnnouncement({ params })).toMatchObject({
		audienceSize: 3,
		readCount: 1,
		readRatePct: 33.3,
	});
});

test("only the audience can fetch it, as edited, and nobody once it is withdrawn", async () => {
	const { admin, assembly, tomas } = await staffedOrg(server);
	const params = await publish(admin, [assembly.id]);
	expect((await tomas.listAnnouncements()).items).toEqual([]);
	expect((await tomas.getHome()).latestAnnouncement).toBeNull();
	expect((await tomas.attempt.getAnnouncement({ params })).status).toBe(404);
	expect((await tomas.attempt.markAnnouncementRead({ params })).status).toBe(404);

	await admin.updateAnnouncement({ params, body: { audience: [] } });
	expect(await tomas.getAnnouncement({ params })).toMatchObject({
		title: "North gate closed",
		editedAt: expect.any(String),
	});
	await admin.withdrawAnnouncement({ params });
	expect((await tomas.attempt.getAnnouncement({ params })).status).toBe(404);
});

test("the audience is mailed once, unless it is withdrawn first", async () => {
	const { admin, assembly, mei, daniel } = await staffedOrg(server);
	await publish(admin, [assembly.id], "Fire drill");
	await admin.withdrawAnnouncement({ params: await publish(admin, [], "Fire drill") });
	await server.jobs.drain();
	const mailed = server.mailbox.messages.filter(({ subject }) => subject === "Fire drill");
	expect(mailed.map(({ to }) => to).sort()).toEqual([mei.address, daniel.address].sort());
});

test("saving without a change doesn't mark an announcement as edited", async () => {
	const { admin } = await server.foundOrg();
	const published = await publish(admin, []);
	const saved = await admin.updateAnnouncement({ params: published, body: published });
	expect(saved.editedAt).toBeNull();
});

test("an archived department can stay in an audience, but can't be added to one", async () => {
	const { admin } = await server.foundOrg();
	const sales = await admin.createDepartment({ body: { name: "Sales" } });
	const params = await publish(admin, [sales.id]);
	await admin.archiveDepartment({ params: sales });

	const body = { title: "Corrected", body: "Use the west gate.", audience: [sales.id] };
	expect((await admin.attempt.updateAnnouncement({ params, body })).status).toBe(200);
	expect((await admin.attempt.publishAnnouncement({ body })).status).toBe(422);
});

test("a search of the feed pages from the newest to the oldest", async () => {
	const { admin } = await server.foundOrg();
	for (const title of ["Gate 1", "Fire drill", "Gate 2"]) await publish(admin, [], title);
	const query = { q: "gate", limit: 1 };
	const first = await admin.listAnnouncements({ query });
	const second = await admin.listAnnouncements({ query: { ...query, cursor: first.nextCursor } });
	expect([first, second]).toMatchObject([
		{ items: [{ title: "Gate 2" }] },
		{ items: [{ title: "Gate 1" }], nextCursor: null },
	]);
});
