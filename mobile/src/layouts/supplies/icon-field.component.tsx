import { type SupplyIcon, supplyIcons } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { color, radius } from "../../app/app-theme";
import { type FieldProps, Icon, Picker, Sheet, Text, Touchable, useField } from "../../components";
import { supplyGlyphs } from "./supply-icons";

export function IconField<Values extends FieldValues>(field: FieldProps<Values>) {
	const { t } = useTranslation("supplies");
	const styles = useStyleSheet(themedStyles);
	const { value, onChange, error } = useField(field);
	const chosen = value as SupplyIcon;

	return (
		<Picker
			label={field.label}
			shown={t(`icons.${chosen}`)}
			icon={supplyGlyphs[chosen]}
			error={error}
		>
			{(close) => (
				<Sheet title={field.label} onClose={close}>
					<View role="radiogroup" style={styles.grid}>
						{supplyIcons.map((icon) => (
							<Touchable
								key={icon}
								role="radio"
								aria-checked={icon === chosen}
								style={[styles.choice, icon === chosen && styles.chosen]}
								onPress={() => {
									onChange(icon);
									close();
								}}
							>
								<Icon name={supplyGlyphs[icon]} size={28} />
								<Text variant="caption" centred>
									{t(`icons.${icon}`)}
								</Text>
							</Touchable>
						))}
					</View>
				</Sheet>
			)}
		</Picker>
	);
}

const themedStyles = StyleService.create({
	grid: { flexDirection: "row", flexWrap: "wrap" },
	choice: {
		width: "25%",
		alignItems: "center",
		gap: 4,
		paddingVertical: 8,
		borderRadius: radius.card,
	},
	chosen: { backgroundColor: color.tint },
});
