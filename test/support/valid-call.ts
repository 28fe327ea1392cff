import { exampleInput } from "./example-input";
import { listFields, replaceField } from "./input-paths";

const placeholderId = "00000000-0000-4000-8000-000000000000";

/** Ids are random, so rows are sorted without them to select the same ones on every run. */
export function sortRows(rows) {
	const getSortKey = (row) => JSON.stringify(row).replace(/[0-9a-f-]{36}/g, "");
	return (rows ?? []).toSorted((left, right) => getSortKey(left).localeCompare(getSortKey(right)));
}

/** One row for each table, kind and status, preferring a row that refers to `memberId`. */
export function selectRecords(tables, memberId) {
	const records = new Map();
	for (const [table, rows] of Object.entries(tables)) {
		for (const row of sortRows(rows).filter(({ id }) => typeof id === "string")) {
			const label = `${table} ${row.kind} ${row.status}`;
			if (!records.has(label) || Object.values(row).includes(memberId)) records.set(label, row);
		}
	}
	return [...records].map(([label, row]) => ({ label, row }));
}

/** The noun that an id refers to: "item" for both `lines.0.itemId` and `/supply-items/:id`. */
function getIdNoun(route, path) {
	const name = path.findLast((key) => !/^\d+$/.test(key));
	return name === "id" ? /([a-z]+?)s?\/:id/.exec(route.path)?.[1] : name.replace(/Ids?$/, "");
}

function createMinimalInput(route) {
	const input = exampleInput(route, placeholderId);
	for (const part of ["query", "body"].filter((name) => route[name])) {
		for (const key of Object.keys(input[part])) {
			const { [key]: _value, ...otherFields } = input[part];
			if (route[part].safeParse(otherFields).success) input[part] = otherFields;
		}
	}
	return input;
}

/** `input` with each combination of `records` for its ids. An id that names no table is a member's. */
function fillIds(route, input, records) {
	const idField = listFields(input).find(({ value }) => value === placeholderId);
	if (!idField) return [input];
	const findRecords = (noun) => records.filter(({ label }) => label.includes(noun));
	const matching = findRecords(getIdNoun(route, idField.path));
	return (matching.length > 0 ? matching : findRecords("members")).flatMap(({ row }) =>
		fillIds(route, replaceField(input, idField.path, row.id), records),
	);
}

/**
 * Searches `callers` and `records` for a call that the route accepts, and returns it with its reply.
 * Without one, it returns the closest. `overrides` has the fields that no search can guess.
 */
export async function findValidCall({ name, route, callers, records, overrides = {} }) {
	const template = createMinimalInput(route);
	for (const [part, fields] of Object.entries(overrides)) Object.assign(template[part], fields);

	let closest;
	for (const caller of callers) {
		for (const input of fillIds(route, template, records)) {
			const reply = await caller.attempt[name](input);
			if (reply.status < 300) return { caller, input, reply };
			if (!closest || reply.status > closest.reply.status) closest = { caller, input, reply };
		}
	}
	return closest;
}
