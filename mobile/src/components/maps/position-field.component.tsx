import { position } from "@purser/contract";
import type { FieldValues } from "react-hook-form";

import { Picker } from "../forms/picker-field.component";
import { type FieldProps, useField } from "../forms/use-route-form";
import { formatCoordinates } from "./coordinates";
import { PositionSheet } from "./position-sheet.component";

/** A position or null: tapped on the map, taken from the phone, or pasted. */
export function PositionField<Values extends FieldValues>(field: FieldProps<Values>) {
	const { label, hint } = field;
	const { value, onChange, error } = useField(field);
	const picked = position.safeParse(value).data ?? null;
	return (
		<Picker
			label={label}
			hint={hint}
			error={error}
			icon="map-marker-outline"
			shown={picked && formatCoordinates(picked)}
		>
			{(close) => <PositionSheet title={label} value={picked} onPick={onChange} onClose={close} />}
		</Picker>
	);
}
