import type { RunState, SeatBooking } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Chip, type Tone } from "../../components";

const statusTones: Record<SeatBooking["status"], Tone> = {
	booked: "info",
	boarded: "done",
	noShow: "waiting",
	cancelled: "refused",
};

export function SeatChip({ status }: Pick<SeatBooking, "status">) {
	const { t } = useTranslation("commute");
	return <Chip label={t(`status.${status}`)} tone={statusTones[status]} />;
}

const stateTones: Record<RunState, Tone> = {
	upcoming: "neutral",
	boarding: "done",
	underWay: "info",
	over: "neutral",
	cancelled: "refused",
};

export function RunChip({ state }: { state: RunState }) {
	const { t } = useTranslation("commute");
	return <Chip label={t(`state.${state}`)} tone={stateTones[state]} />;
}
