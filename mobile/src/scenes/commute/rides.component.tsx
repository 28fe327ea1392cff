import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { ListScreen, Loaded, ScrollScreen } from "../../components";
import { RideDetails } from "../../layouts/commute/ride-details.component";
import { RideRow } from "../../layouts/commute/ride-row.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useList, useRecord } from "../../store/queries";

export function RideScene({ route: { params } }: SceneProps<"BusRide">) {
	const { t } = useTranslation("commute");
	const query = useRecord(routes.getSeatBooking, { params });
	return (
		<Loaded query={query} title={t("pass.title")}>
			{(booking) => (
				<ScrollScreen title={t("pass.title")} query={query}>
					<RideDetails booking={booking} />
				</ScrollScreen>
			)}
		</Loaded>
	);
}

export function PastRidesScene() {
	const { t } = useTranslation("commute");
	return (
		<ListScreen
			title={t("pass.past")}
			list={useList(routes.listSeatBookings, { query: { view: "past" } })}
			renderItem={(booking) => <RideRow booking={booking} />}
			empty={{ icon: "history", title: t("pass.noPast"), text: t("pass.noPastHint") }}
		/>
	);
}
