import { daysAfter, monthOf, monthsAfter, weekdayOf } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatLongDay, formatMonth, formatWeekday, localDay } from "../../locales/format";
import { IconButton } from "../basics/button.component";
import { Text } from "../basics/text.component";
import { ChoiceGrid } from "./choice-grid.component";

interface MonthStepperProps {
	/** As in 2027-01. */
	value: string;
	onChange: (month: string) => void;
}

export function MonthStepper({ value, onChange }: MonthStepperProps) {
	const { t } = useTranslation();
	return (
		<View style={styles.line}>
			<IconButton
				icon="chevron-left"
				label={t("previousMonth")}
				onPress={() => onChange(monthsAfter(value, -1))}
			/>
			<Text variant="strong" centred aria-live="polite" style={styles.fill}>
				{formatMonth(value)}
			</Text>
			<IconButton
				icon="chevron-right"
				label={t("nextMonth")}
				onPress={() => onChange(monthsAfter(value, 1))}
			/>
		</View>
	);
}

export interface DayBounds {
	min?: string;
	max?: string;
}

export function Calendar({
	value,
	onPick,
	min,
	max,
}: DayBounds & { value: string | undefined; onPick: (day: string) => void }) {
	const { t } = useTranslation();
	const [month, setMonth] = useState(() => monthOf(value ?? min ?? localDay(Date.now())));
	const monday = daysAfter(`${month}-01`, 1 - weekdayOf(`${month}-01`));
	// Always six weeks, so that the sheet keeps its height from month to month.
	const days = Array.from({ length: 42 }, (_, index) => daysAfter(monday, index));

	return (
		<View>
			<MonthStepper value={month} onChange={setMonth} />
			<View aria-hidden style={styles.line}>
				{days.slice(0, 7).map((day) => (
					<Text key={day} variant="caption" centred maxFontSizeMultiplier={1.2} style={styles.fill}>
						{formatWeekday(day)}
					</Text>
				))}
			</View>
			<ChoiceGrid
				label={t("date")}
				columns={7}
				value={value}
				onPick={onPick}
				choices={days.map(
					(day) =>
						monthOf(day) === month && {
							value: day,
							text: String(Number(day.slice(8))),
							label: formatLongDay(day),
							disabled: day < (min ?? day) || day > (max ?? day),
						},
				)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "center" },
	fill: { flex: 1 },
});
