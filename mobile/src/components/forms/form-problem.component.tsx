import { useTranslation } from "react-i18next";

import { Notice } from "../feedback/notice.component";
import type { FormStatus } from "./use-route-form";

export function FormProblem({ form: { problem, submit } }: { form: FormStatus }) {
	const { t } = useTranslation();
	if (!problem) return null;
	return (
		<Notice
			tone="refused"
			text={problem.text}
			button={problem.canRetry ? { label: t("retry"), onPress: submit } : undefined}
		/>
	);
}
