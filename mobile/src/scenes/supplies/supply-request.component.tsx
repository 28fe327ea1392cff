import { returnableQty, setAsideQty } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { RequestViewProps } from "../../app/area";
import { Button, Card, Text } from "../../components";
import { QrCode } from "../../components/scanner";
import { RequestFrame } from "../../layouts/requests/request-frame.component";
import {
	HandOverSheet,
	LinesToHandOver,
	ReleaseSheet,
} from "../../layouts/storeroom/hand-over.component";
import { ReturnSheet } from "../../layouts/storeroom/return-sheet.component";
import { LinesToApprove, mostToApprove } from "../../layouts/supplies/lines-to-approve.component";
import { RequestLines } from "../../layouts/supplies/request-lines.component";
import { useQuantities } from "../../layouts/supplies/use-quantities";
import { useOpen } from "../../navigation/stack-params";
import { useMembership } from "../../store/session";

export function SupplyRequestDetail({ request, query }: RequestViewProps<"supply">) {
	const { t } = useTranslation("supplies");
	const open = useOpen();
	const { id, lines, status, actions, pickupCode } = request;
	const isMine = useMembership().member.id === request.requesterId;
	const isOpen = status === "submitted" || status === "approved";
	const toApprove = useQuantities(lines, (line) => line.qty);
	const toHandOver = useQuantities(lines, setAsideQty);
	const [sheet, setSheet] = useState<"handOver" | "release" | "return">();
	const sheetProps = { request, onClose: () => setSheet(undefined) };

	const buttons = [
		actions.includes("release") && (
			<Button
				key="release"
				look="outline"
				danger
				label={t("release.button")}
				needsServer
				onPress={() => setSheet("release")}
			/>
		),
		actions.includes("complete") && (
			<Button
				key="handOver"
				label={t(toHandOver.changed ? "request.handOverFewer" : "request.handOver")}
				disabled={
					toHandOver.allZero || lines.some((line) => toHandOver.of(line) > setAsideQty(line))
				}
				needsServer
				onPress={() => setSheet("handOver")}
			/>
		),
		actions.includes("return") && lines.some(returnableQty) && (
			<Button
				key="return"
				look="outline"
				label={t("return.button")}
				needsServer
				onPress={() => setSheet("return")}
			/>
		),
		isMine && !isOpen && (
			<Button
				key="again"
				label={t("again.title")}
				onPress={() => open(["RequestSuppliesAgain", { id }])}
			/>
		),
	].filter(Boolean);

	return (
		<RequestFrame
			request={request}
			query={query}
			summary={request.reason}
			stagesAhead={isOpen ? [{ title: t("request.pickup") }] : []}
			eventTitles={{ complete: t("request.handedOver") }}
			approval={{
				label: toApprove.changed ? t("request.approveChanged") : undefined,
				body: toApprove.asBody,
				disabled:
					toApprove.allZero || lines.some((line) => toApprove.of(line) > mostToApprove(line)),
			}}
			buttons={buttons.length > 0 && buttons}
		>
			{!!pickupCode && (
				<Card>
					<QrCode label={t("request.pickupCode")} code={pickupCode} />
					<Text variant="caption" centred>
						{t("request.showCode")}
					</Text>
				</Card>
			)}
			{actions.includes("approve") ? (
				<LinesToApprove request={request} quantities={toApprove} />
			) : actions.includes("complete") ? (
				<LinesToHandOver request={request} quantities={toHandOver} />
			) : (
				<RequestLines request={request} />
			)}
			{sheet === "handOver" && <HandOverSheet {...sheetProps} quantities={toHandOver} />}
			{sheet === "release" && <ReleaseSheet {...sheetProps} />}
			{sheet === "return" && <ReturnSheet {...sheetProps} />}
		</RequestFrame>
	);
}
