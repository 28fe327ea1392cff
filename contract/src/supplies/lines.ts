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

const shelfOrder = new Intl.Collator("en", { numeric: true });

/** The order of one walk along the shelves: A2 before A10, and lines without a shelf last. */
export const inShelfOrder = <Line extends { shelf: string | null }>(
	lines: readonly Line[],
): Line[] =>
	[...lines].sort(({ shelf: one }, { shelf: other }) =>
		one && other ? shelfOrder.compare(one, other) : Number(!one) - Number(!other),
	);

export const exceedsStock = (line: { qty: number; stock: number }): boolean =>
	line.qty > line.stock;

export const returnableQty = (line: { handedQty: number | null; returnedQty: number }): number =>
	(line.handedQty ?? 0) - line.returnedQty;

export const setAsideQty = (line: { approvedQty: number | null }): number => line.approvedQty ?? 0;
