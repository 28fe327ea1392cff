import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { color } from "../../app/app-theme";
import { IconButton, Text } from "../../components";
import { formatDay } from "../../locales/format";

interface WeekStepperProps {
	from: string;
	to: string;
	onStep: (weeks: number) => void;
}

export function WeekStepper({ from, to, onStep }: WeekStepperProps) {
	const { t } = useTranslation("canteen");
	const styles = useStyleSheet(themedStyles);
	return (
		<View style={styles.bar}>
			<IconButton
				icon="chevron-left"
				color="primary"
				label={t("previousWeek")}
				onPress={() => onStep(-1)}
			/>
			<Text variant="strong" color="primary" centred aria-live="polite" style={styles.range}>
				{t("week", { from: formatDay(from), to: formatDay(to) })}
			</Text>
			<IconButton
				icon="chevron-right"
				color="primary"
				label={t("nextWeek")}
				onPress={() => onStep(1)}
			/>
		</View>
	);
}

const themedStyles = StyleService.create({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		borderBottomWidth: 1,
		borderColor: color.line,
		backgroundColor: color.card,
	},
	range: { minWidth: 170 },
});
