import { type Named, type Role, type Routes, routes } from "@purser/contract";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Read } from "../../store/queries";
import { Avatar } from "../basics/avatar.component";
import { Button } from "../basics/button.component";
import { type RecordOf, RecordSheet, type RecordSource } from "../sheets/record-sheet.component";
import { Picker } from "./picker-field.component";
import { toggled } from "./toggled";
import { type FieldProps, useField } from "./use-route-form";

interface RecordFieldProps<Values extends FieldValues, R extends Read> extends FieldProps<Values> {
	source: RecordSource<R>;
	/** The names of the ids that the form starts with. */
	known?: readonly { id: string | null | undefined; name: string | null | undefined }[];
	/** The value is a list of ids, in place of one id. */
	several?: boolean;
	/** Lets the field be emptied, and names that choice, as in "No department". */
	noneLabel?: string;
	onPick?: (record: RecordOf<R>) => void;
}

/** The id of a record, picked by name. */
export function RecordField<Values extends FieldValues, R extends Read>(
	props: RecordFieldProps<Values, R>,
) {
	const { label, hint, source, known = [], several, noneLabel, onPick } = props;
	const { t } = useTranslation();
	const { value, onChange, error } = useField(props);
	const [picked, setPicked] = useState<Named[]>([]);
	const ids = [value || []].flat() as string[];
	const names = ids.map((id) => [...picked, ...known].find((record) => record.id === id)?.name);

	function pick(record: RecordOf<R>) {
		const { id } = record;
		setPicked([...picked, { id, name: source.describe(record).title }]);
		onChange(several ? toggled(ids, id) : id);
		onPick?.(record);
	}

	function footer(close: () => void) {
		if (several) return <Button label={t("done")} onPress={close} />;
		const clear = () => {
			onChange(null);
			close();
		};
		return noneLabel && <Button look="outline" label={noneLabel} onPress={clear} />;
	}

	return (
		<Picker label={label} hint={hint} error={error} shown={names.join(", ") || noneLabel}>
			{(close) => (
				<RecordSheet
					title={label}
					source={source}
					chosenIds={ids}
					footer={footer(close)}
					onClose={close}
					onPick={(record) => {
						pick(record);
						if (!several) close();
					}}
				/>
			)}
		</Picker>
	);
}

/** Active members, or only those with a role, for a `RecordField` or a `RecordSheet`. */
export const colleagues = (role?: Role): RecordSource<Routes["listMembers"]> => ({
	route: routes.listMembers,
	address: { query: { role, status: "active" } },
	describe: ({ name, departmentName }) => ({
		title: name,
		subtitle: departmentName,
		leading: <Avatar name={name} />,
	}),
});
