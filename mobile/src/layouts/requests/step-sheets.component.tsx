import { type RequestBase, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { FormSheet, useRouteForm } from "../../components";
import { firstNameOf } from "../../locales/format";
import { ReasonSheet } from "./reason-sheet.component";
import { useShowRequest } from "./use-show-request";

export interface StepSheetProps<Request = RequestBase> {
	request: Request;
	onClose: () => void;
}

export function RejectSheet({ request, onClose }: StepSheetProps) {
	const { t } = useTranslation("requests");
	return (
		<ReasonSheet
			route={routes.rejectRequest}
			requestId={request.id}
			title={t("reject.title", { number: request.number })}
			hint={t("reject.hint", { name: firstNameOf(request.requesterName) })}
			submitLabel={t("reject.button")}
			onClose={onClose}
		/>
	);
}

export function CancelSheet({ request, onClose }: StepSheetProps) {
	const { t } = useTranslation("requests");
	const form = useRouteForm(routes.cancelRequest, {
		params: { id: request.id },
		onDone: useShowRequest(onClose),
	});
	return (
		<FormSheet
			title={t("cancel.title", { number: request.number })}
			text={t("cancel.text")}
			form={form}
			submitLabel={t("cancel.button")}
			danger
			onClose={onClose}
		/>
	);
}
