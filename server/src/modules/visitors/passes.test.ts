import { serverForThisFile, statusCounts } from "@purser/test";
import { orgWithGate } from "@purser/test/support/visits";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const org = await orgWithGate(server);
const { admin, mei, jakub, daniel, omar, kofi, at, invite, approvedVisit } = org;
const scan = ({ passCode }, guard = omar) => guard.scanCode({ body: { code: passCode } });
const checkIn = (params) => omar.attempt.checkVisitorIn({ params });
const checkOut = (params) => omar.attempt.checkVisitorOut({ params });
const statusOf = async (params) => (await admin.getRequest({ params })).status;
const atGate = async (view, guard = omar) =>
	(await guard.listGateVisits({ query: { view } })).items.map(({ id }) => id);
async function mailTo(address) {
	await server.jobs.drain();
	return server.mailbox.sentTo(address).map(({ subject, text }) => `${subject}\n${text}`);
}

test("a visit ends in the future, after its start and within 7 days", async () => {
	const faults = async (...body) =>
		(await mei.attempt.createVisit({ body: org.visitBody(...body) })).body.fields;
	expect(await faults(2, 2 + 168)).toBeUndefined();
	expect(await faults(2, 2 + 168.01)).toEqual({ to: "Pick an end within 7 days of the start." });
	expect(await faults(2, 2)).toEqual({ to: "Pick an end after the start." });
	expect(await faults(-3, -1)).toEqual({ to: "Pick an end in the future." });
	expect(await faults(2, 3, { visitorEmail: "a@example.org\nBcc: b@example.org" })).toHaveProperty(
		"visitorEmail",
	);
});

test("approval gives a pass without look-alikes, and mails it", async () => {
	const params = await invite(24, 26, { visitorEmail: "Jonas@Example.org" });
	expect(params.passCode).toBeNull();
	expect(await mailTo("jonas@example.org")).toEqual([]);
	const { passCode } = await daniel.approveRequest({ params });
	expect(passCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
	expect(await mailTo("jonas@example.org")).toEqual([expect.stringContaining(passCode)]);
});

test("a pass is not for colleagues, guards' lists, drivers or other organisations", async () => {
	const params = await approvedVisit(0, 3, { visitorEmail: "private@example.org" });
	expect((await jakub.attempt.getRequest({ params })).status).toBe(404);
	expect((await jakub.listMyVisits()).items).toEqual([]);
	const seenByGuard = [await omar.getRequest({ params }), await omar.listGateVisits()];
	expect(JSON.stringify(seenByGuard)).not.toMatch(new RegExp(`${params.passCode}|private@`));

	const stranger = await (await server.foundOrg()).hire({ name: "Stranger", roles: ["guard"] });
	for (const scanner of [kofi, stranger])
		expect(await scan(params, scanner)).toMatchObject({ valid: false, kind: "unknown" });
});

test("a pass works only inside its window, also for re-entry, and the host hears", async () => {
	const visit = await approvedVisit(24, 30);
	expect(await scan(visit)).toMatchObject({ valid: false, reason: "Not valid yet" });
	expect((await checkIn(visit)).status).toBe(409);

	server.clock.travelTo(at(24));
	const typed = visit.passCode.toLowerCase().replace(/.{4}/, "$& ");
	expect(await scan({ passCode: typed })).toMatchObject({ valid: true, recordId: visit.id });
	expect((await checkOut(visit)).status).toBe(409);
	const twoGuards = [() => checkIn(visit), () => checkIn(visit)];
	const lock = "select from requests where id = $1 for update";
	expect(statusCounts(await server.race(lock, [visit.id], twoGuards))).toEqual({ 200: 1, 409: 1 });
	expect((await mailTo(mei.address)).at(-1)).toContain("Jonas Weber has arrived");
	expect((await mei.getHome()).guestsOnSite).toMatchObject([{ id: visit.id }]);

	expect((await checkOut(visit)).body).toMatchObject({ status: "approved", actions: ["check-in"] });
	expect((await checkIn(visit)).body).toMatchObject({ checkOutAt: null, actions: ["check-out"] });
	await checkOut(visit);

	server.clock.travelTo(at(30));
	expect(await scan(visit)).toMatchObject({ valid: false, reason: "Pass has expired" });
	expect((await checkIn(visit)).status).toBe(409);
	await server.jobs.sweep();
	expect(await statusOf(visit)).toBe("completed");
});

test("a scan says when the pass's holder is already checked in", async () => {
	const visit = await approvedVisit(0, 4);
	expect((await scan(visit)).detail).toBe("Nordmetall · Guest of Mei Lin");
	await checkIn(visit);
	expect((await scan(visit)).detail).toBe("Already checked in · Nordmetall · Guest of Mei Lin");
});

test("a check-in moves a visitor from expected to on site in a guard's Home counts", async () => {
	const visit = await approvedVisit(0, 4);
	const { expected, onSite } = (await omar.getHome()).gateVisits;
	await checkIn(visit);
	expect((await omar.getHome()).gateVisits).toEqual({ expected: expected - 1, onSite: onSite + 1 });
});

test("someone who overstays can be checked out, which completes the visit", async () => {
	const [visit, undecided] = [await approvedVisit(0, 2), await invite(0, 2)];
	await checkIn(visit);
	server.clock.travelTo(at(5));
	expect((await daniel.attempt.approveRequest({ params: undecided })).status).toBe(409);
	await server.jobs.sweep();
	expect([await statusOf(visit), await statusOf(undecided)]).toEqual(["approved", "cancelled"]);
	expect(await scan(visit)).toMatchObject({ valid: false, recordId: visit.id });
	expect((await checkOut(visit)).body.status).toBe("completed");
});

test("a revoked pass admits nobody, but its holder can still leave", async () => {
	const params = await approvedVisit(0, 4, { visitorEmail: "revoked@example.org" });
	await checkIn(params);
	const body = { reason: "Security concern" };
	expect((await mei.attempt.cancelRequest({ params })).status).toBe(409);
	expect((await daniel.revokeVisitPass({ params, body })).status).toBe("cancelled");
	expect(await scan(params)).toMatchObject({ valid: false, reason: "Pass was revoked" });
	expect(await atGate("onSite")).toContain(params.id);
	expect((await checkOut(params)).body).toMatchObject({ status: "cancelled", onSite: false });
	expect((await checkIn(params)).status).toBe(409);

	const [, withdrawal] = await mailTo("revoked@example.org");
	expect(withdrawal).toContain("no longer valid");
	expect(withdrawal).not.toContain(body.reason);
});

test("a walk-in goes to the host's approver, and the host can turn it down", async () => {
	const walkIn = () => omar.registerWalkIn({ body: { visitorName: "Piet", hostId: jakub.id } });
	const params = await walkIn();
	expect(params).toMatchObject({ approverId: daniel.id, hostName: "Jakub Nowak" });
	expect((await mailTo(jakub.address)).at(-1)).toContain("Piet is at the gate");
	expect((await checkIn(params)).status).toBe(409);
	await daniel.approveRequest({ params });
	expect((await checkIn(params)).body.onSite).toBe(true);
	expect((await jakub.cancelRequest({ params: await walkIn() })).status).toBe("cancelled");
});

test("when a host leaves, their guests' passes stop working", async () => {
	const { id: hostId } = await org.hire({ name: "Leaver" });
	const [visit, undecided] = [
		await approvedVisit(0, 4, { hostId }),
		await invite(0, 4, { hostId }),
	];
	await admin.deactivateMember({ params: { id: hostId } });
	expect((await scan(visit)).valid).toBe(false);
	expect(await statusOf(undecided)).toBe("cancelled");
});

test("today is the organisation's day", async () => {
	const auckland = await orgWithGate(server, { timeZone: "Pacific/Auckland" });
	const startingAt = (from) => auckland.invite(0, 0, { from, to: "2040-01-10T03:00:00+13:00" });
	const tonight = await startingAt("2040-01-09T23:59:00+13:00");
	await startingAt("2040-01-10T00:00:00+13:00");
	server.clock.travelTo("2040-01-09T08:00:00+13:00");
	expect(await atGate("expected", auckland.omar)).toEqual([tonight.id]);
});
