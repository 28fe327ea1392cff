import { maxStars } from "@purser/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "../basics/icon.component";
import { Touchable } from "../basics/touchable.component";

const positions = Array.from({ length: maxStars }, (_, index) => index + 1);

/** `fill` is how much of this star the rating reaches: 1 or more for all of it. */
function Star({ fill, size }: { fill: number; size: number }) {
	const name = fill >= 0.75 ? "star" : fill >= 0.25 ? "star-half-full" : "star-outline";
	return <Icon name={name} size={size} color={fill >= 0.25 ? "accent" : "fieldBorder"} />;
}

export function Stars({ value, size = 18 }: { value: number; size?: number }) {
	const { t } = useTranslation("ratings");
	return (
		<View accessible role="img" aria-label={t("stars", { count: value })} style={styles.row}>
			{positions.map((position) => (
				<Star key={position} fill={value - position + 1} size={size} />
			))}
		</View>
	);
}

export function StarPicker({ value, onPick }: { value: number; onPick: (stars: number) => void }) {
	const { t } = useTranslation("ratings");
	return (
		<View role="radiogroup" aria-label={t("yours")} style={[styles.row, styles.centred]}>
			{positions.map((position) => (
				<Touchable
					key={position}
					role="radio"
					aria-label={t("stars", { count: position })}
					aria-checked={position === value}
					style={styles.target}
					onPress={() => onPick(position)}
				>
					<Star fill={value - position + 1} size={36} />
				</Touchable>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row" },
	centred: { justifyContent: "center" },
	target: { width: 48, height: 48, alignItems: "center", justifyContent: "center" },
});
