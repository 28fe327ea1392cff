import { serverForThisFile, staffedOrg } from "@purser/test";
import { describe, expect, test } from "vitest";

const server = await serverForThisFile();
const todoOf = async (person) =>
	(await person.listRequests({ query: { view: "todo" } })).items.map(({ id }) => id);

async function orgWithPaper() {
	const org = await staffedOrg(server);
	const paper = await org.addItem("Paper", 100);
	return { ...org, askForPaper: (person) => org.ask(person, [paper, 1]) };
}

describe("who decides", () => {
	test("the department's approver does; admins can, without it filling their To do", async () => {
		const { admin, mei, daniel, askForPaper } = await orgWithPaper();
		expect(await mei.getMyApprover()).toMatchObject({
			goesTo: "approver",
			approver: { id: daniel.id, name: daniel.name },
		});
		const request = await askForPaper(mei);
		expect(request).toMatchObject({
			number: "SUP-0001",
			approverName: daniel.name,
			actions: ["cancel"],
		});
		expect([await todoOf(daniel), await todoOf(admin), await todoOf(mei)]).toEqual([
			[request.id],
			[],
			[],
		]);
		expect((await daniel.getHome()).todo).toEqual({ count: 1, oldestAt: request.createdAt });
		expect((await admin.approveRequest({ params: request })).status).toBe("approved");
	});

	test("the admins do when there is no approver, or the approver is the requester", async () => {
		const { admin, daniel, tomas, askForPaper } = await orgWithPaper();
		const [withoutDepartment, own] = [await askForPaper(tomas), await askForPaper(daniel)];
		expect((await daniel.getMyApprover()).goesTo).toBe("admins");
		expect([await todoOf(admin), await todoOf(daniel)]).toEqual([
			[withoutDepartment.id, own.id],
			[],
		]);
		expect((await daniel.attempt.approveRequest({ params: own })).status).toBe(403);
	});

	test("an admin decides their own only while nobody else can, and the timeline says so", async () => {
		const { admin, hire, askForPaper } = await orgWithPaper();
		const [first, second] = [await askForPaper(admin), await askForPaper(admin)];
		expect((await admin.getMyApprover()).goesTo).toBe("self");
		expect((await admin.approveRequest({ params: first })).timeline[1]).toMatchObject({
			action: "approve",
			selfDecided: true,
		});

		const colleague = await hire({ name: "Second admin", roles: ["admin"] });
		expect((await admin.attempt.approveRequest({ params: second })).status).toBe(403);
		expect((await colleague.approveRequest({ params: second })).timeline[1].selfDecided).toBe(
			false,
		);
	});

	test("a waiting request follows the approver, the requester's department and a departure", async () => {
		const { admin, hire, assembly, mei, daniel, askForPaper } = await orgWithPaper();
		const { id } = await askForPaper(mei);
		const ingrid = await hire({ name: "Ingrid", roles: ["approver"] });
		const holders = () => Promise.all([daniel, ingrid, admin].map(todoOf));

		await admin.updateDepartment({ params: assembly, body: { approverId: ingrid.id } });
		expect(await holders()).toEqual([[], [id], []]);
		const sales = await admin.createDepartment({ body: { name: "Sales", approverId: daniel.id } });
		await admin.updateMember({ params: mei, body: { departmentId: sales.id } });
		expect(await holders()).toEqual([[id], [], []]);
		await admin.deactivateMember({ params: daniel });
		expect(await todoOf(admin)).toEqual([id]);
	});
});

test("colleagues and other departments' approvers can't see a request", async () => {
	const { hire, assembly, mei, askForPaper } = await orgWithPaper();
	const params = await askForPaper(mei);
	const colleague = await hire({ name: "Jakub", departmentId: assembly.id });
	const otherApprover = await hire({ name: "Ingrid", roles: ["approver"] });
	expect((await colleague.attempt.getRequest({ params })).status).toBe(404);
	expect((await colleague.attempt.cancelRequest({ params })).status).toBe(404);
	expect((await otherApprover.attempt.approveRequest({ params })).status).toBe(404);
	expect((await colleague.listRequests()).items).toEqual([]);
});

test("a rejection needs a reason, which the requester sees", async () => {
	const { mei, daniel, askForPaper } = await orgWithPaper();
	const params = await askForPaper(mei);
	expect(
		(await daniel.attempt.rejectRequest({ params, body: { reason: "  " } })).body.fields,
	).toHaveProperty("reason");
	await daniel.rejectRequest({ params, body: { reason: "Use the cupboard" } });
	expect(await mei.getRequest({ params })).toMatchObject({
		status: "rejected",
		rejectReason: "Use the cupboard",
		actions: [],
	});
	expect((await daniel.attempt.approveRequest({ params })).status).toBe(409);
});

test("the requester alone can cancel, and only until approval", async () => {
	const { mei, daniel, askForPaper } = await orgWithPaper();
	const [early, late] = [await askForPaper(mei), await askForPaper(mei)];
	expect((await daniel.attempt.cancelRequest({ params: early })).status).toBe(403);
	expect((await mei.cancelRequest({ params: early })).status).toBe("cancelled");
	await daniel.approveRequest({ params: late });
	expect((await mei.attempt.cancelRequest({ params: late })).body).toMatchObject({
		code: "wrong_status",
	});
});

test("requests made at once get their own numbers, and page and search without gaps", async () => {
	const { mei, daniel, askForPaper } = await orgWithPaper();
	const made = await Promise.all(Array.from({ length: 12 }, () => askForPaper(mei)));
	const first = await mei.listRequests({ query: { limit: 7 } });
	const second = await mei.listRequests({ query: { limit: 7, cursor: first.nextCursor } });
	const numbers = (requests) => [...new Set(requests.map(({ number }) => number))].sort();
	expect(numbers(made)).toHaveLength(12);
	expect(numbers([...first.items, ...second.items])).toEqual(numbers(made));
	expect(second).toMatchObject({ items: { length: 5 }, nextCursor: null });
	expect(numbers((await mei.listRequests({ query: { q: "sup-0007" } })).items)).toEqual([
		"SUP-0007",
	]);
	expect((await daniel.listRequests({ query: { view: "todo", q: "lin" } })).items).toHaveLength(12);
});

test("a request that nobody has decided is cancelled when its requester leaves", async () => {
	const { admin, mei, daniel, askForPaper } = await orgWithPaper();
	const params = await askForPaper(mei);
	await admin.deactivateMember({ params: mei });
	expect((await daniel.getRequest({ params })).status).toBe("cancelled");
});
