import { maxSupplyReportMonths, monthsAfter } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmSheet, MonthStepper, Row, Section, Sheet } from "../../components";
import { isSamePeriod, type Period, usualPeriods } from "./periods";

interface PeriodSheetProps {
	period: Period;
	thisMonth: string;
	onPick: (period: Period) => void;
	onClose: () => void;
}

const within = (month: string, first: string, last: string) =>
	month < first ? first : month > last ? last : month;

const longest = maxSupplyReportMonths - 1;

export function PeriodSheet({ period, thisMonth, onPick, onClose }: PeriodSheetProps) {
	const { t } = useTranslation("inventory");
	const [own, setOwn] = useState<Period>();

	if (own) {
		// Each end pulls the other along, so that the period is always one that can be shown.
		const setFrom = (from: string) =>
			setOwn({ from, to: within(own.to, from, monthsAfter(from, longest)) });
		const setTo = (to: string) =>
			setOwn({ to, from: within(own.from, monthsAfter(to, -longest), to) });
		return (
			<ConfirmSheet
				title={t("period.other")}
				confirm={{ label: t("period.show"), onPress: () => onPick(own) }}
				onClose={onClose}
			>
				<Section title={t("period.from")}>
					<MonthStepper value={own.from} onChange={setFrom} />
				</Section>
				<Section title={t("period.to")}>
					<MonthStepper value={own.to} onChange={setTo} />
				</Section>
			</ConfirmSheet>
		);
	}
	return (
		<Sheet title={t("period.title")} onClose={onClose}>
			<View>
				{usualPeriods(thisMonth).map(({ label, ...usual }) => (
					<Row
						key={label}
						title={label}
						checked={isSamePeriod(usual, period)}
						onPress={() => onPick(usual)}
					/>
				))}
				<Row title={t("period.other")} onPress={() => setOwn(period)} />
			</View>
		</Sheet>
	);
}
