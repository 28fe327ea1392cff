import type { Ride } from "@purser/contract";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar, Chip, Divider, Notice, Row, Text } from "../../components";
import { joinParts } from "../../locales/format";
import { formatEnd, formatWhen } from "../../locales/format-schedule";
import { useOpen } from "../../navigation/stack-params";
import { useMembership } from "../../store/session";
import { Itinerary } from "./itinerary.component";

/** The inside of a ride's card in a list. Its children are its buttons. */
export function RideCard({ ride, children }: PropsWithChildren<{ ride: Ride }>) {
	const { t } = useTranslation("cars");
	const open = useOpen();
	const { status, vehicle, driver, hitch } = ride;
	const drivesIt = useMembership().member.id === driver.id;

	return (
		<View style={styles.card}>
			<View>
				<View style={styles.heading}>
					<Text variant="heading">{formatWhen(ride.startsAt)}</Text>
					{status === "inProgress" && <Chip tone="done" label={t("ride.underWay")} />}
					{status === "planned" && ride.requests.length > 1 && (
						<Chip tone="info" label={t("ride.carpool")} />
					)}
				</View>
				<Text variant="caption">
					{joinParts(
						vehicle.plate,
						drivesIt ? vehicle.model : driver.name,
						status !== "completed" &&
							t("ride.backBy", { time: formatEnd(ride.startsAt, ride.endsAt) }),
					)}
				</Text>
			</View>
			{hitch && (
				<Notice
					tone="waiting"
					text={t(`ride.${hitch}`, { plate: vehicle.plate, name: driver.name })}
				/>
			)}
			<Itinerary legs={ride.legs} />
			<View style={styles.riders}>
				<Divider />
				{ride.requests.map(({ id, requesterName, coRiderNames, passengers, purpose }) => (
					<Row
						key={id}
						leading={<Avatar name={requesterName} />}
						title={[requesterName, ...coRiderNames].join(", ")}
						subtitle={joinParts(t("passengers", { count: passengers }), purpose)}
						onPress={() => open(["Request", { id }])}
					/>
				))}
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	card: { gap: 12, paddingVertical: 14 },
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 8,
	},
	riders: { marginBottom: -12 },
});
