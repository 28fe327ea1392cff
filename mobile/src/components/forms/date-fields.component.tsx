import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PixelRatio, StyleSheet, View } from "react-native";

import {
	formatDay,
	formatTimeOfDay,
	formatWeekday,
	localDay,
	localTime,
} from "../../locales/format";
import { Sheet } from "../sheets/sheet.component";
import { TimeSheet } from "../sheets/time-sheet.component";
import { Calendar, type DayBounds, MonthStepper } from "./calendar.component";
import { FieldFrame, FieldNote } from "./field-frame.component";
import { Picker } from "./picker-field.component";
import { type FieldProps, useField } from "./use-route-form";

interface PickedProps {
	label: string;
	value: string | undefined;
	onChange: (value: string) => void;
	error?: string;
	hint?: string;
}

function usePicked<Values extends FieldValues>(field: FieldProps<Values>): PickedProps {
	const { value, onChange, error } = useField(field);
	return {
		label: field.label,
		hint: field.hint,
		value: (value as string) || undefined,
		onChange,
		error,
	};
}

function DayPicker({ value, onChange, min, max, ...frame }: PickedProps & DayBounds) {
	return (
		<Picker {...frame} shown={value && `${formatWeekday(value)} ${formatDay(value)}`}>
			{(close) => (
				<Sheet title={frame.label} onClose={close}>
					<Calendar
						value={value}
						min={min}
						max={max}
						onPick={(day) => {
							close();
							onChange(day);
						}}
					/>
				</Sheet>
			)}
		</Picker>
	);
}

function TimePicker({ value, onChange, ...frame }: PickedProps) {
	return (
		<Picker {...frame} shown={value && formatTimeOfDay(value)}>
			{(close) => <TimeSheet title={frame.label} value={value} onPick={onChange} onClose={close} />}
		</Picker>
	);
}

/** A day, as in 2027-01-07. */
export function DayField<Values extends FieldValues>({
	min,
	max,
	...field
}: FieldProps<Values> & DayBounds) {
	return <DayPicker {...usePicked(field)} min={min} max={max} />;
}

/** A time of day, as in 07:30. */
export function TimeField<Values extends FieldValues>(field: FieldProps<Values>) {
	return <TimePicker {...usePicked(field)} />;
}

/** A month, as in 2027-01. The form must start with one. */
export function MonthField<Values extends FieldValues>(field: FieldProps<Values>) {
	const { value = "", onChange, ...frame } = usePicked(field);
	return (
		<FieldFrame {...frame}>
			<MonthStepper value={value} onChange={onChange} />
		</FieldFrame>
	);
}

/** An instant, picked as a day and a time on the phone's own clock. */
export function MomentField<Values extends FieldValues>({
	min,
	max,
	...field
}: FieldProps<Values> & DayBounds) {
	const { t } = useTranslation();
	const { label, value, onChange, error, hint } = usePicked(field);
	const fontScale = PixelRatio.getFontScale();
	const [day, time] = value ? [localDay(value), localTime(value)] : [];
	const pick = (newDay = min ?? localDay(Date.now()), newTime = "09:00") =>
		onChange(new Date(`${newDay}T${newTime}`).toISOString());

	return (
		<View role="group" aria-label={label}>
			<View style={styles.pair}>
				<View style={[styles.day, { flexBasis: 150 * fontScale }]}>
					<DayPicker
						label={label}
						value={day}
						min={min}
						max={max}
						onChange={(picked) => pick(picked, time)}
					/>
				</View>
				<View style={[styles.time, { flexBasis: 124 * fontScale }]}>
					<TimePicker label={t("time")} value={time} onChange={(picked) => pick(day, picked)} />
				</View>
			</View>
			<FieldNote error={error} hint={hint} />
		</View>
	);
}

const styles = StyleSheet.create({
	pair: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	day: { flexGrow: 3, flexShrink: 1 },
	time: { flexGrow: 1, flexShrink: 1 },
});
