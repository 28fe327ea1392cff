import { serverForThisFile, staffedOrg } from "@purser/test";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const logOf = async (admin, query) => (await admin.listLoggedChanges({ query })).items;

test("the log says who changed a member, and how, but holds no contact details", async () => {
	const { admin, mei } = await staffedOrg(server);
	const body = { roles: ["guard"], departmentId: null, phone: "+447700900123" };
	await admin.updateMember({ params: mei, body });
	await admin.updateMember({ params: mei, body });
	await admin.deactivateMember({ params: mei });

	const entries = await logOf(admin, { subjectId: mei.id });
	expect(entries).toMatchObject([
		{ action: "deactivated", actorName: "Alex Morgan", subjectName: "Mei Lin" },
		{ action: "changed" },
		{ action: "joined", actorName: "Mei Lin" },
	]);
	expect(entries[1].fields).toEqual([
		{ field: "roles", added: ["guard"], removed: [] },
		{ field: "department", from: "Assembly", to: null },
		{ field: "phone" },
	]);
});

test("it follows settings, approvers and invites, and leaves out what was refused", async () => {
	const { admin, assembly } = await staffedOrg(server);
	const { enabledModules } = await admin.getOrg();
	await admin.updateOrg({
		body: { ratePerKm: "0.30", enabledModules: enabledModules.filter((name) => name !== "cars") },
	});
	await admin.updateDepartment({ params: assembly, body: { approverId: admin.id } });
	await admin.createInvite({ body: { roles: ["admin"] } });
	await admin.attempt.deactivateMember({ params: admin });

	expect(await logOf(admin, { limit: 3 })).toMatchObject([
		{ subject: "invite", action: "created", fields: [{ added: ["admin"] }] },
		{ subjectName: "Assembly", fields: [{ from: "Daniel Okafor", to: "Alex Morgan" }] },
		{
			subject: "org",
			fields: [{ field: "ratePerKm", from: null, to: "0.30" }, { removed: ["cars"] }],
		},
	]);
});

test("not even the database's owner can rewrite it", async () => {
	await expect(server.sql("delete from change_log")).rejects.toThrow("append-only");
});
