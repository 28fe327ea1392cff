import { routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FormSheet, useRouteForm } from "../../components";
import { useMoney } from "../../components/payment";
import { firstNameOf } from "../../locales/format";
import { ReasonSheet } from "../requests/reason-sheet.component";
import type { StepSheetProps } from "../requests/step-sheets.component";
import { useShowRequest } from "../requests/use-show-request";
import { isFree, type Repair } from "./stages";

export function AcceptSheet({ request, onClose }: StepSheetProps<Repair>) {
	const { t } = useTranslation("repairs", { keyPrefix: "accept" });
	const money = useMoney();
	// The total that was read is the one accepted, even if a poll brings another meanwhile.
	const [quoteTotal] = useState(request.quoteTotal ?? "0");
	const form = useRouteForm(routes.acceptQuote, {
		params: { id: request.id },
		defaults: { quoteTotal },
		onDone: useShowRequest(onClose),
	});
	return (
		<FormSheet
			title={t("title", { total: money(quoteTotal) })}
			text={t(isFree({ quoteTotal }) ? "free" : (request.payer ?? "requester"))}
			form={form}
			submitLabel={t("button")}
			onClose={onClose}
		/>
	);
}

export function DeclineSheet({ request, onClose }: StepSheetProps) {
	const { t } = useTranslation("repairs", { keyPrefix: "decline" });
	return (
		<ReasonSheet
			route={routes.declineQuote}
			requestId={request.id}
			title={t("title")}
			hint={t("hint")}
			submitLabel={t("button")}
			onClose={onClose}
		/>
	);
}

export function DoneSheet({ request, onClose }: StepSheetProps) {
	const { t } = useTranslation("repairs", { keyPrefix: "complete" });
	const form = useRouteForm(routes.completeRequest, {
		params: { id: request.id },
		onDone: useShowRequest(onClose),
	});
	return (
		<FormSheet
			title={t("title", { number: request.number })}
			text={t("text", { name: firstNameOf(request.requesterName) })}
			form={form}
			submitLabel={t("button")}
			onClose={onClose}
		/>
	);
}
