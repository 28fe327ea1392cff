import { maxSupplyLines, type SupplyItem } from "@purser/contract";

import { defineDraft } from "./drafts.slice";
import type { AppState } from "./store";

export interface CartLine {
	/** As last seen, so that the cart can be read offline. */
	item: SupplyItem;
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
export const setQtyInCart = (item: SupplyItem, qty: number) =>
	cart.change(({ lines, reason }) => {
		const isNew = !lines.some((line) => line.item.id === item.id);
		const changed = isNew
			? [...lines, { item, qty }]
			: lines.map((line) => (line.item.id === item.id ? { item, qty } : line));
		return { reason, lines: changed.filter((line) => line.qty > 0) };
	});
