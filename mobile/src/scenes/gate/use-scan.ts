import { routes, type ScanResult } from "@purser/contract";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { t } from "i18next";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";

import { joinParts } from "../../locales/format";
import { type Failure, isPassing } from "../../services/api/failure";
import { useAction } from "../../store/use-action";

interface Outcome {
	result?: ScanResult;
	failure?: Failure;
	retry?: () => void;
}

function signal(feel: keyof typeof NotificationFeedbackType, words: string) {
	void notificationAsync(NotificationFeedbackType[feel]);
	AccessibilityInfo.announceForAccessibility(words);
}

/** Sends codes to the server, and keeps the last outcome, which is also felt and spoken. */
export function useScan() {
	const [outcome, setOutcome] = useState<Outcome>({});
	const action = useAction(routes.scanCode, {
		onDone(result) {
			const { valid, reason, name } = result;
			setOutcome({ result });
			signal(
				valid ? "Success" : "Error",
				joinParts(t(valid ? "gate:valid" : "gate:invalid"), reason, name),
			);
		},
		onFailure(failure, retry) {
			setOutcome({ failure, retry: isPassing(failure) ? retry : undefined });
			signal("Warning", t("gate:notChecked"));
		},
	});
	return { ...action, ...outcome, clear: () => setOutcome({}) };
}
