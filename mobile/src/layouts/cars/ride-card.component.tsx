import type { Ride } from "@purser/contract";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar, Chip, Divider, Inline, Notice, Row, Text, useNow } from "../../components";
import { joinParts } from "../../locales/format";
import { formatEnd, formatWhen } from "../../locales/format-schedule";
import { useOpen } from "../../navigation/stack-params";
import { useMembership } from "../../store/session";
import { Itinerary } from "./itinerary.component";
import { NumberPlate } from "./number-plate.component";

function RideChip({ ride: { status, startsAt, endsAt, requests } }: { ride: Ride }) {
	const { t } = useTranslation("cars");
	const now = useNow(60_000);
	if (status === "completed") return null;
	if (status === "inProgress") {
		const isOverdue = now > Date.parse(endsAt);
		return (
			<Chip
				tone={isOverdue ? "refused" : "done"}
				label={t(isOverdue ? "ride.overdue" : "ride.underWay")}
			/>
		);
	}
	if (now > Date.parse(startsAt)) return <Chip tone="waiting" label={t("ride.notStarted")} />;
	return requests.length > 1 && <Chip tone="info" label={t("ride.carpool")} />;
}

/** The inside of a ride's card in a list. Its children are its buttons. */
export function RideCard({ ride, children }: PropsWithChildren<{ ride: Ride }>) {
	const { t } = useTranslation("cars");
	const open = useOpen();
	const { status, vehicle, driver, hitch } = ride;
	const drivesIt = useMembership().member.id === driver.id;

	return (
		<View style={styles.card}>
			<View style={styles.header}>
				<View style={styles.heading}>
					<Text variant="heading">{formatWhen(ride.startsAt)}</Text>
					<RideChip ride={ride} />
				</View>
				<Inline>
					<NumberPlate plate={vehicle.plate} />
					<Text variant="caption">
						{joinParts(
							drivesIt ? vehicle.model : driver.name,
							status !== "completed" &&
								t("ride.backBy", { time: formatEnd(ride.startsAt, ride.endsAt) }),
						)}
					</Text>
				</Inline>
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
	header: { gap: 4 },
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 8,
	},
	riders: { marginBottom: -12 },
});
