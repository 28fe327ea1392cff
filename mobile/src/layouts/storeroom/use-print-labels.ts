import type { SupplyItem } from "@purser/contract";
import { t } from "i18next";
import { useState } from "react";

import { showFailure } from "../../components";
import { failureOf } from "../../services/api/failure";
import { useServices } from "../../services/services-context";
import { labelSheetsHtml, sheetMarginMm } from "./label-sheets";

/** `print` makes a PDF and opens the share sheet. It resolves to whether that worked. */
export function usePrintLabels() {
	const { documents } = useServices();
	const [busy, setBusy] = useState(false);

	async function share(labels: readonly SupplyItem[]) {
		const html = await labelSheetsHtml(labels);
		const file = await documents.print({
			name: `${t("supplies:labels.title")}.pdf`,
			html,
			marginMm: sheetMarginMm,
		});
		await file.share();
	}

	async function print(labels: readonly SupplyItem[]) {
		setBusy(true);
		const failure = await share(labels).catch(failureOf);
		setBusy(false);
		if (failure) showFailure(failure);
		return !failure;
	}

	return { print, busy };
}
