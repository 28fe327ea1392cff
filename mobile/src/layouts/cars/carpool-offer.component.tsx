import { type RequestDetail, type RequestOf, type Ride, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Button, Card, Row } from "../../components";
import { formatTime, joinParts } from "../../locales/format";
import { useAction } from "../../store/use-action";

interface CarpoolOfferProps {
	request: RequestOf<"car">;
	ride: Ride;
	onJoined: (request: RequestDetail) => void;
}

export function CarpoolOffer({ request, ride, onJoined }: CarpoolOfferProps) {
	const { t } = useTranslation("cars");
	const join = useAction(routes.assignCar, { onDone: onJoined });
	const seatsLeft = ride.vehicle.seats - ride.passengers;
	const obstacle =
		ride.hitch === "maintenance" ? ride.hitch : seatsLeft < request.passengers && "seats";
	return (
		<Card>
			<Row
				flush
				icon="car-multiple"
				title={joinParts(
					formatTime(ride.startsAt),
					ride.requests.map(({ requesterName }) => requesterName).join(", "),
				)}
				subtitle={joinParts(
					ride.vehicle.plate,
					ride.driver.name,
					t("assign.seatsLeft", { count: seatsLeft }),
				)}
			/>
			<Button
				look="outline"
				label={t(obstacle ? `assign.obstacle.${obstacle}` : "assign.join")}
				disabled={!!obstacle}
				action={join}
				onPress={() => join.run({ params: { id: request.id }, body: { rideId: ride.id } })}
			/>
		</Card>
	);
}
