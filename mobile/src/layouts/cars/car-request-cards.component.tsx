import type { RequestOf } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Avatar, Card, Row, RowCard } from "../../components";
import { joinParts } from "../../locales/format";
import { formatEnd, formatWhen } from "../../locales/format-schedule";
import { Itinerary } from "./itinerary.component";
import { VehicleRow } from "./vehicle-row.component";

type CarRequest = RequestOf<"car">;

/** In a carpool this can be earlier than the request asked. */
export const departureOf = ({ ride, legs, backBy }: CarRequest): string =>
	(ride?.legs ?? legs)[0]?.at ?? backBy;

export function RouteCard({ request }: { request: CarRequest }) {
	const { t } = useTranslation("cars");
	const departure = departureOf(request);
	return (
		<Card>
			<Row
				flush
				icon="calendar-clock-outline"
				title={formatWhen(departure)}
				subtitle={joinParts(
					t("passengers", { count: request.passengers }),
					t("ride.backBy", { time: formatEnd(departure, request.backBy) }),
				)}
			/>
			<Itinerary legs={request.ride?.legs ?? request.legs} />
		</Card>
	);
}

export function PeopleCard({ request: { ride, coRiders, carpool } }: { request: CarRequest }) {
	const { t } = useTranslation("cars");
	const sharedWith = ride?.sharedWith.join(", ");
	return (
		<RowCard>
			{ride && <VehicleRow vehicle={ride.vehicle} />}
			{ride && (
				<Row
					leading={<Avatar name={ride.driver.name} />}
					title={ride.driver.name}
					subtitle={t("driver")}
				/>
			)}
			{coRiders.length > 0 && (
				<Row
					icon="account-multiple-outline"
					title={coRiders.map(({ name }) => name).join(", ")}
					subtitle={t("request.coRiders", { count: coRiders.length })}
				/>
			)}
			{carpool && (
				<Row
					icon="car-multiple"
					title={sharedWith || t("request.openToCarpool")}
					subtitle={sharedWith && t("request.sharesRide")}
				/>
			)}
		</RowCard>
	);
}
