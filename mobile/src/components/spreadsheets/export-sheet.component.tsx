import { type ExportRoute, type InputOf, type SheetFormat, sheetTypes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import type { z } from "zod";

import { useColors } from "../../app/app-theme";
import { localDay } from "../../locales/format";
import { type Failure, failureOf } from "../../services/api/failure";
import { useServices } from "../../services/services-context";
import { RowCard } from "../basics/card.component";
import { Icon } from "../basics/icon.component";
import { Row } from "../basics/row.component";
import { failureText } from "../feedback/failure-text";
import { Notice } from "../feedback/notice.component";
import { Sheet, type SheetProps } from "../sheets/sheet.component";

interface ExportProps<R extends ExportRoute> {
	route: R;
	query?: z.input<R["query"]> & object;
	/** The file's name, before its date and extension. */
	name: string;
}

const formats = [
	{ format: "xlsx", icon: "file-excel-outline" },
	{ format: "csv", icon: "file-delimited-outline" },
] as const;

/** A row for each format, which fetches the file and opens the share sheet. */
export function ExportChoices<R extends ExportRoute>({
	route,
	query,
	name,
	onShared,
}: ExportProps<R> & { onShared?: () => void }) {
	const { t } = useTranslation(["spreadsheets", "common"]);
	const { client, documents } = useServices();
	const { primary } = useColors();
	const [fetching, setFetching] = useState<SheetFormat>();
	const [failure, setFailure] = useState<Failure>();

	async function share(format: SheetFormat) {
		setFetching(format);
		setFailure(undefined);
		try {
			const input = { query: { ...query, format } } as unknown as InputOf<R>;
			await documents.share({
				name: `${name}-${localDay(new Date())}.${format}`,
				type: sheetTypes[format],
				bytes: await client.call(route, input),
			});
			onShared?.();
		} catch (error) {
			setFailure(failureOf(error));
		}
		setFetching(undefined);
	}

	return (
		<>
			<RowCard>
				{formats.map(({ format, icon }) => (
					<Row
						key={format}
						icon={icon}
						title={t(`format.${format}`)}
						subtitle={t(`formatHint.${format}`)}
						trailing={
							fetching === format ? (
								<ActivityIndicator color={primary} aria-label={t("common:loading")} />
							) : (
								<Icon name="export-variant" color="hint" />
							)
						}
						onPress={() => !fetching && void share(format)}
					/>
				))}
			</RowCard>
			{failure && <Notice tone="refused" title={failureText(failure)} />}
		</>
	);
}

export function ExportSheet<R extends ExportRoute>({
	title,
	onClose,
	...file
}: ExportProps<R> & Pick<SheetProps, "title" | "onClose">) {
	return (
		<Sheet title={title} onClose={onClose}>
			<ExportChoices {...file} onShared={onClose} />
		</Sheet>
	);
}
