import {
	Big,
	exceedsStock,
	recentUseDays,
	type RequestOf,
	sumMoney,
	type SupplyLine,
} from "@purser/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, Inline, Notice, Row, RowCard, RowFigure } from "../../components";
import { firstNameOf, formatMoney, formatNumber, joinParts } from "../../locales/format";
import { useMembership } from "../../store/session";
import { StepperLine } from "./request-lines.component";
import type { Quantities } from "./use-quantities";

export const mostToApprove = (line: SupplyLine) => Math.min(line.qty, line.stock);

const figuresOf = (line: SupplyLine) => ({
	name: line.name,
	qty: formatNumber(line.qty),
	stock: formatNumber(line.stock),
});

/** The approver's view of each line: stock now, value and recent use, and a stepper to approve fewer. */
export function LinesToApprove({
	request,
	quantities,
}: {
	request: RequestOf<"supply">;
	quantities: Quantities;
}) {
	const { t } = useTranslation("supplies");
	const { currency } = useMembership().org;
	const { lines } = request;
	const shortages = lines
		.filter(exceedsStock)
		.map((line) => t("request.shortage", figuresOf(line)));
	const valueOf = (line: SupplyLine) =>
		line.unitCost && new Big(line.unitCost).times(quantities.of(line)).toFixed();
	const values = lines.flatMap((line) => valueOf(line) ?? []);
	const unpriced = lines.filter((line) => !line.unitCost && quantities.of(line) > 0).length;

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
				{lines.map((line) => {
					const [figures, value] = [figuresOf(line), valueOf(line)];
					return (
						<View key={line.itemId} style={styles.line}>
							<StepperLine
								line={line}
								quantities={quantities}
								max={mostToApprove(line)}
								caption={`${t("request.requested", figures)}\n${joinParts(line.unit, t("inStock", figures))}`}
								warning={t(exceedsStock(line) ? "onlyInStock" : "request.tooMany", figures)}
							/>
							<Inline>
								<Chip
									label={
										value
											? t("request.value", { amount: formatMoney(value, currency) })
											: t("request.unpriced")
									}
								/>
								{line.recentQty !== null && (
									<Chip
										label={t(line.recentQty > 0 ? "request.hadRecently" : "request.hadNone", {
											name: firstNameOf(request.requesterName),
											qty: formatNumber(line.recentQty),
											days: recentUseDays,
										})}
									/>
								)}
							</Inline>
						</View>
					);
				})}
				{lines.length > 1 && values.length > 0 && (
					<Row
						title={t("request.total")}
						subtitle={unpriced > 0 && t("request.withoutPrice", { count: unpriced })}
						trailing={<RowFigure value={formatMoney(sumMoney(values, currency), currency)} />}
					/>
				)}
			</RowCard>
			{quantities.allZero && <Notice tone="waiting" text={t("request.nothingLeft")} />}
		</>
	);
}

const styles = StyleSheet.create({ line: { paddingBottom: 12 } });
