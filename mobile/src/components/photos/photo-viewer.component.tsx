import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { color, useColors } from "../../app/app-theme";
import { IconButton } from "../basics/button.component";
import { Text } from "../basics/text.component";
import { ErrorState } from "../feedback/empty-state.component";
import { usePhoto } from "./use-photo";

const closeUpZoom = 2.5;

function FullPhoto({ id, label, zoom }: { id: string; label: string; zoom: number }) {
	const { t } = useTranslation();
	const { primary } = useColors();
	const { uri, failure, retry } = usePhoto(id, "full");
	const [frame, setFrame] = useState({ width: 0, height: 0 });
	if (failure) return <ErrorState failure={failure} onRetry={retry} />;
	if (!uri) {
		return (
			<ActivityIndicator color={primary} aria-label={t("loading")} style={themedStyles.fill} />
		);
	}
	return (
		<ScrollView
			key={zoom}
			tabIndex={0}
			style={themedStyles.fill}
			onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
		>
			<ScrollView horizontal tabIndex={0}>
				<Image
					accessible
					accessibilityLabel={label}
					source={{ uri }}
					cachePolicy="none"
					contentFit="contain"
					style={{ width: frame.width * zoom, height: frame.height * zoom }}
				/>
			</ScrollView>
		</ScrollView>
	);
}

interface PhotoViewerProps {
	ids: readonly string[];
	/** Without it, the first is shown. */
	startAt?: string;
	onClose: () => void;
}

/** Stored photos at full size, over the whole screen, for as long as it is mounted. */
export function PhotoViewer({ ids, startAt = "", onClose }: PhotoViewerProps) {
	const { t } = useTranslation("files");
	const styles = useStyleSheet(themedStyles);
	const { top, bottom, left, right } = useSafeAreaInsets();
	const [index, setIndex] = useState(Math.max(0, ids.indexOf(startAt)));
	const [closeUp, setCloseUp] = useState(false);
	const id = ids[index];
	const several = ids.length > 1;
	const title = several ? t("photoOf", { number: index + 1, total: ids.length }) : t("photo");
	const safeArea = {
		paddingTop: top,
		paddingBottom: bottom,
		paddingLeft: left,
		paddingRight: right,
	};

	function step(by: number) {
		setCloseUp(false);
		setIndex((index + by + ids.length) % ids.length);
	}

	return (
		<Modal
			statusBarTranslucent
			navigationBarTranslucent
			supportedOrientations={["portrait", "landscape"]}
			aria-label={title}
			onRequestClose={onClose}
		>
			<View style={[styles.viewer, safeArea]}>
				<View style={styles.bar}>
					<IconButton icon="close" label={t("close")} onPress={onClose} />
					<Text variant="heading" role="heading" aria-level={2}>
						{title}
					</Text>
					<IconButton
						icon={closeUp ? "magnify-minus-outline" : "magnify-plus-outline"}
						label={t(closeUp ? "zoomOut" : "zoomIn")}
						onPress={() => setCloseUp(!closeUp)}
					/>
				</View>
				<View style={styles.stage}>
					{!!id && <FullPhoto id={id} label={title} zoom={closeUp ? closeUpZoom : 1} />}
				</View>
				{several && (
					<View style={styles.bar}>
						<IconButton icon="chevron-left" label={t("previous")} onPress={() => step(-1)} />
						<IconButton icon="chevron-right" label={t("next")} onPress={() => step(1)} />
					</View>
				)}
			</View>
		</Modal>
	);
}

const themedStyles = StyleService.create({
	viewer: { flex: 1, backgroundColor: color.card },
	bar: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", padding: 8 },
	stage: { flex: 1, backgroundColor: color.background },
	fill: { flex: 1 },
});
