import type { Routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { FormSheet, TextField, useRouteForm } from "../../components";
import { useShowRequest } from "./use-show-request";

interface ReasonSheetProps {
	/** Any step whose body is a reason. */
	route: Omit<Routes["rejectRequest"], "action" | "path"> & { path: `/requests/:id/${string}` };
	requestId: string;
	title: string;
	text?: string;
	/** Who will read the reason. */
	hint: string;
	submitLabel: string;
	onClose: () => void;
}

/** Confirms a step that sets a request back, and asks why. */
export function ReasonSheet({ route, requestId, hint, ...sheet }: ReasonSheetProps) {
	const { t } = useTranslation("requests");
	const form = useRouteForm(route, {
		params: { id: requestId },
		defaults: { reason: "" },
		onDone: useShowRequest(sheet.onClose),
	});
	return (
		<FormSheet {...sheet} form={form} danger>
			<TextField form={form} name="reason" label={t("reject.reason")} hint={hint} multiline />
		</FormSheet>
	);
}
