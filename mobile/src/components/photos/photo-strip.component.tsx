import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, touchTarget, useColors } from "../../app/app-theme";
import { Icon } from "../basics/icon.component";
import { Touchable } from "../basics/touchable.component";
import { PhotoViewer } from "./photo-viewer.component";
import { Thumbnail, tileSide } from "./thumbnail.component";

/** A round mark that stays legible on any photo. */
export function PhotoBadge({ children }: PropsWithChildren) {
	return <View style={[styles.badge, { backgroundColor: useColors().card }]}>{children}</View>;
}

export function RemovePhotoButton({ number, onPress }: { number: number; onPress: () => void }) {
	const { t } = useTranslation("files");
	return (
		<Touchable aria-label={t("remove", { number })} style={styles.remove} onPress={onPress}>
			<PhotoBadge>
				<Icon name="close" color="text" size={16} />
			</PhotoBadge>
		</Touchable>
	);
}

interface PhotoStripProps {
	ids: readonly string[];
	onRemove?: (id: string) => void;
}

/** A record's photos side by side, followed by any other tiles. A tap opens one at full size. */
export function PhotoStrip({ ids, onRemove, children }: PropsWithChildren<PhotoStripProps>) {
	const { t } = useTranslation("files");
	const [opened, setOpened] = useState<string>();
	return (
		<View style={styles.strip}>
			{ids.map((id, index) => (
				<View key={id}>
					<Touchable aria-label={t("open", { number: index + 1 })} onPress={() => setOpened(id)}>
						<Thumbnail id={id} side={tileSide} />
					</Touchable>
					{onRemove && <RemovePhotoButton number={index + 1} onPress={() => onRemove(id)} />}
				</View>
			))}
			{children}
			{!!opened && <PhotoViewer ids={ids} startAt={opened} onClose={() => setOpened(undefined)} />}
		</View>
	);
}

const styles = StyleSheet.create({
	strip: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
	badge: { padding: 4, borderRadius: radius.pill },
	remove: {
		position: "absolute",
		top: 0,
		end: 0,
		width: touchTarget,
		height: touchTarget,
		alignItems: "flex-end",
		padding: 4,
	},
});
