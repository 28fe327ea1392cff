import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { color, contentColumn, radius } from "../../app/app-theme";
import { Button, FormProblem, type FormStatus, Icon, Screen, Text } from "../../components";

interface WelcomeFormProps {
	title: string;
	text: string;
	form: FormStatus;
	submitLabel: string;
}

/** Below this height, as with the keyboard open, the logo gives its room to the fields. */
const roomForLogo = 600;

/** The logo over a short form: the frame of everything before Home. */
export function WelcomeForm({
	title,
	text,
	form,
	submitLabel,
	children,
}: PropsWithChildren<WelcomeFormProps>) {
	const { t } = useTranslation("auth");
	const styles = useStyleSheet(themedStyles);
	const [cramped, setCramped] = useState(false);
	return (
		<Screen
			footer={
				<>
					<FormProblem form={form} />
					<Button label={submitLabel} action={form} onPress={form.submit} />
				</>
			}
		>
			<ScrollView
				style={styles.page}
				bounces={false}
				keyboardShouldPersistTaps="handled"
				onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < roomForLogo)}
			>
				<View style={[styles.hero, cramped && styles.smallHero]}>
					{!cramped && (
						<View style={styles.ring}>
							<Icon name="key-variant" color="accent" size={44} />
						</View>
					)}
					<Text variant="title" color="onBrand" role="heading" style={!cramped && styles.name}>
						{t("appName")}
					</Text>
					{!cramped && (
						<Text color="onBrandHint" centred>
							{t("tagline")}
						</Text>
					)}
				</View>
				<View style={styles.form}>
					<View>
						<Text variant="heading" role="heading" aria-level={2}>
							{title}
						</Text>
						<Text color="hint">{text}</Text>
					</View>
					{children}
				</View>
			</ScrollView>
		</Screen>
	);
}

const themedStyles = StyleService.create({
	page: { backgroundColor: color.card },
	hero: {
		alignItems: "center",
		gap: 4,
		paddingHorizontal: 20,
		paddingVertical: 64,
		backgroundColor: color.brand,
	},
	smallHero: { paddingVertical: 12 },
	ring: {
		width: 84,
		height: 84,
		alignItems: "center",
		justifyContent: "center",
		marginBottom: 4,
		borderWidth: 3,
		borderRadius: radius.pill,
		borderColor: color.accent,
	},
	name: { fontSize: 32, lineHeight: 42 },
	form: { ...contentColumn, maxWidth: 480, gap: 16, paddingHorizontal: 20, paddingVertical: 24 },
});
