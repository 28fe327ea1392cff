import { serverForThisFile, staffedOrg } from "@purser/test";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const upload = (admin, lines, query = {}) =>
	admin.importMembers({ body: new File([lines.join("\n")], "staff.csv"), query });
const namesIn = ({ items }) => items.map(({ name }) => name);

test("unknown departments are created once, and only after the preview", async () => {
	const { admin } = await staffedOrg(server);
	const file = [
		"Employee name;E-mail;Mobile;Dept;Role;Badge no.",
		"Zoë Quist;ZOE@example.com;;Qualité;guard, Service staff;00417",
		"Kofi Mensah;;0044 7700 900123;QUALITE;;",
		"Ines Varga;ines@example.com;;assembly;;",
	];
	const preview = await upload(admin, file, { dryRun: true });
	expect(preview.rows[1].detail).toBe("Kofi Mensah · Qualité (new department)");
	expect(namesIn(await admin.listDepartments())).toEqual(["Assembly"]);

	const results = await Promise.all([upload(admin, file), upload(admin, file)]);
	expect(results.map(({ created, unchanged }) => [created, unchanged]).sort()).toEqual([
		[0, 3],
		[3, 0],
	]);
	expect(namesIn(await admin.listDepartments())).toEqual(["Assembly", "Qualité"]);
	expect((await admin.listMembers({ query: { status: "notJoined" } })).items).toMatchObject([
		{ name: "Ines Varga", departmentName: "Assembly", roles: ["employee"] },
		{ phone: "+447700900123", departmentName: "Qualité" },
		{ email: "zoe@example.com", cardId: "00417", roles: ["employee", "service", "guard"] },
	]);
	expect((await admin.listLoggedChanges({ query: { limit: 3 } })).items).toMatchObject([
		{ action: "imported", fields: [{ to: "3" }] },
		{ subjectName: "Zoë Quist", fields: [{ added: ["service", "guard"] }, { to: "Qualité" }] },
		{ subjectName: "Qualité", action: "created" },
	]);
});

test.each([
	["First name,Last name", "Ann,Annan"],
	["Surname,Given name", "Annan,Ann"],
	["Name,Surname", "Ann,Annan"],
	["First name,Name", "Ann,Annan"],
	["Name,Last name", "Ann Annan,Annan"],
])("the columns %s give the whole name", async (headers, cells) => {
	const { admin } = await server.foundOrg();
	await upload(admin, [`${headers},Email`, `${cells},ann@example.com`]);
	expect(namesIn(await admin.listMembers())).toEqual(["Alex Morgan", "Ann Annan"]);
});

test("an empty cell changes nothing, and nobody is brought back", async () => {
	const { admin, daniel } = await staffedOrg(server);
	await admin.deactivateMember({ params: daniel });
	const before = await admin.getMember({ params: daniel });
	await upload(admin, ["Name,Email,Department,Roles,Card", `,${daniel.address},,,77`]);
	expect(await admin.getMember({ params: daniel })).toEqual({ ...before, cardId: "77" });
});

test("each bad row is named, and then nothing is written", async () => {
	const { admin, mei } = await staffedOrg(server);
	await admin.updateMember({ params: mei, body: { phone: "+447700900123", cardId: "77" } });
	const before = await admin.exportMembers();
	const rows = [
		["Twice,fine@example.com,,,", /^Row 2 has the same email/],
		["Unreachable,,,,", /email address or a phone number/],
		[",nameless@example.com,,,", /Enter a name/],
		["Local,,07700 900999,,", /country code/],
		["Same office,office@example.com,+447700900123,,", /^Mei Lin has this phone number/],
		["Same card,card@example.com,,77,", /^Mei Lin has this card/],
		["Job title,title@example.com,,,Welder", /Use one of/],
		[`Alex Morgan,${admin.address},,,Employee`, /your own admin role/],
	];
	const { errors } = await upload(admin, [
		"Name,Email,Phone,Card,Roles",
		"Fine,fine@example.com,,,",
		...rows.map(([line]) => line),
	]);
	expect(errors).toEqual(
		rows.map(([, message], index) => ({ row: index + 3, message: expect.stringMatching(message) })),
	);
	expect(await admin.exportMembers()).toEqual(before);
});

test.each(["csv", "xlsx"])("an export as %s imports back unchanged", async (format) => {
	const { admin } = await staffedOrg(server);
	await admin.createMember({
		body: {
			name: '=SUM(A1), "Jr"',
			phone: "+447700900123",
			cardId: "0042",
			roles: ["driver", "service"],
		},
	});
	const body = new File([await admin.exportMembers({ query: { format } })], `members.${format}`);
	expect(await admin.importMembers({ body })).toMatchObject({
		created: 0,
		updated: 0,
		unchanged: 5,
		errors: [],
	});
});
