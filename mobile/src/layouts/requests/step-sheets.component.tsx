import { type RequestBase, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { FormSheet, TextField, useRouteForm } from "../../components";
import { firstNameOf } from "../../locales/format";
import { useShowRequest } from "./use-show-request";

export interface StepSheetProps<Request = RequestBase> {
	request: Request;
	onClose: () => void;
}

export function RejectSheet({ request, onClose }: StepSheetProps) {
	const { t } = useTranslation("requests");
	const form = useRouteForm(routes.rejectRequest, {
		params: { id: request.id },
		defaults: { reason: "" },
		onDone: useShowRequest(onClose),
	});
	return (
		<FormSheet
			title={t("reject.title", { number: request.number })}
			form={form}
			submitLabel={t("reject.button")}
			danger
			onClose={onClose}
		>
			<TextField
				form={form}
				name="reason"
				label={t("reject.reason")}
				hint={t("reject.hint", { name: firstNameOf(request.requesterName) })}
				multiline
			/>
		</FormSheet>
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
