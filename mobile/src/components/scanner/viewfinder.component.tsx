import { useIsFocused } from "@react-navigation/native";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { type BarcodeSettings, CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import { color, radius } from "../../app/app-theme";
import { selectForeground } from "../../store/connection.slice";
import { useAppSelector } from "../../store/store";
import { IconButton } from "../basics/button.component";
import { Icon } from "../basics/icon.component";
import { Notice } from "../feedback/notice.component";

const formats: BarcodeSettings = {
	barcodeTypes: ["qr", "ean13", "ean8", "upc_a", "upc_e", "code128", "code39", "itf14"],
};

/** The camera's picture, or why there is none. It reports a code for as long as it sees it. */
export function Viewfinder({ onSeen }: { onSeen: (code: string) => void }) {
	const { t } = useTranslation("gate");
	const styles = useStyleSheet(themedStyles);
	const [permission, ask, check] = useCameraPermissions();
	const [broken, setBroken] = useState(false);
	const [torch, setTorch] = useState(false);
	const focused = useIsFocused();
	const inView = useAppSelector(selectForeground) && focused;

	const neverAsked = String(permission?.status) === "undetermined";
	useEffect(() => {
		if (neverAsked) void ask();
	}, [neverAsked, ask]);
	// The person may be back from the phone's settings.
	useEffect(() => {
		if (inView) void check();
	}, [inView, check]);

	// In a browser, the camera keeps the first listener that it is given.
	const listener = useRef(onSeen);
	useLayoutEffect(() => {
		listener.current = onSeen;
	});

	if (broken || permission?.granted === false) {
		const remedy = permission?.canAskAgain
			? { label: t("camera.allow"), onPress: () => void ask() }
			: { label: t("camera.settings"), onPress: () => void Linking.openSettings() };
		return (
			<Notice
				tone="info"
				icon="camera-off-outline"
				title={t(broken ? "camera.broken" : "camera.denied")}
				text={t("camera.typeInstead")}
				button={broken ? undefined : remedy}
			/>
		);
	}

	return (
		<View style={styles.frame}>
			{permission && inView && (
				<CameraView
					style={StyleSheet.absoluteFill}
					enableTorch={torch}
					barcodeScannerSettings={formats}
					onBarcodeScanned={({ data }) => listener.current(data)}
					onMountError={() => setBroken(true)}
				/>
			)}
			<View accessible role="img" aria-label={t("camera.aim")}>
				<Icon name="scan-helper" color="onBrand" size={140} />
			</View>
			<View style={styles.torch}>
				<IconButton
					icon={torch ? "flashlight-off" : "flashlight"}
					label={t(torch ? "camera.lightOff" : "camera.lightOn")}
					color="onBrand"
					onPress={() => setTorch(!torch)}
				/>
			</View>
		</View>
	);
}

const themedStyles = StyleService.create({
	frame: {
		width: "100%",
		maxHeight: 320,
		aspectRatio: 3 / 2,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: radius.card,
		backgroundColor: color.brand,
	},
	torch: {
		position: "absolute",
		right: 8,
		bottom: 8,
		borderRadius: radius.pill,
		backgroundColor: color.backdrop,
	},
});
