import { daysAfter } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { color, contentColumn, radius } from "../../app/app-theme";
import { IconButton, Sheet, Text, Touchable } from "../../components";
import { Calendar } from "../../components/forms/calendar.component";
import { formatLongDay, formatNumber, formatWeekday } from "../../locales/format";
import { useOrgToday } from "../../store/use-org-today";

const narrowestForAWeek = 380;

/** The day whose departures are shown. It moves on by itself at the organisation's midnight. */
export function useTravelDay(initial = "") {
	const today = useOrgToday();
	const [picked, onPick] = useState(initial);
	return { today, date: picked > today ? picked : today, onPick };
}

/** The next days at one tap, and a calendar for any later one. */
export function DayStrip({ today, date, onPick }: ReturnType<typeof useTravelDay>) {
	const { t } = useTranslation(["commute", "common"]);
	const styles = useStyleSheet(themedStyles);
	const [picking, setPicking] = useState(false);
	const length = useWindowDimensions().width < narrowestForAWeek ? 5 : 7;
	const first = date < daysAfter(today, length) ? today : daysAfter(date, -2);

	return (
		<View style={styles.bar}>
			<View style={styles.column}>
				<View role="radiogroup" aria-label={t("timetable.day")} style={styles.days}>
					{Array.from({ length }, (_, index) => daysAfter(first, index)).map((day) => {
						const ink = day === date ? "onPrimary" : undefined;
						return (
							<Touchable
								key={day}
								role="radio"
								aria-label={formatLongDay(day)}
								aria-checked={day === date}
								style={[styles.day, day === date && styles.chosen]}
								onPress={() => onPick(day)}
							>
								<Text variant="caption" color={ink} maxFontSizeMultiplier={1.1}>
									{day === today ? t("common:today") : formatWeekday(day)}
								</Text>
								<Text variant="heading" color={ink} maxFontSizeMultiplier={1.4}>
									{formatNumber(Number(day.slice(8)))}
								</Text>
							</Touchable>
						);
					})}
				</View>
				<IconButton
					icon="calendar-month-outline"
					color="primary"
					label={t("timetable.pickDay")}
					onPress={() => setPicking(true)}
				/>
			</View>
			{picking && (
				<Sheet title={t("timetable.pickDay")} onClose={() => setPicking(false)}>
					<Calendar
						value={date}
						min={today}
						onPick={(day) => {
							setPicking(false);
							onPick(day);
						}}
					/>
				</Sheet>
			)}
		</View>
	);
}

const themedStyles = StyleService.create({
	bar: { borderBottomWidth: 1, borderColor: color.line, backgroundColor: color.card },
	column: {
		...contentColumn,
		flexDirection: "row",
		alignItems: "center",
		padding: 8,
		paddingStart: 16,
		paddingEnd: 6,
	},
	days: { flex: 1, flexDirection: "row" },
	day: { flex: 1, alignItems: "center", paddingVertical: 5, borderRadius: radius.card },
	chosen: { backgroundColor: color.primary },
});
