import { StyleService, useStyleSheet } from "@ui-kitten/components";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";

import type { IconName } from "../../app/app-icons-pack";
import { color, radius } from "../../app/app-theme";
import { Row } from "../basics/row.component";
import { Touchable } from "../basics/touchable.component";
import { FieldNote } from "./field-frame.component";
import { type FieldProps, useField } from "./use-route-form";

interface SwitchRowProps {
	title: string;
	subtitle?: string;
	icon?: IconName;
	value: boolean;
	onChange: (value: boolean) => void;
}

/** The whole row is the switch, so a thumb can't miss it. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
	const styles = useStyleSheet(themedStyles);
	const track = (
		<View style={[styles.track, value && styles.on]}>
			<View style={styles.thumb} />
		</View>
	);
	return (
		<Touchable
			role="switch"
			aria-label={row.title}
			accessibilityHint={row.subtitle}
			aria-checked={value}
			onPress={() => onChange(!value)}
		>
			<Row {...row} trailing={track} />
		</Touchable>
	);
}

export function SwitchField<Values extends FieldValues>(field: FieldProps<Values>) {
	const { value, onChange, error } = useField(field);
	return (
		<View>
			<SwitchRow
				title={field.label}
				subtitle={field.hint}
				value={value === true}
				onChange={onChange}
			/>
			<FieldNote error={error} />
		</View>
	);
}

const themedStyles = StyleService.create({
	track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: color.fieldBorder },
	on: { alignItems: "flex-end", backgroundColor: color.primary },
	thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: color.card },
});
