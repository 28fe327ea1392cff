import type { RequestOf, SupplyLine } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Row, RowCard, RowFigure, Stepper, Text } from "../../components";
import { formatNumber, joinParts } from "../../locales/format";
import { ItemPicture } from "./item-picture.component";
import type { Quantities } from "./use-quantities";

/** The lines as they stand, each with whatever became less than was asked for. */
export function RequestLines({ request }: { request: RequestOf<"supply"> }) {
	const { t } = useTranslation("supplies");
	return (
		<RowCard>
			{request.lines.map((line) => {
				const approvedQty = line.approvedQty ?? line.qty;
				const handedQty = (request.status === "completed" ? line.handedQty : null) ?? approvedQty;
				const figures = {
					qty: formatNumber(line.qty),
					approved: formatNumber(approvedQty),
					handed: formatNumber(handedQty),
				};
				const changes = joinParts(
					approvedQty < line.qty && t("request.approvedOf", figures),
					handedQty < approvedQty && t("request.handedOf", figures),
					line.returnedQty > 0 && t("request.returnedQty", { qty: formatNumber(line.returnedQty) }),
				);
				return (
					<Row
						key={line.itemId}
						leading={<ItemPicture item={line} />}
						title={line.name}
						subtitle={
							changes ? (
								<Text variant="label" color="waiting">
									{changes}
								</Text>
							) : (
								line.code
							)
						}
						trailing={<RowFigure value={figures.handed} note={line.unit} />}
					/>
				);
			})}
		</RowCard>
	);
}

interface StepperLineProps {
	line: SupplyLine;
	quantities: Quantities;
	max: number;
	caption: string;
	/** In place of the caption while the quantity is above `max`. */
	warning?: string;
}

export function StepperLine({
	line,
	quantities,
	max,
	caption,
	warning = caption,
}: StepperLineProps) {
	const qty = quantities.of(line);
	return (
		<Row
			leading={<ItemPicture item={line} />}
			title={line.name}
			subtitle={
				qty > max ? (
					<Text variant="label" color="refused">
						{warning}
					</Text>
				) : (
					caption
				)
			}
			control={
				<Stepper
					name={line.name}
					value={qty}
					max={max}
					onChange={(next) => quantities.set(line, next)}
				/>
			}
		/>
	);
}
