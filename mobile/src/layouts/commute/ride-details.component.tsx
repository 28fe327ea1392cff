import { routes, type SeatBooking, takesRiders } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow, Card, Notice, RemoveSheet, Text, Trail } from "../../components";
import { RatingCard } from "../../components/rating/rating-card.component";
import { formatLongDay, formatTimeOfDay, joinParts } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";
import { getStopMark } from "./stop-mark";
import { Ticket } from "./ticket.component";

function RideEnds({ booking }: { booking: SeatBooking }) {
	const { t } = useTranslation("commute");
	const stops =
		useRecord(routes.getBusRoute, { params: { id: booking.routeId } }).data?.stops ?? [];
	const [first, last] = [stops[0], stops.at(-1)];
	if (!first || !last) return null;
	const endNote = joinParts(t("route.end"), t("route.stopCount", { count: stops.length }));
	return (
		<Card>
			<Trail
				label={t("route.stops")}
				stops={[
					{
						...getStopMark(0, 2),
						title: first.name,
						notes: [t("route.start")],
						time: formatTimeOfDay(booking.departure),
					},
					{ ...getStopMark(1, 2), title: last.name, notes: [endNote] },
				]}
			/>
		</Card>
	);
}

/** A booking's ticket, and what its rider can do now. */
export function RideDetails({ booking }: { booking: SeatBooking }) {
	const { t } = useTranslation("commute");
	const open = useOpen();
	const [cancelling, setCancelling] = useState(false);
	const { id, routeId, status, runState, canCancel } = booking;
	const isOnTheRoad = takesRiders(runState) && status !== "cancelled";
	const close = () => setCancelling(false);

	return (
		<>
			{isOnTheRoad && status === "noShow" && (
				<Notice tone="waiting" title={t("pass.late")} text={t("pass.lateHint")} />
			)}
			<Ticket booking={booking} />
			{booking.completed && (
				<RatingCard targetType="bus" targetId={id} question={t("pass.question")} />
			)}
			<RideEnds booking={booking} />
			{(canCancel || isOnTheRoad) && (
				<ButtonRow>
					{canCancel && (
						<Button
							look="outline"
							danger
							needsServer
							label={t("pass.cancel")}
							onPress={() => setCancelling(true)}
						/>
					)}
					{isOnTheRoad && (
						<Button
							look="outline"
							label={t("pass.follow")}
							onPress={() =>
								open(["Tabs", { screen: "Commute", params: { view: "live", routeId } }])
							}
						/>
					)}
				</ButtonRow>
			)}
			{status === "booked" && (
				<Text variant="caption" centred>
					{t("pass.cancelClosed")}
				</Text>
			)}
			{cancelling && (
				<RemoveSheet
					route={routes.cancelSeatBooking}
					params={{ id }}
					title={t("pass.cancelTitle", { name: booking.routeName })}
					text={joinParts(formatLongDay(booking.date), formatTimeOfDay(booking.departure))}
					submitLabel={t("pass.cancel")}
					doneText={t("pass.cancelled")}
					onClose={close}
					onRemoved={close}
				/>
			)}
		</>
	);
}
