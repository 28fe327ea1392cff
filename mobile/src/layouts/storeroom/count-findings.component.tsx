import {
	onShelf,
	routes,
	stockAfterCount,
	type StockMovement,
	type SupplyItem,
} from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Notice, RowCard, Section } from "../../components";
import { formatNumber } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";
import { useList } from "../../store/queries";
import { MovementRow } from "./movement-row.component";
import { PickupRow } from "./pickup-row.component";

/** The newest movements that changed the shelf, back to when it last held `expected`. */
function findShelfChanges(movements: StockMovement[], item: SupplyItem, expected: number) {
	const changes = [];
	let shelfQty = onShelf(item);
	for (const movement of movements) {
		if (shelfQty === expected) break;
		const shelfDelta = movement.delta + movement.pickupDelta;
		if (shelfDelta !== 0) changes.push(movement);
		shelfQty -= shelfDelta;
	}
	return changes;
}

function BelowAwaitingPickup({ item }: { item: SupplyItem }) {
	const { t } = useTranslation("supplies");
	const { data } = useList(routes.listSupplyPickups, { query: { itemId: item.id } });
	return (
		<>
			<Notice tone="waiting" text={t("count.below", { qty: formatNumber(item.awaitingPickup) })} />
			<RowCard>
				{data?.map((pickup) => (
					<PickupRow
						key={pickup.id}
						pickup={{ ...pickup, lines: pickup.lines.filter(({ itemId }) => itemId === item.id) }}
					/>
				))}
			</RowCard>
		</>
	);
}

/** What recording the count would do, or the requests that stand in its way. */
export function CountOutcome({ item, counted }: { item: SupplyItem; counted: number }) {
	const { t } = useTranslation("supplies");
	const stock = stockAfterCount(item, counted);
	if (stock < 0) return <BelowAwaitingPickup item={item} />;
	if (stock === item.stock) return <Notice tone="done" text={t("count.matches")} />;
	const figures = {
		stock: formatNumber(stock),
		difference: formatNumber(Math.abs(stock - item.stock)),
	};
	return (
		<Notice tone="info" text={t(stock < item.stock ? "count.fewer" : "count.more", figures)} />
	);
}

export function ShelfMoved({ item, expected }: { item: SupplyItem; expected: number }) {
	const { t } = useTranslation("supplies");
	const open = useOpen();
	const { data = [] } = useList(routes.listStockMovements, { params: { id: item.id } });
	const changes = findShelfChanges(data, item, expected);
	return (
		<>
			<Notice
				tone="refused"
				title={t("count.movedTitle")}
				text={t("count.movedText", {
					from: formatNumber(expected),
					to: formatNumber(onShelf(item)),
				})}
			/>
			<Section title={t("count.latest")}>
				<RowCard>
					{changes.map((movement) => {
						const id = movement.requestId;
						return (
							<MovementRow
								key={movement.id}
								movement={movement}
								onShelf
								onPress={id ? () => open(["Request", { id }]) : undefined}
							/>
						);
					})}
				</RowCard>
			</Section>
		</>
	);
}
