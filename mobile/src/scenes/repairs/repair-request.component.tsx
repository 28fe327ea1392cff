import { type RepairPayer, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { RequestViewProps } from "../../app/area";
import { Button, Card, Notice, Row } from "../../components";
import { PayButton } from "../../components/payment";
import { PhotoStrip } from "../../components/photos";
import { RatingCard } from "../../components/rating/rating-card.component";
import { PayerChoice } from "../../layouts/repairs/payer-choice.component";
import { QuoteCard } from "../../layouts/repairs/quote-card.component";
import {
	AcceptSheet,
	DeclineSheet,
	DoneSheet,
} from "../../layouts/repairs/repair-sheets.component";
import { stagesAhead } from "../../layouts/repairs/stages";
import { RequestFrame } from "../../layouts/requests/request-frame.component";
import { useShowRequest } from "../../layouts/requests/use-show-request";
import { joinParts } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";
import { useMembership } from "../../store/session";

const sheets = { accept: AcceptSheet, decline: DeclineSheet, complete: DoneSheet };

export function RepairRequestDetail({ request, query }: RequestViewProps<"repair">) {
	const { t } = useTranslation("repairs");
	const { id, status, actions, quoteTotal } = request;
	const isMine = useMembership().member.id === request.requesterId;
	const open = useOpen();
	const showRequest = useShowRequest();
	const [payer, setPayer] = useState<RepairPayer>("requester");
	const [sheet, setSheet] = useState<keyof typeof sheets>();
	const OpenSheet = sheet && sheets[sheet];
	const lastStep = request.timeline.at(-1);
	const showsQuoteFirst = actions.includes("accept") || actions.includes("pay");

	const opener = (step: keyof typeof sheets) => (
		<Button
			key={step}
			look={step === "decline" ? "outline" : "filled"}
			label={t(`${step}.button`)}
			needsServer
			onPress={() => setSheet(step)}
		/>
	);
	const buttons = [
		actions.includes("quote") && (
			<Button
				key="quote"
				look={status === "quoted" ? "outline" : "filled"}
				label={t(status === "quoted" ? "quote.change" : "quote.write")}
				needsServer
				onPress={() => open(["RepairQuote", { id }])}
			/>
		),
		...(["decline", "accept", "complete"] as const).map(
			(step) => actions.includes(step) && opener(step),
		),
		actions.includes("pay") && quoteTotal && (
			<PayButton
				key="pay"
				route={routes.payRepair}
				params={{ id }}
				amount={quoteTotal}
				onPaid={showRequest}
			/>
		),
	].filter(Boolean);

	return (
		<RequestFrame
			request={request}
			query={query}
			summary={request.description}
			stagesAhead={stagesAhead({ ...request, payer: request.payer ?? payer })}
			eventTitles={{ complete: t("complete.event") }}
			approval={{ body: { payer } }}
			buttons={buttons.length > 0 && buttons}
		>
			{lastStep?.action === "decline" && (
				<Notice
					tone="waiting"
					title={t("quote.declined", { name: lastStep.actorName })}
					text={lastStep.note ?? undefined}
				/>
			)}
			{isMine && status === "done" && (
				<RatingCard targetType="repair" targetId={id} question={t("rate")} />
			)}
			{showsQuoteFirst && <QuoteCard repair={request} />}
			<Card>
				<Row
					flush
					icon="map-marker-outline"
					title={request.point}
					subtitle={joinParts(request.buildingName, request.areaName)}
				/>
				{request.photoIds.length > 0 && <PhotoStrip ids={request.photoIds} />}
			</Card>
			{actions.includes("approve") && (
				<PayerChoice requesterName={request.requesterName} value={payer} onChange={setPayer} />
			)}
			{!showsQuoteFirst && <QuoteCard repair={request} />}
			{OpenSheet && <OpenSheet request={request} onClose={() => setSheet(undefined)} />}
		</RequestFrame>
	);
}
