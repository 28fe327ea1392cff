import { randomUUID } from "node:crypto";

import { onShelf, type QueryOf, type routes, type SupplyItem } from "@purser/contract";

import { nameKey, tidyText, type Verdict } from "../../platform/spreadsheets";
import { countMove, countProblem } from "../supplies";
import { categoryNames, itemColumns, type ItemRow } from "./item-columns";
import { isReformattedNumber, type Match } from "./item-matching";

export const importedFields = [
	"name",
	"code",
	"unit",
	"category",
	"unitCost",
	"reorderLevel",
	"shelf",
	"barcode",
	"description",
] as const;
type Field = (typeof importedFields)[number];

type StoredItem = Pick<SupplyItem, Field | "id" | "stock" | "awaitingPickup" | "archived">;
type Options = QueryOf<typeof routes.importSupplyItems>;

export interface ItemChange {
	id: string;
	isNew: boolean;
	/** Those that are missing stay as they are. */
	values: Partial<Pick<ItemRow, Field>>;
	/** The change in stock. */
	delta: number;
}

const listed = (...parts: (string | false | null | undefined)[]) =>
	parts.filter(Boolean).join(" · ");

export function judgeNew(row: ItemRow, { namesake }: Match, options: Options): Verdict<ItemChange> {
	const { quantity = 0, unit = options.defaultUnit, category = options.defaultCategory } = row;
	if (!row.name) {
		const unknown = row.code ? `No item has the code ${row.code}. ` : "";
		return { outcome: "error", detail: `${unknown}A new item needs a name.` };
	}
	return {
		outcome: "created",
		detail: listed(
			`${quantity} × ${unit}`,
			categoryNames[category],
			row.unitCost && `${row.unitCost} each`,
			namesake && `Same name as ${namesake.code}`,
		),
		change: { id: randomUUID(), isNew: true, values: { ...row, unit, category }, delta: quantity },
	};
}

function differs(field: Field, row: ItemRow, item: StoredItem): boolean {
	const [cell, stored] = [row[field], item[field]];
	if (cell === undefined || cell === null || cell === stored) return false;
	if (typeof cell !== "string" || typeof stored !== "string") return true;
	if (field === "unitCost") return Number(cell) !== Number(stored);
	if ((field === "code" || field === "barcode") && isReformattedNumber(cell, stored)) return false;
	// What a row was matched on may be spelled in any case without changing it.
	if (field === (row.code ? "code" : "name")) return nameKey(cell) !== nameKey(stored);
	return tidyText(cell, field === "description") !== tidyText(stored, field === "description");
}

function changeIn(field: Field, row: ItemRow, item: StoredItem): string {
	const [label] = itemColumns[field].headers;
	if (field === "description") return "New description";
	if (field === "category" && row.category) {
		return `${label} ${categoryNames[item.category]} to ${categoryNames[row.category]}`;
	}
	return item[field] === null
		? `${label} ${row[field]}`
		: `${label} ${item[field]} to ${row[field]}`;
}

export function judgeExisting(
	row: ItemRow,
	item: StoredItem,
	options: Options,
): Verdict<ItemChange> {
	if (item.archived) {
		return {
			outcome: "unchanged",
			detail: "Archived, so left out. Clear its code to add it again.",
		};
	}
	const { quantity = onShelf(item) } = row;
	const counted = options.stockCount ? quantity : onShelf(item);
	const problem = countProblem(item, counted);
	if (problem) return { outcome: "error", detail: problem };

	const { delta } = countMove(item, counted);
	const changed = importedFields.filter((field) => differs(field, row, item));
	const detail = listed(
		...changed.map((field) => changeIn(field, row, item)),
		delta !== 0 && `On the shelf ${onShelf(item)} to ${counted}`,
		quantity !== counted && `Quantity stays ${counted}, as this isn't a stock count`,
	);
	if (changed.length === 0 && delta === 0) return { outcome: "unchanged", detail };
	const values = Object.fromEntries(changed.map((field) => [field, row[field]]));
	return { outcome: "updated", detail, change: { id: item.id, isNew: false, values, delta } };
}
