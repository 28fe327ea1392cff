import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import type { IconName } from "../../app/app-icons-pack";
import { Icon } from "../basics/icon.component";
import { Text } from "../basics/text.component";
import { Touchable } from "../basics/touchable.component";
import { type MenuItem, MenuSheet } from "../sheets/menu-sheet.component";
import { FieldFrame } from "./field-frame.component";
import { type FieldProps, useField } from "./use-route-form";

interface PickerProps {
	label: string;
	/** The picked value in words. */
	shown: string | null | undefined;
	icon?: IconName;
	error?: string;
	hint?: string;
	/** The sheet in which the value is picked. */
	children: (close: () => void) => ReactNode;
}

/** Looks like a text field, and opens a sheet. Every picked value is built on it. */
export function Picker({ shown, icon, children, ...frame }: PickerProps) {
	const { t } = useTranslation();
	const [open, setOpen] = useState(false);
	const text = shown ?? t("choose");
	return (
		<FieldFrame {...frame} focused={open}>
			<Touchable
				aria-label={`${frame.label}: ${text}`}
				style={styles.picker}
				onPress={() => {
					Keyboard.dismiss();
					setOpen(true);
				}}
			>
				{icon && <Icon name={icon} />}
				<Text color={shown ? "text" : "hint"} style={styles.value}>
					{text}
				</Text>
				<Icon name="chevron-down" color="hint" />
			</Touchable>
			{open && children(() => setOpen(false))}
		</FieldFrame>
	);
}

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
	choices: readonly (Pick<MenuItem, "label" | "hint" | "icon"> & { value: unknown })[];
}

/** One of a few fixed choices. */
export function ChoiceField<Values extends FieldValues>({
	choices,
	...field
}: ChoiceFieldProps<Values>) {
	const { value, onChange, error } = useField(field);
	const chosen = choices.find((choice) => choice.value === value);
	const items = choices.map(({ value: own, ...item }) => ({
		...item,
		checked: own === value,
		onPress: () => onChange(own),
	}));
	return (
		<Picker
			label={field.label}
			hint={field.hint}
			shown={chosen?.label}
			icon={chosen?.icon}
			error={error}
		>
			{(close) => <MenuSheet title={field.label} items={items} onClose={close} />}
		</Picker>
	);
}

const styles = StyleSheet.create({
	picker: { flexDirection: "row", alignItems: "center", gap: 8, minHeight: 48, padding: 12 },
	value: { flex: 1 },
});
