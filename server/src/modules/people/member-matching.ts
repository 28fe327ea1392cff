import type { Member } from "@purser/contract";

import { repeats } from "../../platform/spreadsheets";
import type { MemberRow } from "./member-sheet";

const uniqueFields = { email: "email address", phone: "phone number", cardId: "card" };
type UniqueField = keyof typeof uniqueFields;
const fields = Object.keys(uniqueFields) as UniqueField[];

/** For each row in turn: the member whom it means, undefined for a new one, or what is wrong. */
export function memberMatcher(members: readonly Member[]) {
	const holders = new Map(
		members.flatMap((member) =>
			fields
				.filter((field) => member[field])
				.map((field) => [`${field} ${member[field]}`, member] as [string, Member]),
		),
	);
	const earlierRow = repeats();

	return (row: MemberRow): Member | undefined | string => {
		if (!row.email && !row.phone) return "Add an email address or a phone number.";
		const holderOf = (field: UniqueField) =>
			row[field] ? holders.get(`${field} ${row[field]}`) : undefined;
		// Two people may give one office number, so a phone never overrules a different email address.
		const byPhone = holderOf("phone");
		const member = holderOf("email") ?? (row.email && byPhone?.email ? undefined : byPhone);

		for (const field of fields.filter((each) => row[each])) {
			const holder = holderOf(field);
			if (holder && holder !== member) return `${holder.name} has this ${uniqueFields[field]}.`;
			const first = earlierRow(`${field} ${row[field]}`, row.row);
			if (first) return `Row ${first} has the same ${uniqueFields[field]}.`;
		}
		const first = member && earlierRow(member.id, row.row);
		return first ? `Row ${first} is about the same person.` : member;
	};
}
