import { drawnPhoto } from "@purser/dev/server/sample/repair-photos";
import { serverForThisFile } from "@purser/test";
import { repairOrg } from "@purser/test/support/repair-org";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const jobCount = async (person, query = {}) =>
	(await person.listRepairJobs({ query })).items.length;

test("a repair reaches its area's technician on approval, and nobody else", async () => {
	const { daniel, elena, noor, report, quote } = await repairOrg(server);
	const params = await report();
	expect((await quote(params, "80")).status).toBe(404);
	expect(await jobCount(elena, { view: "waiting" })).toBe(0);

	await daniel.approveRequest({ params });
	expect((await elena.listRepairJobs({ query: { q: "hall roller jams" } })).items).toMatchObject([
		{ id: params.id, buildingName: "Hall", areaName: "Line 2", point: "Roller door" },
	]);
	expect(await jobCount(elena, { q: "window" })).toBe(0);
	expect(await jobCount(noor)).toBe(0);
	expect((await quote(params, "80", noor)).status).toBe(404);

	await quote(params, "80");
	expect([await jobCount(elena), await jobCount(elena, { view: "waiting" })]).toEqual([0, 1]);
});

test("a job is found by its number, title, point, area or building", async () => {
	const { daniel, elena, report } = await repairOrg(server);
	const { number } = await daniel.approveRequest({ params: await report() });
	for (const q of [number, "halfway", "roller", "line", "hall"]) {
		expect(await jobCount(elena, { q }), q).toBe(1);
	}
});

test("without a technician who can act, it goes to all service staff", async () => {
	const { admin, daniel, elena, noor, area, report, quote } = await repairOrg(server);
	const params = await daniel.approveRequest({ params: await report() });
	await admin.updateArea({ params: area, body: { technicianId: null } });
	expect([await jobCount(elena), await jobCount(noor)]).toEqual([1, 1]);

	await admin.updateArea({ params: area, body: { technicianId: elena.id } });
	await admin.updateMember({ params: elena, body: { roles: [] } });
	await admin.archiveArea({ params: area });
	expect((await quote(params, "80", noor)).body).toMatchObject({
		status: "quoted",
		technicianName: null,
	});
	await expect(report()).rejects.toThrow("422");
});

test("only those who may see a repair can read its photos", async () => {
	const { mei, daniel, elena, noor, tomas, admin, report } = await repairOrg(server);
	const { id } = await mei.uploadPhoto({ body: await drawnPhoto("door") });
	await expect(report({ photoIds: Array(7).fill(id) })).rejects.toThrow("no more than 6");
	const params = await report({ photoIds: [id] });
	expect(params.photoUrls).toEqual([`/files/${id}`]);
	await daniel.approveRequest({ params });

	const statusFor = async (person) => (await person.attempt.getFile({ params: { id } })).status;
	for (const party of [mei, daniel, elena, admin]) expect(await statusFor(party)).toBe(200);
	for (const colleague of [tomas, noor]) expect(await statusFor(colleague)).toBe(404);

	const body = { areaId: params.areaId, point: "Door", description: "Mine", photoIds: [id] };
	expect((await tomas.attempt.createRepair({ body })).status).toBe(422);
});

test("the title is the start of the description", async () => {
	const { report } = await repairOrg(server);
	expect((await report({ description: "Tap drips \r\nSince Monday" })).title).toBe("Tap drips");
	expect((await report({ description: "It drips. ".repeat(20) })).title).toMatch(
		/^.{60,70}drips…$/,
	);
	expect((await report({ description: "🚿".repeat(200) })).title).toBe(`${"🚿".repeat(70)}…`);
});

test("each party is mailed when it is their turn", async () => {
	const { mei, daniel, elena, noor, quote, quoted } = await repairOrg(server);
	const params = await quoted("80", "organisation");
	await daniel.declineQuote({ params, body: { reason: "Too dear" } });
	await daniel.acceptQuote({ params: (await quote(params, "50")).body });
	await elena.completeRequest({ params });
	await server.jobs.drain();

	const newsFor = ({ address }) =>
		server.mailbox
			.sentTo(address)
			.flatMap(({ subject }) => subject.split(`${params.number} `)[1] ?? [])
			.sort();
	expect(newsFor(elena)).toEqual(["is ready to be fixed", "needs a quote", "needs another quote"]);
	expect(newsFor(daniel)).toContain("has a quote for you to accept");
	expect(newsFor(mei)).toContain("is done");
	expect(newsFor(noor)).toEqual([]);
});

test("the requester is asked to rate a repair once it is done", async () => {
	const { mei, elena, quoted } = await repairOrg(server);
	const params = await mei.acceptQuote({ params: await quoted("0") });
	const rate = async (person) =>
		(
			await person.attempt.createRating({
				body: { targetType: "repair", targetId: params.id, stars: 4 },
			})
		).status;
	expect(await rate(mei)).toBe(409);

	await elena.completeRequest({ params });
	expect(await jobCount(elena, { view: "done" })).toBe(1);
	expect((await mei.getHome()).repairsToRate).toHaveLength(1);
	expect([await rate(elena), await rate(mei)]).toEqual([404, 201]);
	expect((await mei.getHome()).repairsToRate).toEqual([]);
});
