import { routes, type StockMovement } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Button, Row, RowCard, RowFigure, Section } from "../../components";
import { formatMoment, formatNumber, joinParts } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";
import { useList } from "../../store/queries";

const signed = (delta: number) =>
	`${delta > 0 ? "+" : delta < 0 ? "−" : "±"}${formatNumber(Math.abs(delta))}`;

function MovementRow({ movement }: { movement: StockMovement }) {
	const { t } = useTranslation("supplies");
	const open = useOpen();
	const { requestId } = movement;
	return (
		<Row
			title={joinParts(t(`movements.kind.${movement.kind}`), movement.requestNumber)}
			subtitle={joinParts(movement.actorName, formatMoment(movement.at))}
			trailing={
				<RowFigure
					value={signed(movement.delta)}
					note={t("movements.left", { stock: formatNumber(movement.stockAfter) })}
				/>
			}
			onPress={requestId ? () => open(["Request", { id: requestId }]) : undefined}
		/>
	);
}

export function Movements({ itemId }: { itemId: string }) {
	const { t } = useTranslation("supplies");
	const { data, loadMore } = useList(routes.listStockMovements, {
		params: { id: itemId },
		query: { limit: 20 },
	});
	if (!data) return null;
	return (
		<Section title={t("movements.title")}>
			<RowCard>
				{data.map((movement) => (
					<MovementRow key={movement.id} movement={movement} />
				))}
				{data.length === 0 && (
					<Row icon="history" title={t("movements.none")} subtitle={t("movements.noneHint")} />
				)}
			</RowCard>
			{loadMore && (
				<Button look="ghost" label={t("movements.earlier")} needsServer onPress={loadMore} />
			)}
		</Section>
	);
}
