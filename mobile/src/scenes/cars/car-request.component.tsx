import { type RequestStatus, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { RequestViewProps } from "../../app/area";
import { Button } from "../../components";
import { RatingCard } from "../../components/rating/rating-card.component";
import { departureOf, PeopleCard, RouteCard } from "../../layouts/cars/car-request-cards.component";
import { RideStepSheet } from "../../layouts/cars/ride-step-sheet.component";
import { ReasonSheet } from "../../layouts/requests/reason-sheet.component";
import { RequestFrame } from "../../layouts/requests/request-frame.component";
import { useOpen } from "../../navigation/stack-params";
import { useMembership } from "../../store/session";

const stagesAhead: Partial<Record<RequestStatus, ("dispatch" | "ride" | "end")[]>> = {
	submitted: ["dispatch", "ride"],
	approved: ["dispatch", "ride"],
	dispatched: ["ride"],
	inProgress: ["end"],
};

export function CarRequestDetail({ request, query }: RequestViewProps<"car">) {
	const { t } = useTranslation("cars");
	const open = useOpen();
	const { member } = useMembership();
	const { id, status, actions } = request;
	const [sheet, setSheet] = useState<"callOff" | "start" | "end">();
	const closeSheet = () => setSheet(undefined);

	const riderIds = [request.requesterId, ...request.coRiderIds];
	const mayRate =
		status === "completed" && riderIds.includes(member.id) && request.driverId !== member.id;
	const rideStep = actions.includes("start") ? "start" : actions.includes("complete") && "end";

	const buttons = [
		actions.includes("call-off") && (
			<Button
				key="callOff"
				look="outline"
				danger
				label={t("callOff.button")}
				needsServer
				onPress={() => setSheet("callOff")}
			/>
		),
		actions.includes("assign") && (
			<Button
				key="assign"
				label={t(request.ride ? "assign.again" : "assign.title")}
				needsServer
				onPress={() => open(["AssignCar", { id }])}
			/>
		),
		rideStep && (
			<Button
				key="ride"
				label={t(`${rideStep}.button`)}
				needsServer
				onPress={() => setSheet(rideStep)}
			/>
		),
	].filter(Boolean);

	return (
		<RequestFrame
			request={request}
			query={query}
			summary={request.purpose}
			stagesAhead={stagesAhead[status]?.map((stage) => ({ title: t(`request.stage.${stage}`) }))}
			eventTitles={{
				start: t("request.started"),
				complete: t("request.ended"),
				release: t("request.released"),
			}}
			buttons={buttons.length > 0 && buttons}
		>
			{mayRate && <RatingCard targetType="car" targetId={id} question={t("request.howWasIt")} />}
			<RouteCard request={request} />
			<PeopleCard request={request} />
			{sheet === "callOff" && (
				<ReasonSheet
					route={routes.callOffCar}
					requestId={id}
					title={t("callOff.title", { number: request.number })}
					hint={t("callOff.hint")}
					submitLabel={t("callOff.button")}
					onClose={closeSheet}
				/>
			)}
			{(sheet === "start" || sheet === "end") && (
				<RideStepSheet
					step={sheet}
					requestId={id}
					plannedAt={departureOf(request)}
					onClose={closeSheet}
				/>
			)}
		</RequestFrame>
	);
}
