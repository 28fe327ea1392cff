import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps, ButtonRow } from "../basics/button.component";
import { Text } from "../basics/text.component";
import { FormProblem } from "../forms/form-problem.component";
import type { FormStatus } from "../forms/use-route-form";
import { Sheet, type SheetProps } from "./sheet.component";

interface QuestionProps extends Pick<SheetProps, "title" | "onClose" | "holdOpen"> {
	text?: string;
}

/** A question with Back and one answer, for what happens on the phone alone. */
export function ConfirmSheet({
	text,
	confirm,
	children,
	...sheet
}: PropsWithChildren<QuestionProps & { confirm: ButtonProps }>) {
	const { t } = useTranslation();
	return (
		<Sheet
			{...sheet}
			footer={
				<ButtonRow>
					<Button label={t("back")} look="outline" onPress={sheet.onClose} />
					<Button {...confirm} />
				</ButtonRow>
			}
		>
			{!!text && (
				<Text color="hint" centred>
					{text}
				</Text>
			)}
			{children}
		</Sheet>
	);
}

interface FormSheetProps extends QuestionProps {
	form: FormStatus;
	submitLabel: string;
	danger?: boolean;
}

/** Confirms a write, with any fields it needs. A failure shows inside, as a sheet covers a flash. */
export function FormSheet({
	form,
	submitLabel,
	danger,
	children,
	...sheet
}: PropsWithChildren<FormSheetProps>) {
	return (
		<ConfirmSheet
			{...sheet}
			holdOpen={form.changed || form.busy}
			confirm={{ label: submitLabel, danger, action: form, onPress: form.submit }}
		>
			{children}
			<FormProblem form={form} />
		</ConfirmSheet>
	);
}
