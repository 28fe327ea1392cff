import { type Member, text } from "@purser/contract";

import type { OrgDb } from "../../platform";
import { cells, type Columns, nameKey } from "../../platform/spreadsheets";

/** The ways in which a spreadsheet's row can name a member. */
export const memberColumns = {
	name: {
		headers: [
			"Name",
			"Full name",
			"Person",
			"Member",
			"Employee",
			"Resident",
			"Occupant",
			"Tenant",
		],
		cell: cells.text(text(254)),
	},
	email: { headers: ["Email", "Email address", "Mail"], cell: cells.text(text(254)) },
	phone: { headers: ["Phone", "Phone number", "Mobile"], cell: cells.code(text(30)) },
} satisfies Columns;

type Listed = Pick<Member, "id" | "name" | "active">;
type Naming = Partial<Record<keyof typeof memberColumns, string | null>>;

/** From the surest way of naming someone to the least sure. Spreadsheets drop a number's plus. */
const keysOf = ({ email, phone, name }: Naming) =>
	[email?.toLowerCase(), phone && `+${phone.replace(/\D/g, "")}`, name && nameKey(name)].filter(
		(key): key is string => !!key,
	);

export const namesMember = (row: Naming): boolean => keysOf(row).length > 0;

/** Gives a function that finds the member whom a row names, or says why it can't. */
export async function memberFinder(db: OrgDb): Promise<(row: Naming) => Listed | string> {
	const members = await db
		.selectFrom("members")
		.select(["id", "name", "email", "phone", "active"])
		.execute();
	const byKey = new Map<string, Listed | "several">();
	for (const member of members) {
		for (const key of new Set(keysOf(member))) byKey.set(key, byKey.has(key) ? "several" : member);
	}

	return (row) => {
		const [key] = keysOf(row);
		if (!key) return "Give the person's email address, phone number or name.";
		const match = byKey.get(key);
		const given = row.email ?? row.phone ?? row.name;
		if (match === "several") return `Several members are called ${given}. Add an email address.`;
		return match ?? `${given} is not on the member list.`;
	};
}
