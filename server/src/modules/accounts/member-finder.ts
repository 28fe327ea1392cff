import { type Member, text } from "@purser/contract";

import type { OrgDb } from "../../platform";
import { cells, type Columns, nameKey } from "../../platform/spreadsheets";

const personNouns = ["Person", "Member", "Employee", "Staff", "Resident", "Occupant", "Tenant"];
const prefixWithPersonNouns = (header: string) => personNouns.map((noun) => `${noun} ${header}`);

/** The columns by which a spreadsheet row can identify a member. */
export const memberColumns = {
	name: {
		headers: [
			"Name",
			"Full name",
			...prefixWithPersonNouns("name"),
			"Staff member",
			...personNouns,
		],
		cell: cells.text(text(254)),
	},
	email: {
		headers: ["Email", "Email address", "Work email", ...prefixWithPersonNouns("email"), "Mail"],
		cell: cells.text(text(254)),
	},
	phone: {
		headers: ["Phone", "Phone number", "Mobile", "Mobile number", "Telephone"],
		cell: cells.code(text(30)),
	},
} satisfies Columns;

type MatchedMember = Pick<Member, "id" | "name" | "active">;
type Identifiers = Partial<Record<keyof typeof memberColumns, string | null>>;

/** In order of precedence. A phone number keeps only its digits, as spreadsheets drop the plus. */
const getLookupKeys = ({ email, phone, name }: Identifiers) =>
	[email?.toLowerCase(), phone && `+${phone.replace(/\D/g, "")}`, name && nameKey(name)].filter(
		(key): key is string => !!key,
	);

export const namesMember = (row: Identifiers): boolean => getLookupKeys(row).length > 0;

/** Returns a function that resolves a row to its member, or to an error message. */
export async function memberFinder(
	db: OrgDb,
): Promise<(row: Identifiers) => MatchedMember | string> {
	const members = await db
		.selectFrom("members")
		.select(["id", "name", "email", "phone", "active"])
		.execute();
	const membersByKey = new Map<string, MatchedMember[]>();
	for (const member of members) {
		for (const key of new Set(getLookupKeys(member))) {
			const matches = membersByKey.get(key) ?? [];
			matches.push(member);
			membersByKey.set(key, matches);
		}
	}

	return (row) => {
		const [matches, ...otherMatches] = getLookupKeys(row).map((key) => membersByKey.get(key) ?? []);
		if (!matches) return "Give the person's email address, phone number or name.";
		const identifier = row.email ?? row.phone ?? row.name;
		const [member] = matches;
		if (!member) return `${identifier} is not on the member list.`;
		if (matches.length > 1)
			return `Several members are called ${identifier}. Add an email address.`;

		// Sorting one column of a sheet without the others would move money to the wrong member.
		const conflictingMember = otherMatches.find(
			(others) => others.length > 0 && !others.includes(member),
		)?.[0];
		return conflictingMember
			? `${identifier} belongs to ${member.name}, but this row also names ${conflictingMember.name}.`
			: member;
	};
}
