import type { SeatBooking } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Chip, Row } from "../../components";
import { Stars } from "../../components/rating/stars.component";
import { useOpen } from "../../navigation/stack-params";
import { useOrgToday } from "../../store/use-org-today";
import { SeatChip } from "./chips.component";
import { formatRunTime } from "./commute-words";

function Outcome({ booking: { stars, completed, status } }: { booking: SeatBooking }) {
	const { t } = useTranslation("commute");
	if (stars !== null) return <Stars value={stars} size={16} />;
	return completed ? <Chip label={t("pass.rate")} tone="info" /> : <SeatChip status={status} />;
}

export function RideRow({ booking }: { booking: SeatBooking }) {
	const open = useOpen();
	return (
		<Row
			icon="bus"
			title={booking.routeName}
			subtitle={formatRunTime(booking, useOrgToday())}
			trailing={<Outcome booking={booking} />}
			onPress={() => open(["BusRide", { id: booking.id }])}
		/>
	);
}
