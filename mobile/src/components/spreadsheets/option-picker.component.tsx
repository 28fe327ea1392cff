import { Picker } from "../forms/picker-field.component";
import { MenuSheet } from "../sheets/menu-sheet.component";

interface OptionPickerProps<Value> {
	label: string;
	hint?: string;
	values: readonly Value[];
	labelOf: (value: Value) => string;
	value: Value | undefined;
	onChange: (value: Value) => void;
}

/** One of a few choices that takes effect at once, outside any form. */
export function OptionPicker<const Value>(props: OptionPickerProps<Value>) {
	const { label, hint, values, labelOf, value, onChange } = props;
	const items = values.map((own) => ({
		label: labelOf(own),
		checked: own === value,
		onPress: () => onChange(own),
	}));
	return (
		<Picker label={label} hint={hint} shown={value === undefined ? undefined : labelOf(value)}>
			{(close) => <MenuSheet title={label} items={items} onClose={close} />}
		</Picker>
	);
}
