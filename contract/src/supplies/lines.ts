export interface ItemQuantity {
	itemId: string;
	qty: number;
}

/** One line per item, in order of first mention, so that stock is checked against the total. */
export function mergeLines(lines: readonly ItemQuantity[]): ItemQuantity[] {
	const totals = new Map<string, number>();
	for (const { itemId, qty } of lines) totals.set(itemId, (totals.get(itemId) ?? 0) + qty);
	return [...totals].map(([itemId, qty]) => ({ itemId, qty }));
}

export const exceedsStock = (line: { qty: number; stock: number }): boolean =>
	line.qty > line.stock;
