import { type SupplyIcon, supplyIcons } from "@purser/contract";
import { sql } from "kysely";

import type { OrgContext, OrgDb } from "../../platform";
import { moveStock } from "../supplies";
import { madeUpCodePrefix } from "./item-matching";
import { importedFields, type ItemChange } from "./item-verdicts";

const singular = (word: string) => word.replace(/ies$/, "y").replace(/s$/, "");
const iconsByWord = new Map(supplyIcons.map((icon) => [singular(icon), icon]));

/** The last word that names an icon, as “Paper clips” are clips. “Box” mostly tells the packaging. */
function iconFor(name = ""): SupplyIcon {
	const named = name
		.toLowerCase()
		.split(/\W+/)
		.map((word) => iconsByWord.get(singular(word)));
	return named.findLast((icon) => icon && icon !== "box") ?? "box";
}

async function makeUpCodes(db: OrgDb, count: number, isFree: (code: string) => boolean) {
	const codes: string[] = [];
	while (codes.length < count) {
		const { rows } = await sql<{ code: string }>`
			select next_number(${madeUpCodePrefix}) as code from generate_series(1, ${count - codes.length}::int)
		`.execute(db);
		codes.push(...rows.map(({ code }) => code).filter(isFree));
	}
	return codes;
}

const fields = importedFields.map((field) => sql.ref(field));

const asRows = (records: object[]) => sql`(
	select * from json_to_recordset(${JSON.stringify(records)}) as record (
		id uuid, icon text, name text, code text, unit text, category text, "unitCost" numeric,
		"reorderLevel" int, shelf text, barcode text, description text)
) sheet (id, icon, ${sql.join(fields)})`;

const keptOrReplaced = fields.map(
	(field) => sql`${field} = coalesce(sheet.${field}, item.${field})`,
);

const movesOf = (changes: ItemChange[]) => changes.map(({ id, delta }) => ({ itemId: id, delta }));

/** The items to change must already be locked. */
export async function writeItems(
	context: OrgContext,
	changes: ItemChange[],
	isCodeFree: (code: string) => boolean,
): Promise<void> {
	const { db } = context;
	const existing = changes.filter(({ isNew }) => !isNew);
	const edits = existing
		.filter(({ values }) => Object.keys(values).length > 0)
		.map(({ id, values }) => ({ id, ...values }));
	if (edits.length > 0) {
		await sql`
			update supply_items item set ${sql.join(keptOrReplaced)}
			from ${asRows(edits)} where item.id = sheet.id
		`.execute(db);
	}
	await moveStock(context, { kind: "count", note: "Counted in a spreadsheet" }, movesOf(existing));

	const added = changes.filter(({ isNew }) => isNew);
	const codes = await makeUpCodes(
		db,
		added.filter(({ values }) => !values.code).length,
		isCodeFree,
	);
	const items = added.map(({ id, values }) => ({
		...values,
		id,
		code: values.code ?? codes.shift(),
		icon: iconFor(values.name),
	}));
	await sql`insert into supply_items (id, icon, ${sql.join(fields)}) select * from ${asRows(items)}`.execute(
		db,
	);
	await moveStock(context, { kind: "opening" }, movesOf(added));
}
