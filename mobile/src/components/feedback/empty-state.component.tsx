import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { IconName } from "../../app/app-icons-pack";
import { color, radius } from "../../app/app-theme";
import type { Failure } from "../../services/api/failure";
import { Button, type ButtonProps } from "../basics/button.component";
import { Icon } from "../basics/icon.component";
import { Text } from "../basics/text.component";
import { failureText } from "./failure-text";

export interface EmptyStateProps {
	icon: IconName;
	title: string;
	/** What to do next. */
	text: string;
	/** The first is the main one. `false` stands for one that isn't for this person. */
	buttons?: readonly (ButtonProps | false)[];
}

export function EmptyState({ icon, title, text, buttons = [] }: EmptyStateProps) {
	const styles = useStyleSheet(themedStyles);
	return (
		<ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
			<View style={styles.circle}>
				<Icon name={icon} size={56} />
			</View>
			<Text variant="heading" role="heading" aria-level={2} centred>
				{title}
			</Text>
			<Text color="hint" centred style={styles.text}>
				{text}
			</Text>
			<View style={styles.buttons}>
				{buttons
					.filter((button) => button !== false)
					.map((button, index) => (
						<Button key={button.label} look={index === 0 ? "filled" : "outline"} {...button} />
					))}
			</View>
		</ScrollView>
	);
}

export function ErrorState({ failure, onRetry }: { failure: Failure; onRetry: () => unknown }) {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon={failure.kind === "unreachable" ? "cloud-off-outline" : "alert-circle-outline"}
			title={t("couldNotLoad")}
			text={failureText(failure)}
			buttons={[{ label: t("retry"), onPress: onRetry }]}
		/>
	);
}

const themedStyles = StyleService.create({
	centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 32 },
	circle: { padding: 28, marginBottom: 4, borderRadius: radius.pill, backgroundColor: color.tint },
	text: { maxWidth: 320 },
	buttons: { width: "100%", maxWidth: 260, gap: 12, marginTop: 8 },
});
