import { passSlotMs } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { color, radius } from "../../app/app-theme";
import { Icon, Text, useNow } from "../../components";
import { QrCode } from "../../components/scanner";
import { useBoardingPass } from "./use-boarding-pass";

/** The current boarding code with its countdown. One that would no longer pass isn't shown. */
export function RotatingCode({ bookingId }: { bookingId: string }) {
	const { t } = useTranslation("commute");
	const styles = useStyleSheet(themedStyles);
	const { pass, failed } = useBoardingPass(bookingId);
	const now = useNow(1000);

	if (!pass || now > pass.renewsAt + passSlotMs) {
		return (
			<View style={styles.area}>
				<Icon name={failed ? "cloud-off-outline" : "qrcode"} color="fieldBorder" size={96} />
				<Text variant="heading" centred>
					{t(failed ? "pass.unavailable" : "pass.loading")}
				</Text>
				{failed && (
					<Text color="hint" centred>
						{t("pass.unavailableHint")}
					</Text>
				)}
			</View>
		);
	}

	const leftMs = Math.min(passSlotMs, Math.max(0, pass.renewsAt - now));
	return (
		<View style={styles.area}>
			<QrCode label={t("pass.label")} code={pass.shortCode} value={pass.payload} />
			<View style={styles.track}>
				<View style={[styles.left, { width: `${(100 * leftMs) / passSlotMs}%` }]} />
			</View>
			<Text variant="caption">{t("pass.newCodeIn", { seconds: Math.ceil(leftMs / 1000) })}</Text>
		</View>
	);
}

const themedStyles = StyleService.create({
	area: { minHeight: 306, alignItems: "center", justifyContent: "center", gap: 8 },
	track: { width: 200, borderRadius: radius.pill, backgroundColor: color.line },
	left: { height: 4, borderRadius: radius.pill, backgroundColor: color.primary },
});
