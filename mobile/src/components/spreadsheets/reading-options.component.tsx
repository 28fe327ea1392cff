import type { ImportResult } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Card } from "../basics/card.component";
import { OptionPicker } from "./option-picker.component";
import type { ImportOptions } from "./use-import-preview";

interface ReadingOptionsProps {
	result: ImportResult;
	options: ImportOptions;
	onChange: (changed: ImportOptions) => void;
}

/** Asks what the file leaves open about its numbers and dates. Mostly there is nothing to ask. */
export function ReadingOptions({ result, options, onChange }: ReadingOptionsProps) {
	const { t } = useTranslation("spreadsheets");
	const asks = (question: ImportResult["questions"][number]) =>
		result.questions.includes(question) || options[question] !== undefined;
	if (!asks("decimalMark") && !asks("dateOrder")) return null;
	return (
		<Card>
			{asks("decimalMark") && (
				<OptionPicker
					label={t("decimalMark.label")}
					values={["point", "comma"]}
					labelOf={(mark) => t(`decimalMark.${mark}`)}
					value={options.decimalMark}
					onChange={(decimalMark) => onChange({ decimalMark })}
				/>
			)}
			{asks("dateOrder") && (
				<OptionPicker
					label={t("dateOrder.label")}
					values={["dayFirst", "monthFirst"]}
					labelOf={(order) => t(`dateOrder.${order}`)}
					value={options.dateOrder}
					onChange={(dateOrder) => onChange({ dateOrder })}
				/>
			)}
		</Card>
	);
}
