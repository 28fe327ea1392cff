import {
	maxCardIdLength,
	memberEmail,
	personName,
	type Role,
	routes,
	text,
} from "@purser/contract";
import { z } from "zod";

import { handle } from "../../platform";
import { cells, type Columns, exportSheet, type SheetRow } from "../../platform/spreadsheets";
import { tidyPhone } from "../auth";
import { phoneAdvice } from "./member-changes";
import { allMembers } from "./members";

const roleWords = {
	employee: ["Employee", "Staff"],
	approver: ["Approver"],
	dispatcher: ["Dispatcher"],
	driver: ["Driver"],
	service: ["Service staff"],
	guard: ["Guard"],
	storekeeper: ["Storekeeper"],
	admin: ["Admin"],
} as const satisfies Record<Role, unknown>;

export const spellRoles = (roles: readonly Role[]): string =>
	roles
		.filter((role) => role !== "employee")
		.map((role) => roleWords[role][0])
		.join(", ") || roleWords.employee[0];

const phone = z.string().transform(tidyPhone).pipe(z.string(phoneAdvice));

export const memberColumns = {
	name: {
		headers: [
			"Name",
			"Full name",
			"Employee name",
			"Staff name",
			"Display name",
			"Employee",
			"Member",
		],
		cell: cells.text(personName),
	},
	firstName: {
		headers: ["First name", "Given name", "Forename", "First"],
		cell: cells.text(personName),
	},
	lastName: {
		headers: ["Last name", "Surname", "Family name", "Last"],
		cell: cells.text(personName),
	},
	email: {
		headers: ["Email", "Work email", "Email address", "Business email", "Mail"],
		cell: cells.text(memberEmail),
	},
	phone: {
		headers: [
			"Phone",
			"Mobile",
			"Mobile phone",
			"Mobile number",
			"Cell phone",
			"Phone number",
			"Telephone",
		],
		cell: cells.code(phone),
	},
	department: {
		headers: ["Department", "Department name", "Dept", "Team"],
		cell: cells.text(text(100)),
	},
	roles: { headers: ["Roles", "Role"], cell: cells.choices<Role>(roleWords) },
	cardId: {
		headers: ["Card id", "Card", "Card number", "Badge", "Badge id", "Badge number"],
		cell: cells.code(text(maxCardIdLength)),
	},
} satisfies Columns;
export type MemberRow = SheetRow<typeof memberColumns>;

/** Beside a surname alone, a column headed Name holds the first name, and the other way round. */
export function fullNameIn({ name, firstName, lastName }: MemberRow): string | undefined {
	if (name && firstName && lastName) return name;
	const unlessInName = (part = "") => (` ${name ?? ""} `.includes(` ${part} `) ? "" : part);
	return (
		[unlessInName(firstName), name, unlessInName(lastName)].filter(Boolean).join(" ") || undefined
	);
}

export const memberExportHandler = handle(routes.exportMembers, async (call) =>
	exportSheet(call, "members", await allMembers(call.db), [
		{ header: "Name", value: ({ name }) => name },
		{ header: "Email", value: ({ email }) => email },
		{ header: "Phone", value: (member) => member.phone },
		{ header: "Department", value: ({ departmentName }) => departmentName },
		{ header: "Roles", value: ({ roles }) => spellRoles(roles) },
		{ header: "Card id", value: ({ cardId }) => cardId },
		{
			header: "Status",
			value: ({ active, joined }) => (active ? (joined ? "Joined" : "Not joined") : "Deactivated"),
		},
	]),
);
