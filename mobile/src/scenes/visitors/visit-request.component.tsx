import { type RequestOf, routes } from "@purser/contract";
import { t as translate } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { RequestViewProps } from "../../app/area";
import { Button, Notice, Row, RowCard, Section } from "../../components";
import { ReasonSheet } from "../../layouts/requests/reason-sheet.component";
import { RequestFrame } from "../../layouts/requests/request-frame.component";
import { GateButton } from "../../layouts/visitors/gate-button.component";
import { LinkedRow } from "../../layouts/visitors/linked-row.component";
import { PassCard, SharePassButton } from "../../layouts/visitors/pass.component";
import { WindowRow } from "../../layouts/visitors/window-row.component";
import { formatMoment, joinParts } from "../../locales/format";
import { useStackNavigation } from "../../navigation/stack-params";
import { useMembership } from "../../store/session";

function stagesAhead({ status, checkInAt, onSite }: RequestOf<"visit">) {
	const isDue = status === "submitted" || (status === "approved" && !checkInAt);
	if (isDue) return [{ title: translate("visitors:arrival") }];
	return onSite ? [{ title: translate("visitors:departure") }] : [];
}

function LinkedRequests({ visit }: { visit: RequestOf<"visit"> }) {
	const { t } = useTranslation("visitors");
	const navigation = useStackNavigation();
	const { member } = useMembership();
	// They belong to whoever asked for the visit, so a host who didn't can't open them.
	const mayOpen = member.id === visit.requesterId || member.id !== visit.hostId;
	if (visit.linkedRequests.length === 0) return null;
	return (
		<Section title={t("links.title")}>
			<RowCard>
				{visit.linkedRequests.map((linked) => (
					<LinkedRow
						key={linked.id}
						request={linked}
						onPress={mayOpen ? () => navigation.push("Request", { id: linked.id }) : undefined}
					/>
				))}
			</RowCard>
		</Section>
	);
}

export function VisitDetail({ request: visit, query }: RequestViewProps<"visit">) {
	const { t } = useTranslation("visitors");
	const { actions, onSite, passValid, checkInAt } = visit;
	const [revoking, setRevoking] = useState(false);
	const passCode = visit.status === "approved" && visit.passCode;
	const atGate = actions.includes("check-in") || actions.includes("check-out");

	const buttons = [
		actions.includes("revoke") && (
			<Button
				key="revoke"
				look="outline"
				danger
				label={t("revoke.button")}
				needsServer
				onPress={() => setRevoking(true)}
			/>
		),
		passCode && (
			<SharePassButton key="share" visit={visit} passCode={passCode} isPrimary={!atGate} />
		),
		atGate && <GateButton key="gate" visit={visit} />,
	].filter(Boolean);

	return (
		<RequestFrame
			request={visit}
			query={query}
			stagesAhead={stagesAhead(visit)}
			buttons={buttons.length > 0 && buttons}
		>
			{onSite && !!checkInAt && (
				<Notice
					tone={passValid ? "done" : "refused"}
					title={t("presence.since", { time: formatMoment(checkInAt) })}
					text={passValid ? undefined : t("presence.withoutPass")}
				/>
			)}
			<RowCard>
				<Row
					icon="badge-account-outline"
					title={visit.visitorName}
					subtitle={joinParts(
						visit.visitorCompany,
						t("guestOf", { name: visit.hostName }),
						!passCode && visit.visitorEmail,
					)}
				/>
				<WindowRow {...visit} />
			</RowCard>
			{!!passCode && <PassCard visit={visit} passCode={passCode} />}
			<LinkedRequests visit={visit} />
			{revoking && (
				<ReasonSheet
					route={routes.revokeVisitPass}
					requestId={visit.id}
					title={t("revoke.title", { name: visit.visitorName })}
					text={t("revoke.text")}
					hint={t("revoke.hint")}
					submitLabel={t("revoke.button")}
					onClose={() => setRevoking(false)}
				/>
			)}
		</RequestFrame>
	);
}
