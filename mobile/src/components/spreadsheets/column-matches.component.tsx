import type { ImportResult } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { joinParts } from "../../locales/format";
import { RowCard, Section } from "../basics/card.component";
import { Icon } from "../basics/icon.component";
import { Row } from "../basics/row.component";
import { Text } from "../basics/text.component";
import { translateMessage } from "../feedback/failure-text";
import { MenuSheet } from "../sheets/menu-sheet.component";

interface ColumnMatchesProps extends Pick<ImportResult, "fields" | "columns"> {
	onMatch: (field: string, column: number | null) => void;
}

/** A, B … Z, AA, as a spreadsheet program heads its columns. */
const letterOf = (column: number): string =>
	(column < 26 ? "" : letterOf(Math.floor(column / 26) - 1)) +
	String.fromCharCode(65 + (column % 26));

/** Which of the file's columns fills each field. Tapping a field changes it. */
export function ColumnMatches({ fields, columns, onMatch }: ColumnMatchesProps) {
	const { t } = useTranslation("spreadsheets");
	const [changing, setChanging] = useState<(typeof fields)[number]>();
	const nameOf = (column: number) => joinParts(letterOf(column), columns[column]?.header);
	const filled = [...columns.entries()].filter(([, { header, sample }]) => header || sample);
	const ignored = filled
		.filter(([column]) => !fields.some((field) => field.column === column))
		.map(([column, { header }]) => header || t("column", { letter: letterOf(column) }));

	function sourceOf({ column, missing }: (typeof fields)[number]) {
		if (column === null) return t(missing ? "chooseColumn" : "notImported");
		const { header, sample } = columns[column] ?? {};
		const source = header ? t("from", { header }) : t("column", { letter: letterOf(column) });
		return joinParts(source, sample);
	}

	return (
		<Section title={t("matched")}>
			<RowCard>
				{fields.map((field) => (
					<Row
						key={field.key}
						title={translateMessage(field.label)}
						subtitle={sourceOf(field)}
						danger={field.missing}
						leading={
							field.missing ? (
								<Icon name="alert-circle-outline" color="refused" />
							) : field.column === null ? (
								<Icon name="minus-circle-outline" color="hint" />
							) : (
								<Icon name="check-circle" color="done" />
							)
						}
						onPress={() => setChanging(field)}
					/>
				))}
			</RowCard>
			{ignored.length > 0 && (
				<Text variant="caption">{t("ignored", { headers: ignored.join(", ") })}</Text>
			)}
			{changing && (
				<MenuSheet
					title={t("columnFor", { field: translateMessage(changing.label) })}
					onClose={() => setChanging(undefined)}
					items={[
						...filled.map(([column, { sample }]) => ({
							label: nameOf(column),
							hint: sample,
							checked: changing.column === column,
							onPress: () => onMatch(changing.key, column),
						})),
						{
							label: t("leaveOut"),
							checked: changing.column === null,
							onPress: () => onMatch(changing.key, null),
						},
					]}
				/>
			)}
		</Section>
	);
}
