import { exceedsStock, type SupplyLine } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Notice, Row, RowCard, RowFigure, Stepper, Text } from "../../components";
import { formatNumber, joinParts } from "../../locales/format";
import { supplyGlyphs } from "./supply-icons";

export function RequestLines({ lines }: { lines: readonly SupplyLine[] }) {
	const { t } = useTranslation("supplies");
	return (
		<RowCard>
			{lines.map(({ itemId, icon, name, code, unit, qty, approvedQty }) => (
				<Row
					key={itemId}
					icon={supplyGlyphs[icon]}
					title={name}
					subtitle={
						approvedQty !== null && approvedQty < qty ? (
							<Text variant="label" color="waiting">
								{t("request.approvedOf", {
									approved: formatNumber(approvedQty),
									qty: formatNumber(qty),
								})}
							</Text>
						) : (
							code
						)
					}
					trailing={<RowFigure value={formatNumber(approvedQty ?? qty)} note={unit} />}
				/>
			))}
		</RowCard>
	);
}

interface LinesToApproveProps {
	lines: readonly SupplyLine[];
	qtyOf: (line: SupplyLine) => number;
	onChange: (line: SupplyLine, qty: number) => void;
}

/** The approver's view of the lines: stock now, and a stepper to approve fewer. */
export function LinesToApprove({ lines, qtyOf, onChange }: LinesToApproveProps) {
	const { t } = useTranslation("supplies");
	const figures = (line: SupplyLine) => ({
		name: line.name,
		qty: formatNumber(line.qty),
		stock: formatNumber(line.stock),
	});
	const shortages = lines.filter(exceedsStock).map((line) => t("request.shortage", figures(line)));
	return (
		<>
			{shortages.length > 0 && (
				<Notice
					tone="refused"
					title={t("request.dropped")}
					text={[...shortages, t("request.droppedAdvice")].join(" ")}
				/>
			)}
			<RowCard>
				{lines.map((line) => (
					<Row
						key={line.itemId}
						icon={supplyGlyphs[line.icon]}
						title={line.name}
						subtitle={
							qtyOf(line) > line.qty ? (
								<Text variant="label" color="refused">
									{t("request.tooMany", figures(line))}
								</Text>
							) : (
								joinParts(t("request.requested", figures(line)), t("inStock", figures(line)))
							)
						}
						control={
							<Stepper
								name={line.name}
								value={qtyOf(line)}
								max={Math.min(line.qty, line.stock)}
								onChange={(qty) => onChange(line, qty)}
							/>
						}
					/>
				))}
			</RowCard>
		</>
	);
}
