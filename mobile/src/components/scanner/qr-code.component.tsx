import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { color, radius, useColors } from "../../app/app-theme";
import { Text } from "../basics/text.component";

interface QrCodeProps {
	/** What it is, for a screen reader, as in "Pickup code". */
	label: string;
	/** Shown under the picture, for typing. */
	code: string;
	/** What the picture holds, if that is more than the code. */
	value?: string;
}

const inHalves = (code: string) => code.replace(/^(\w{4})(\w{4})$/, "$1 $2");

/** Dark on white in both themes, as many readers can't decode the reverse. */
export function QrCode({ label, code, value = code }: QrCodeProps) {
	const styles = useStyleSheet(themedStyles);
	const { onAccent, onBrand } = useColors();
	return (
		<View style={styles.column}>
			<View accessible role="img" aria-label={label} style={styles.paper}>
				<QRCode value={value} size={200} color={onAccent} backgroundColor={onBrand} />
			</View>
			<Text variant="title" selectable centred style={styles.code}>
				{inHalves(code)}
			</Text>
		</View>
	);
}

const themedStyles = StyleService.create({
	column: { alignItems: "center", gap: 4 },
	paper: { padding: 16, borderRadius: radius.card, backgroundColor: color.onBrand },
	code: { letterSpacing: 3 },
});
