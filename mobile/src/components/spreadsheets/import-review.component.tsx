import type { ImportResult } from "@purser/contract";
import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../basics/button.component";
import { Card, RowCard } from "../basics/card.component";
import { Row } from "../basics/row.component";
import { TopTabs } from "../basics/top-tabs.component";
import { failureText } from "../feedback/failure-text";
import { Notice } from "../feedback/notice.component";
import { SwitchRow } from "../forms/switch-row.component";
import { Screen } from "../screens/screen.component";
import { ScrollScreen } from "../screens/scroll-screen.component";
import { ColumnMatches } from "./column-matches.component";
import { WritingProgress } from "./import-progress.component";
import { OptionPicker } from "./option-picker.component";
import { ReadingOptions } from "./reading-options.component";
import { RowOutcomes } from "./row-outcomes.component";
import type { FileImport } from "./use-file-import";

interface ImportReviewProps {
	title: string;
	fileName: string;
	result: ImportResult;
	fileImport: FileImport;
	onPickAnother: () => void;
}

/** The two steps before an import: its columns, then each row's outcome under the area's options. */
export function ImportReview(props: PropsWithChildren<ImportReviewProps>) {
	const { title, fileName, result, fileImport, onPickAnother, children } = props;
	const { options, change, match, preview, applying, apply } = fileImport;
	const { t } = useTranslation(["spreadsheets", "common"]);
	const [step, setStep] = useState<"columns" | "preview">("columns");
	const changes = result.created + result.updated;
	const columnProblems = result.rows.length === 0 ? result.errors : [];

	if (applying) {
		return (
			<Screen title={title}>
				<WritingProgress />
			</Screen>
		);
	}

	const mainButton =
		step === "columns"
			? {
					label: t("step.preview"),
					disabled: columnProblems.length > 0,
					onPress: () => setStep("preview"),
				}
			: result.errors.length > 0
				? { label: t("chooseCorrected"), action: preview, onPress: onPickAnother }
				: {
						label: changes > 0 ? t("apply", { count: changes }) : t("nothingToImport"),
						disabled: changes === 0 || !!preview.failure,
						action: preview,
						onPress: apply,
					};
	const steps = (["columns", "preview"] as const).map((value) => ({
		value,
		label: t(`step.${value}`),
	}));
	const frame = {
		title,
		top: <TopTabs tabs={steps} value={step} onChange={setStep} />,
		footer: (
			<>
				{preview.failure && (
					<Notice
						tone="refused"
						text={failureText(preview.failure)}
						button={{ label: t("common:retry"), onPress: preview.reload }}
					/>
				)}
				<Button {...mainButton} />
			</>
		),
	};

	if (step === "preview") {
		return (
			<Screen {...frame}>
				<RowOutcomes result={result} onReload={preview.reload}>
					<ReadingOptions result={result} options={options} onChange={change} />
					{children}
				</RowOutcomes>
			</Screen>
		);
	}
	return (
		<ScrollScreen {...frame}>
			<Card>
				<Row
					flush
					icon="file-table-outline"
					title={fileName}
					subtitle={t("chooseAnother")}
					onPress={onPickAnother}
				/>
				{result.sheets.length > 1 && (
					<OptionPicker
						label={t("sheet")}
						values={result.sheets}
						labelOf={String}
						value={result.sheet}
						onChange={(sheet) => change({ sheet, columns: undefined })}
					/>
				)}
			</Card>
			{columnProblems.map(({ message }) => (
				<Notice key={message} tone="refused" text={message} />
			))}
			{(columnProblems.length > 0 || !!options.columns || options.noHeaders) && (
				<RowCard>
					<SwitchRow
						title={t("noHeaders")}
						subtitle={t("noHeadersHint")}
						value={options.noHeaders === true}
						onChange={(noHeaders) => change({ noHeaders })}
					/>
				</RowCard>
			)}
			<ColumnMatches fields={result.fields} columns={result.columns} onMatch={match} />
		</ScrollScreen>
	);
}
