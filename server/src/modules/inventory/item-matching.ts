import type { SupplyItem } from "@purser/contract";

import { inTurns, nameKey, repeats } from "../../platform/spreadsheets";
import type { ItemRow } from "./item-columns";

type Listed = Pick<SupplyItem, "id" | "code" | "name" | "barcode" | "archived">;

/** The item that a row means. With neither an item nor a problem, it is a new one. */
export interface Match {
	item?: Listed;
	problem?: string;
	/** An item of the same name that its code sets apart from this new one. */
	namesake?: Listed;
}

export const madeUpCodePrefix = "ITM";
const madeUpCode = new RegExp(`^${madeUpCodePrefix}-\\d+$`);

/** Whether `cell` is the digits of `stored` after a program treated them as a number: 007 as 7 or 7.0. */
export function isReformattedNumber(cell: string, stored: string | null): boolean {
	if (stored === null || !/^\d+$/.test(stored)) return false;
	const digits = cell.normalize("NFKC").replace(/[.,]0+$/, "");
	return digits === stored || digits === stored.replace(/^0+/, "");
}

const addTo = <Value>(groups: Map<string, Value[]>, key: string, value: Value) =>
	groups.get(key)?.push(value) ?? groups.set(key, [value]);

async function indexOf(items: readonly Listed[], rows: readonly ItemRow[]) {
	const byCode = new Map<string, Listed[]>();
	const byName = new Map<string, Listed[]>();
	const byBarcode = new Map<string | null, Listed>();
	for await (const batch of inTurns(items)) {
		for (const item of batch) {
			addTo(byCode, nameKey(item.code), item);
			if (item.archived) continue;
			addTo(byName, nameKey(item.name), item);
			byBarcode.set(item.barcode, item);
		}
	}
	const codesInFile = new Set<string>();
	const rowsByName = new Map<string, ItemRow[]>();
	for await (const batch of inTurns(rows)) {
		for (const row of batch) {
			if (row.code) codesInFile.add(nameKey(row.code));
			if (row.name) addTo(rowsByName, nameKey(row.name), row);
		}
	}
	return { byCode, byName, byBarcode, codesInFile, rowsByName };
}

/** Rows match on code, else on name. No item is meant by two rows, and no barcode by two items. */
export async function matchRows(items: readonly Listed[], rows: readonly ItemRow[]) {
	const { byCode, byName, byBarcode, codesInFile, rowsByName } = await indexOf(items, rows);

	function withCode(code: string, name: string): Match {
		const holders = byCode.get(nameKey(code)) ?? [];
		const item =
			holders.find(({ archived }) => !archived) ??
			holders.find((archived) => name === "" || nameKey(archived.name) === name);
		if (item) return { item };

		// An unknown code makes a new item, unless the only item of that name has no real code yet.
		const [namesake, another] = byName.get(name) ?? [];
		const isSame =
			namesake &&
			!another &&
			rowsByName.get(name)?.length === 1 &&
			!codesInFile.has(nameKey(namesake.code)) &&
			(madeUpCode.test(namesake.code) || isReformattedNumber(code, namesake.code));
		return isSame ? { item: namesake } : { namesake };
	}

	function withoutCode(row: ItemRow, name: string): Match {
		const twin = rowsByName.get(name)?.find((other) => other.row < row.row || other.code);
		if (twin) {
			return {
				problem: `Row ${twin.row} has the same name. Remove one, or give each its own code.`,
			};
		}
		const [item, another] = byName.get(name) ?? [];
		return another ? { problem: "Several items have this name. Add the item's code." } : { item };
	}

	const earlierWithCode = repeats();
	const earlierWithBarcode = repeats();
	function clashOf({ row, code, barcode }: ItemRow, item: Listed | undefined) {
		const identity = item?.id ?? code;
		const sameItem = identity && earlierWithCode(nameKey(identity), row);
		if (sameItem) return `Row ${sameItem} is the same item. Remove one, or change its code.`;
		if (!barcode || item?.archived) return undefined;
		const holder = byBarcode.get(barcode);
		if (holder && holder !== item) return `${holder.name} (${holder.code}) has this barcode.`;
		const sameBarcode = earlierWithBarcode(barcode, row);
		return sameBarcode ? `Row ${sameBarcode} has the same barcode.` : undefined;
	}

	const matches = new Map<ItemRow, Match>();
	for await (const batch of inTurns(rows)) {
		for (const row of batch) {
			const name = nameKey(row.name ?? "");
			const match = row.code ? withCode(row.code, name) : withoutCode(row, name);
			match.problem ??= clashOf(row, match.item);
			matches.set(row, match);
		}
	}
	const isCodeFree = (code: string) =>
		!byCode.has(nameKey(code)) && !codesInFile.has(nameKey(code));
	return { matches, isCodeFree };
}
