import { routes, type SupplyLine } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { RequestViewProps } from "../../app/area";
import { Button, FormSheet, Notice, useRouteForm } from "../../components";
import { RequestFrame } from "../../layouts/requests/request-frame.component";
import type { StepSheetProps } from "../../layouts/requests/step-sheets.component";
import { useShowRequest } from "../../layouts/requests/use-show-request";
import { LinesToApprove, RequestLines } from "../../layouts/supplies/request-lines.component";
import { useMembership } from "../../store/session";

function HandOverSheet({ request, onClose }: StepSheetProps) {
	const { t } = useTranslation("supplies");
	const form = useRouteForm(routes.completeRequest, {
		params: { id: request.id },
		onDone: useShowRequest(onClose),
	});
	return (
		<FormSheet
			title={t("request.handOverTitle", { number: request.number })}
			text={t("request.handOverText", { name: request.requesterName })}
			form={form}
			submitLabel={t("request.handOver")}
			onClose={onClose}
		/>
	);
}

export function SupplyRequestDetail({ request, query }: RequestViewProps<"supply">) {
	const { t } = useTranslation("supplies");
	const { lines, status, actions } = request;
	const isMine = useMembership().member.id === request.requesterId;
	const [handingOver, setHandingOver] = useState(false);

	const [lowered, setLowered] = useState<Record<string, number>>({});
	const qtyOf = (line: SupplyLine) => lowered[line.itemId] ?? line.qty;
	const mayApprove = actions.includes("approve");
	const nothingLeft = mayApprove && lines.every((line) => qtyOf(line) === 0);

	return (
		<RequestFrame
			request={request}
			query={query}
			summary={request.reason}
			stagesAhead={
				status === "submitted" || status === "approved" ? [{ title: t("request.pickup") }] : []
			}
			eventTitles={{ complete: t("request.handedOver") }}
			approval={{
				label: lines.some((line) => qtyOf(line) !== line.qty)
					? t("request.approveChanged")
					: undefined,
				body: { lines: lines.map((line) => ({ itemId: line.itemId, qty: qtyOf(line) })) },
				disabled: nothingLeft || lines.some((line) => qtyOf(line) > Math.min(line.qty, line.stock)),
			}}
			buttons={
				actions.includes("complete") && (
					<Button label={t("request.handOver")} needsServer onPress={() => setHandingOver(true)} />
				)
			}
		>
			{isMine && status === "approved" && (
				<Notice
					tone="info"
					icon="package-variant-closed-check"
					text={t("request.readyHint", { number: request.number })}
				/>
			)}
			{mayApprove ? (
				<LinesToApprove
					lines={lines}
					qtyOf={qtyOf}
					onChange={(line, qty) => setLowered({ ...lowered, [line.itemId]: qty })}
				/>
			) : (
				<RequestLines lines={lines} />
			)}
			{nothingLeft && <Notice tone="waiting" text={t("request.nothingLeft")} />}
			{handingOver && <HandOverSheet request={request} onClose={() => setHandingOver(false)} />}
		</RequestFrame>
	);
}
