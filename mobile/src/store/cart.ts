import { maxSupplyLines, type SupplyItem } from "@purser/contract";

import { defineDraft } from "./drafts.slice";
import type { AppState } from "./store";

/** What a line of a request shows of its item. */
export type LineItem = Pick<
	SupplyItem,
	"id" | "name" | "unit" | "icon" | "photoId" | "stock" | "reorderLevel" | "archived"
>;

export interface CartLine {
	/** As last seen, so that the cart can be read offline. */
	item: LineItem;
	qty: number;
}

export const cart = defineDraft<{ lines: CartLine[]; reason: string }>("cart", {
	lines: [],
	reason: "",
});

export const selectQtyInCart = (state: AppState, itemId: string): number =>
	cart.select(state).lines.find((line) => line.item.id === itemId)?.qty ?? 0;

export const selectCartIsFull = (state: AppState): boolean =>
	cart.select(state).lines.length >= maxSupplyLines;

/** A quantity of 0 takes the item out. */
export function withQty(lines: readonly CartLine[], item: LineItem, qty: number): CartLine[] {
	const changed = lines.some((line) => line.item.id === item.id)
		? lines.map((line) => (line.item.id === item.id ? { item, qty } : line))
		: [...lines, { item, qty }];
	return changed.filter((line) => line.qty > 0);
}

export const setQtyInCart = (item: LineItem, qty: number) =>
	cart.change(({ lines, reason }) => ({ reason, lines: withQty(lines, item, qty) }));
