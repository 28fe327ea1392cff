import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatHour, formatTimeOfDay } from "../../locales/format";
import { Inline, Section } from "../basics/card.component";
import { Text } from "../basics/text.component";
import { ChoiceGrid } from "../forms/choice-grid.component";
import { StepButton } from "../forms/stepper.component";
import { ConfirmSheet } from "./confirm-sheet.component";

interface TimeSheetProps {
	title: string;
	/** As in 07:30. */
	value?: string;
	onPick: (time: string) => void;
	onClose: () => void;
}

const twoDigits = (value: number) => String(value).padStart(2, "0");
const hours = Array.from({ length: 24 }, (_, hour) => twoDigits(hour));
const minutes = Array.from({ length: 12 }, (_, step) => twoDigits(step * 5));

const minutesAfter = (time: string, count: number) =>
	new Date(Date.parse(`2000-01-01T${time}Z`) + count * 60_000).toISOString().slice(11, 16);

export function TimeSheet({ title, value = "09:00", onPick, onClose }: TimeSheetProps) {
	const { t } = useTranslation();
	const [time, setTime] = useState(value);
	const [hour, minute] = time.split(":");
	const confirm = () => {
		onClose();
		onPick(time);
	};

	return (
		<ConfirmSheet title={title} confirm={{ label: t("done"), onPress: confirm }} onClose={onClose}>
			<Inline centred>
				<StepButton
					sign="minus"
					label={t("minuteEarlier")}
					onPress={() => setTime(minutesAfter(time, -1))}
				/>
				<Text variant="title" aria-live="polite">
					{formatTimeOfDay(time)}
				</Text>
				<StepButton
					sign="plus"
					label={t("minuteLater")}
					onPress={() => setTime(minutesAfter(time, 1))}
				/>
			</Inline>
			<Section title={t("hour")}>
				<ChoiceGrid
					label={t("hour")}
					columns={6}
					choices={hours.map((each) => ({ value: each, text: formatHour(each) }))}
					value={hour}
					onPick={(picked) => setTime(`${picked}:${minute}`)}
				/>
			</Section>
			<Section title={t("minute")}>
				<ChoiceGrid
					label={t("minute")}
					columns={6}
					choices={minutes.map((each) => ({ value: each, text: `:${each}` }))}
					value={minute}
					onPick={(picked) => setTime(`${hour}:${picked}`)}
				/>
			</Section>
		</ConfirmSheet>
	);
}
