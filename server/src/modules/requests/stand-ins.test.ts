import { serverForThisFile, staffedOrg } from "@purser/test";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const todoOf = async (person) =>
	(await person.listRequests({ query: { view: "todo" } })).items.map(({ id }) => id);

async function orgInAuckland() {
	server.clock.travelTo("2030-07-01T12:00+12:00");
	const org = await staffedOrg(server, { timeZone: "Pacific/Auckland" });
	const ingrid = await org.hire({
		name: "Ingrid Solberg",
		roles: ["approver"],
		departmentId: org.assembly.id,
	});
	const paper = await org.addItem("Paper", 100);
	const appoint = (away, from = "2030-07-01", standIn = ingrid) =>
		away.attempt.setMyStandIn({ body: { standInId: standIn.id, from, to: "2030-07-03" } });
	return { ...org, ingrid, appoint, askForPaper: (person) => org.ask(person, [paper, 1]) };
}

test("a stand-in decides from the first day to the last, by the organisation's clock", async () => {
	const { mei, daniel, ingrid, appoint, askForPaper } = await orgInAuckland();
	const [first, second] = [await askForPaper(mei), await askForPaper(mei)];
	await appoint(daniel, "2030-07-02");
	expect((await ingrid.attempt.approveRequest({ params: first })).status).toBe(404);

	server.clock.travelTo("2030-07-02T00:01+12:00");
	expect(await todoOf(ingrid)).toEqual([first.id, second.id]);
	expect((await mei.getMyApprover()).standInName).toBe(ingrid.name);
	expect((await ingrid.approveRequest({ params: first })).timeline[1]).toMatchObject({
		actorName: ingrid.name,
		onBehalfOfName: daniel.name,
	});

	server.clock.travelTo("2030-07-04T00:01+12:00");
	expect([await todoOf(ingrid), await todoOf(daniel)]).toEqual([[], [second.id]]);
	expect(await daniel.getMyStandIn()).toEqual({ standIn: null });
});

test("a stand-in is mailed, but decides neither their own requests nor the approver's", async () => {
	const { mei, daniel, ingrid, appoint, askForPaper } = await orgInAuckland();
	await appoint(daniel);
	const [meis, own] = [
		await askForPaper(mei),
		await askForPaper(ingrid),
		await askForPaper(daniel),
	];
	expect(await todoOf(ingrid)).toEqual([meis.id]);
	expect((await ingrid.attempt.approveRequest({ params: own })).status).toBe(403);
	await server.jobs.drain();
	expect(server.mailbox.sentTo(ingrid.address).slice(1)).toMatchObject([
		{ subject: "You stand in for Daniel Okafor" },
		{ subject: "SUP-0001 needs you" },
	]);

	await daniel.endMyStandIn();
	expect(await todoOf(ingrid)).toEqual([]);
});

test("an admin's stand-in takes what falls to the admins, and must be another approver", async () => {
	const { admin, mei, tomas, ingrid, appoint, askForPaper } = await orgInAuckland();
	for (const unfit of [mei, admin])
		expect((await appoint(admin, undefined, unfit)).body.fields).toHaveProperty("standInId");
	expect((await appoint(admin, "2030-07-09")).body.fields).toHaveProperty("to");
	await appoint(admin);
	const [withoutDepartment] = [await askForPaper(tomas), await askForPaper(mei)];
	expect(await todoOf(ingrid)).toEqual([withoutDepartment.id]);
});
