import { t } from "i18next";
import { AccessibilityInfo, Pressable, StyleSheet } from "react-native";
import FlashMessage, {
	hideMessage,
	type MessageComponentProps,
	showMessage,
} from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentColumn } from "../../app/app-theme";
import { type Failure, isPassing } from "../../services/api/failure";
import { failureText } from "./failure-text";
import { Notice, type NoticeProps } from "./notice.component";

function flash(notice: NoticeProps & { title: string }, seconds: number) {
	const message = { message: notice.title, duration: seconds * 1000, notice };
	showMessage(message);
	AccessibilityInfo.announceForAccessibility(notice.title);
}

export function showDone(title: string): void {
	flash({ tone: "done", title }, 2.5);
}

const closingButton = (label: string, action: () => void) => ({
	label,
	onPress() {
		hideMessage();
		action();
	},
});

export function showFailure(failure: Failure, retry?: () => void): void {
	const button = retry && isPassing(failure) ? closingButton(t("retry"), retry) : undefined;
	flash({ tone: "refused", title: failureText(failure), button }, 8);
}

export function showNews(title: string, text: string, open: () => void): void {
	flash(
		{ tone: "info", icon: "bell-outline", title, text, button: closingButton(t("open"), open) },
		5,
	);
}

function FlashNotice({ message }: MessageComponentProps) {
	const { top } = useSafeAreaInsets();
	const { notice } = message as typeof message & { notice: NoticeProps };
	// A confirmation lets taps through to the header under it. A failure goes when it is tapped.
	const pointerEvents = notice.tone === "done" ? "none" : "auto";
	return (
		<Pressable
			accessible={false}
			style={[styles.flash, { paddingTop: top + 8, pointerEvents }]}
			onPress={hideMessage}
		>
			<Notice {...notice} />
		</Pressable>
	);
}

export function Flash() {
	return <FlashMessage position="top" MessageComponent={FlashNotice} />;
}

const styles = StyleSheet.create({ flash: { ...contentColumn, paddingHorizontal: 8 } });
