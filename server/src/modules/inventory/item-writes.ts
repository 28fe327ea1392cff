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
		id uuid, icon text, stock int, name text, code text, unit text, category text, "unitCost" numeric,
		"reorderLevel" int, shelf text, barcode text, description text)
) sheet (id, icon, stock, ${sql.join(fields)})`;

const keptOrReplaced = fields.map(
	(field) => sql`${field} = coalesce(sheet.${field}, item.${field})`,
);

/** The items must already be locked. */
async function updateItems(context: OrgContext, changes: ItemChange[]) {
	const edits = changes
		.filter(({ values }) => Object.keys(values).length > 0)
		.map(({ id, values }) => ({ id, ...values }));
	if (edits.length > 0) {
		await sql`
			update supply_items item set ${sql.join(keptOrReplaced)}
			from ${asRows(edits)} where item.id = sheet.id
		`.execute(context.db);
	}
	await moveStock(
		context,
		{ kind: "count", note: "Counted in a spreadsheet" },
		changes.map(({ id, delta }) => ({ itemId: id, delta })),
	);
}

/**
 * Inserts each item with its stock and its opening movement in one statement. Inserting at 0 and
 * calling `moveStock` would write every row and its index entries twice.
 */
async function insertItems(
	{ db, actor, now }: OrgContext,
	changes: ItemChange[],
	isCodeFree: (code: string) => boolean,
) {
	const missingCodeCount = changes.filter(({ values }) => !values.code).length;
	const codes = await makeUpCodes(db, missingCodeCount, isCodeFree);
	const items = changes.map(({ id, values, delta }) => ({
		id,
		icon: iconFor(values.name),
		stock: delta,
		...values,
		code: values.code ?? codes.shift(),
	}));
	await sql`
		with inserted as (
			insert into supply_items (id, icon, stock, ${sql.join(fields)}) select * from ${asRows(items)}
			returning id, stock, unit_cost)
		insert into stock_movements (item_id, kind, delta, pickup_delta, stock_after, unit_cost, actor_id, at)
		select id, 'opening', stock, 0, stock, unit_cost, ${actor?.id ?? null}, ${now}
		from inserted where stock > 0
	`.execute(db);
}

export async function writeItems(
	context: OrgContext,
	changes: ItemChange[],
	isCodeFree: (code: string) => boolean,
): Promise<void> {
	const updates = changes.filter(({ isNew }) => !isNew);
	const insertions = changes.filter(({ isNew }) => isNew);
	await updateItems(context, updates);
	await insertItems(context, insertions, isCodeFree);
}
