import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../basics/button.component";
import { cardSurface } from "../basics/card.component";

interface MapButtonsProps {
	onZoom?: (factor: number) => void;
	onRefit?: () => void;
}

export function MapButtons({ onZoom, onRefit }: MapButtonsProps) {
	const { t } = useTranslation("places");
	const styles = useStyleSheet(themedStyles);
	if (!onZoom && !onRefit) return null;
	return (
		<View style={styles.buttons}>
			{onRefit && (
				<IconButton icon="fit-to-screen-outline" label={t("map.refit")} onPress={onRefit} />
			)}
			{onZoom && (
				<>
					<IconButton icon="plus" label={t("map.zoomIn")} onPress={() => onZoom(2)} />
					<IconButton icon="minus" label={t("map.zoomOut")} onPress={() => onZoom(0.5)} />
				</>
			)}
		</View>
	);
}

const themedStyles = StyleService.create({
	buttons: { ...cardSurface, paddingHorizontal: 0, position: "absolute", right: 12, bottom: 12 },
});
