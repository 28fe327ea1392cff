import { onShelf, routes } from "@purser/contract";
import { sql } from "kysely";

import { handle, type OrgDb } from "../../platform";
import { exportSheet, importSheet } from "../../platform/spreadsheets";
import { categoryNames, itemColumns } from "./item-columns";
import { matchRows } from "./item-matching";
import { importedFields, type ItemChange, judgeExisting, judgeNew } from "./item-verdicts";
import { writeItems } from "./item-writes";

const selectItems = (db: OrgDb) =>
	db
		.selectFrom("supplyItems")
		.select(["id", "stock", "awaitingPickup", "archived", ...importedFields]);

const importHandler = handle(routes.importSupplyItems, (call) => {
	const { db, query } = call;
	let isCodeFree: (code: string) => boolean;
	return importSheet(call, {
		columns: itemColumns,
		identifiedBy: ["name", "code"],
		async plan(rows) {
			const catalog = await db
				.selectFrom("supplyItems")
				.select(["id", "code", "name", "barcode", "archived"])
				.execute();
			const matched = await matchRows(catalog, rows);
			isCodeFree = matched.isCodeFree;

			// Read again under a lock, so that a count is measured against what is on the shelf now.
			const ids = [...matched.matches.values()].flatMap(({ item }) => item?.id ?? []);
			const items = await selectItems(db)
				.where(sql<boolean>`id in (select unnest(${ids}::uuid[]))`)
				.$if(!query.dryRun, (select) => select.orderBy("id").forNoKeyUpdate())
				.execute();
			const byId = new Map(items.map((item) => [item.id, item]));

			return (row) => {
				const match = matched.matches.get(row) ?? {};
				if (match.problem) return { outcome: "error", detail: match.problem };
				const item = match.item && byId.get(match.item.id);
				return item ? judgeExisting(row, item, query) : judgeNew(row, match, query);
			};
		},
		apply: (changes: ItemChange[]) => writeItems(call, changes, isCodeFree),
	});
});

const exportHandler = handle(routes.exportSupplyItems, async (call) => {
	const items = await selectItems(call.db)
		.where("archived", "=", false)
		.orderBy("search")
		.execute();
	return exportSheet(call, "supply-items", items, [
		{ header: "Code", value: (item) => item.code },
		{ header: "Name", value: (item) => item.name },
		{ header: "Category", value: (item) => categoryNames[item.category] },
		{ header: "Unit", value: (item) => item.unit },
		{ header: "Quantity", value: onShelf },
		{ header: "Unit cost", value: (item) => item.unitCost, decimal: true },
		{ header: "Reorder level", value: (item) => item.reorderLevel },
		{ header: "Shelf", value: (item) => item.shelf },
		{ header: "Barcode", value: (item) => item.barcode },
		{ header: "Description", value: (item) => item.description },
	]);
});

export const itemSheetHandlers = [importHandler, exportHandler];
