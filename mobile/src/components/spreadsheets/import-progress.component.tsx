import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { color, radius, useColors } from "../../app/app-theme";
import { Text } from "../basics/text.component";
import { useImportProgress } from "./use-import-progress";

interface ProgressProps {
	title: string;
	text: string;
	/** From 0 to 1. */
	done: number;
}

export function Progress({ title, text, done }: ProgressProps) {
	const styles = useStyleSheet(themedStyles);
	const percent = Math.round(done * 100);
	return (
		<View style={styles.centre}>
			<ActivityIndicator size="large" color={useColors().primary} aria-hidden />
			<Text variant="heading" centred>
				{title}
			</Text>
			<View
				accessible
				role="progressbar"
				aria-label={title}
				aria-valuemin={0}
				aria-valuemax={100}
				aria-valuenow={percent}
				style={styles.track}
			>
				<View style={[styles.bar, { width: `${percent}%` }]} />
			</View>
			<Text color="hint" centred>
				{text}
			</Text>
		</View>
	);
}

export function WritingProgress() {
	const { t } = useTranslation("spreadsheets");
	return <Progress title={t("importing")} text={t("allOrNothing")} done={useImportProgress()} />;
}

const themedStyles = StyleService.create({
	centre: { flex: 1, alignItems: "center", justifyContent: "center", gap: 12, padding: 32 },
	track: { width: "100%", maxWidth: 280, borderRadius: radius.pill, backgroundColor: color.line },
	bar: { height: 8, minWidth: 8, borderRadius: radius.pill, backgroundColor: color.primary },
});
