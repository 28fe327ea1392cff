import { everyWeekday } from "@purser/contract";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
	Button,
	Card,
	FieldNote,
	type FieldProps,
	Inline,
	Section,
	TimeSheet,
	toggled,
	useField,
} from "../../components";
import { formatTimeOfDay } from "../../locales/format";
import { weekdayName } from "./commute-words";
import { Pill } from "./pill.component";

export function DeparturesField<Values extends FieldValues>(field: FieldProps<Values>) {
	const { t } = useTranslation("commute");
	const { value, onChange, error } = useField(field);
	const times = value as string[];
	const [adding, setAdding] = useState(false);
	return (
		<Section title={field.label}>
			<Card>
				{times.length > 0 && (
					<Inline>
						{times.map((time) => (
							<Pill
								key={time}
								text={formatTimeOfDay(time)}
								icon="close"
								aria-label={t("route.removeDeparture", { time: formatTimeOfDay(time) })}
								onPress={() => onChange(toggled(times, time))}
							/>
						))}
					</Inline>
				)}
				<Button
					look="outline"
					icon="plus"
					label={t("route.addDeparture")}
					onPress={() => setAdding(true)}
				/>
				<FieldNote error={error} hint={field.hint} />
			</Card>
			{adding && (
				<TimeSheet
					title={t("route.addDeparture")}
					value={times.at(-1) ?? "07:30"}
					onPick={(time) => onChange([...new Set([...times, time])].sort())}
					onClose={() => setAdding(false)}
				/>
			)}
		</Section>
	);
}

export function RunningDaysField<Values extends FieldValues>(field: FieldProps<Values>) {
	const { value, onChange, error } = useField(field);
	const days = value as number[];
	return (
		<Section title={field.label}>
			<Card>
				<View style={styles.week}>
					{everyWeekday.map((day) => (
						<Pill
							key={day}
							role="checkbox"
							compact
							aria-checked={days.includes(day)}
							filled={days.includes(day)}
							text={weekdayName(day)}
							onPress={() => onChange(toggled(days, day).sort())}
						/>
					))}
				</View>
				<FieldNote error={error} />
			</Card>
		</Section>
	);
}

const styles = StyleSheet.create({
	week: { flexDirection: "row", flexWrap: "wrap", columnGap: 3 },
});
