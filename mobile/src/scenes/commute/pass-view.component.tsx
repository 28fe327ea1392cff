import { routes } from "@purser/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Pending, RowCard, Screen, ScrollScreen, Section } from "../../components";
import { RideDetails } from "../../layouts/commute/ride-details.component";
import { RideRow } from "../../layouts/commute/ride-row.component";
import { useOpen } from "../../navigation/stack-params";
import { useList, useRecord } from "../../store/queries";
import { currentRide } from "./current-ride";

export function PassView({ tabs, onBook }: { tabs: ReactNode; onBook: () => void }) {
	const { t } = useTranslation("commute");
	const open = useOpen();
	const query = useList(routes.listSeatBookings);
	const toRate = useRecord(routes.getHome).data?.busRideToRate;
	const rides = [
		...(toRate ? [toRate] : []),
		...(query.data ?? []).filter(({ id }) => id !== toRate?.id),
	];
	const shown = currentRide(query.data) ?? rides[0];
	const others = rides.filter(({ id }) => id !== shown?.id);

	const past = { label: t("pass.past"), onPress: () => open(["PastBusRides"]) };
	const frame = {
		title: t("title"),
		top: tabs,
		query,
		headerButtons: [{ icon: "history" as const, ...past }],
	};

	if (!query.data || !shown) {
		return (
			<Screen {...frame}>
				{query.data ? (
					<EmptyState
						icon="qrcode"
						title={t("pass.none")}
						text={t("pass.noneHint")}
						buttons={[{ label: t("pass.bookSeat"), onPress: onBook }]}
					/>
				) : (
					<Pending query={query} />
				)}
			</Screen>
		);
	}
	return (
		<ScrollScreen {...frame}>
			<RideDetails key={shown.id} booking={shown} />
			{others.length > 0 && (
				<Section title={t("pass.others")}>
					<RowCard>
						{others.map((booking) => (
							<RideRow key={booking.id} booking={booking} />
						))}
					</RowCard>
				</Section>
			)}
		</ScrollScreen>
	);
}
