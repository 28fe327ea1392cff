import type { SupplyLine } from "@purser/contract";
import { useState } from "react";

/** The quantities being chosen for a step on a request. */
export function useQuantities(lines: readonly SupplyLine[], startOf: (line: SupplyLine) => number) {
	const [chosen, setChosen] = useState<Record<string, number>>({});
	const of = (line: SupplyLine) => chosen[line.itemId] ?? startOf(line);
	return {
		of,
		set: (line: SupplyLine, qty: number) =>
			setChosen((others) => ({ ...others, [line.itemId]: qty })),
		changed: lines.some((line) => of(line) !== startOf(line)),
		allZero: lines.every((line) => of(line) === 0),
		asBody: { lines: lines.map((line) => ({ itemId: line.itemId, qty: of(line) })) },
	};
}

export type Quantities = ReturnType<typeof useQuantities>;
