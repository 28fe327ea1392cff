import type { SupplyItem } from "./item";

type Figures = Pick<SupplyItem, "stock" | "awaitingPickup">;

/** What someone counting would find: goods that await pickup are still on the shelf. */
export const onShelf = ({ stock, awaitingPickup }: Figures): number => stock + awaitingPickup;

/** The stock that a count of the shelf leaves. Below zero, the count can't be recorded. */
export const stockAfterCount = ({ awaitingPickup }: Figures, counted: number): number =>
	counted - awaitingPickup;

export const isLow = ({
	stock,
	reorderLevel,
}: Pick<SupplyItem, "stock" | "reorderLevel">): boolean =>
	reorderLevel !== null && stock <= reorderLevel;

/** Scanners report one product number as 12, 13 or 14 digits, padded with zeros. */
export function barcodeSpellings(scanned: string): string[] {
	if (!/^\d{12,14}$/.test(scanned)) return [scanned];
	return [12, 13, 14].map((length) => scanned.replace(/^0+/, "").padStart(length, "0"));
}
