import { useState } from "react";
import type { FieldValues } from "react-hook-form";

import { type FieldProps, OutlinedInput, useField } from "../../components";

const linesOf = (text: string) =>
	text
		.split("\n")
		.map((line) => line.trim())
		.filter(Boolean);

/** A list of names, one on each line, so that a column can be pasted from a spreadsheet. */
export function PointsField<Values extends FieldValues>(field: FieldProps<Values>) {
	const { value, onChange, focusTarget, error } = useField(field);
	const [typed, setTyped] = useState("");
	const tidy = (value as string[]).join("\n");
	return (
		<OutlinedInput
			ref={focusTarget}
			label={field.label}
			hint={field.hint}
			error={error}
			multiline
			numberOfLines={6}
			value={linesOf(typed).join("\n") === tidy ? typed : tidy}
			onChangeText={(text) => {
				setTyped(text);
				onChange(linesOf(text));
			}}
		/>
	);
}
