import type { StockMovement } from "@purser/contract";
import { t } from "i18next";

import { Chip, Inline, Row, RowFigure, Text } from "../../components";
import { formatMoment, formatMoney, formatNumber, joinParts } from "../../locales/format";
import { useMembership } from "../../store/session";

export const signed = (delta: number) =>
	`${delta > 0 ? "+" : delta < 0 ? "−" : "±"}${formatNumber(Math.abs(delta))}`;

export const titleOf = ({ kind, requestNumber }: StockMovement) =>
	joinParts(t(`supplies:movements.kind.${kind}`), requestNumber);

function detailOf(
	{ kind, delta, pickupDelta, unitCost, recipientName: name }: StockMovement,
	currency: string,
) {
	switch (kind) {
		case "approval":
			return t("supplies:movements.forPerson", { name });
		case "handover":
			return t("supplies:movements.handedTo", {
				name,
				qty: formatNumber(Math.abs(delta + pickupDelta)),
			});
		case "return":
			return t("supplies:movements.fromPerson", { name });
		case "delivery":
			return unitCost && t("supplies:movements.each", { amount: formatMoney(unitCost, currency) });
		default:
			return undefined;
	}
}

interface MovementRowProps {
	movement: StockMovement;
	/** Shows the change on the shelf, in place of the change in stock and its balance. */
	onShelf?: boolean;
	onPress?: () => void;
}

/** What happened and why, who did it and when, and the balance after. */
export function MovementRow({ movement, onShelf, onPress }: MovementRowProps) {
	const { delta, pickupDelta, stockAfter } = movement;
	const figure = onShelf
		? { value: signed(delta + pickupDelta), note: t("supplies:movements.onTheShelf") }
		: { value: signed(delta), note: t("supplies:left", { stock: formatNumber(stockAfter) }) };
	const why = joinParts(detailOf(movement, useMembership().org.currency), movement.note);
	return (
		<Row
			title={titleOf(movement)}
			subtitle={
				<>
					{!!why && (
						<Text variant="caption" color="text">
							{why}
						</Text>
					)}
					<Inline>
						<Text variant="caption">
							{joinParts(
								movement.actorName ?? t("supplies:movements.automatic"),
								formatMoment(movement.at),
							)}
						</Text>
						{movement.reversed && <Chip label={t("supplies:movements.reversed")} />}
					</Inline>
				</>
			}
			trailing={<RowFigure {...figure} />}
			onPress={onPress}
		/>
	);
}
