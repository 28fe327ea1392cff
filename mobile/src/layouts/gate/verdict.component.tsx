import type { ScanResult } from "@purser/contract";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { IconName } from "../../app/app-icons-pack";
import { type ColorName, radius, useColors } from "../../app/app-theme";
import { failureText, Icon, Text } from "../../components";
import { translateMessage } from "../../components/feedback/failure-text";
import type { Failure } from "../../services/api/failure";

/** After this, a verdict turns grey, so that it isn't taken for the next person's. */
const freshForMs = 15_000;

interface PanelProps {
	icon: IconName;
	title: string;
	lines?: readonly (string | undefined)[];
	note?: string;
	/** Without one, the panel is grey. */
	fill?: ColorName;
}

function Panel({ icon, title, lines = [], note, fill }: PanelProps) {
	const ink = fill ? "onPrimary" : "hint";
	return (
		<View role="status" style={[styles.panel, { backgroundColor: useColors()[fill ?? "muted"] }]}>
			<Icon name={icon} color={ink} size={64} />
			<View style={styles.texts}>
				<Text variant="title" color={fill ? ink : "text"}>
					{title}
				</Text>
				{lines.filter(Boolean).map((line, index) => (
					<Text key={index} variant="heading" color={ink}>
						{line}
					</Text>
				))}
				{!!note && <Text color={ink}>{note}</Text>}
			</View>
		</View>
	);
}

interface VerdictProps {
	busy: boolean;
	result: ScanResult | undefined;
	failure: Failure | undefined;
}

/** The outcome of the last scan, large enough to read at arm's length. */
export function Verdict({ busy, result, failure }: VerdictProps) {
	const { t } = useTranslation("gate");
	const [faded, setFaded] = useState<ScanResult>();
	useEffect(() => {
		const timer = setTimeout(() => setFaded(result), freshForMs);
		return () => clearTimeout(timer);
	}, [result]);

	if (busy) return <Panel icon="timer-sand" title={t("checking")} />;
	if (failure) {
		return (
			<Panel icon="alert" fill="waiting" title={t("notChecked")} note={failureText(failure)} />
		);
	}
	if (!result) return <Panel icon="qrcode-scan" title={t("ready")} note={t("readyHint")} />;

	const { valid, name, reason, detail } = result;
	const fill = valid ? "done" : "refused";
	return (
		<Panel
			icon={valid ? "check-circle" : "close-circle"}
			fill={faded === result ? undefined : fill}
			title={t(valid ? "valid" : "invalid")}
			lines={[reason && translateMessage(reason), name]}
			note={detail}
		/>
	);
}

const styles = StyleSheet.create({
	panel: {
		minHeight: 140,
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		padding: 16,
		borderRadius: radius.card,
	},
	texts: { flex: 1 },
});
