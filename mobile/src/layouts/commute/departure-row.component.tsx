import { type BusRun, isYetToLeave, routes, runKeyOf } from "@purser/contract";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, Icon, Row, showDone } from "../../components";
import { formatTimeOfDay } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";
import { selectOnline } from "../../store/connection.slice";
import { useAppSelector } from "../../store/store";
import { useAction } from "../../store/use-action";
import { RunChip } from "./chips.component";
import { nameAndTime } from "./commute-words";
import { Pill } from "./pill.component";

export type Booker = ReturnType<typeof useBooker>;

/** One for a whole list, as its rows are recycled. */
export function useBooker() {
	const { t } = useTranslation("commute");
	const [runId, setRunId] = useState<string>();
	const action = useAction(routes.bookSeat, {
		onDone: (booking) => showDone(t("timetable.booked", nameAndTime(booking))),
	});
	return {
		busyWith: action.busy ? runId : undefined,
		book(run: BusRun) {
			if (action.busy) return;
			setRunId(run.id);
			action.run({ body: runKeyOf(run) });
		},
	};
}

interface DepartureRowProps {
	run: BusRun;
	booker: Booker;
	/** A further control at the end of the row. */
	extra?: ReactNode;
}

export function DepartureRow({ run, booker, extra }: DepartureRowProps) {
	const { t } = useTranslation("commute");
	const open = useOpen();
	const online = useAppSelector(selectOnline);
	const { state, seatsLeft: count, ownBookingId: id } = run;
	const row = {
		title: formatTimeOfDay(run.departure),
		subtitle: count > 0 ? t("timetable.seatsLeft", { count }) : t("timetable.noSeats"),
		control: extra,
	};

	if (id) {
		const trailing = (
			<>
				<Chip label={t("status.booked")} tone="done" />
				<Icon name="qrcode" />
			</>
		);
		return <Row {...row} trailing={trailing} onPress={() => open(["BusRide", { id }])} />;
	}
	if (!isYetToLeave(state)) {
		return <Row {...row} subtitle={run.cancelReason} trailing={<RunChip state={state} />} />;
	}
	if (count === 0)
		return <Row {...row} trailing={<Chip label={t("timetable.full")} tone="waiting" />} />;
	return (
		<Row
			{...row}
			control={
				<>
					<Pill
						text={t("timetable.book")}
						aria-label={t("timetable.bookRun", nameAndTime(run))}
						busy={booker.busyWith === run.id}
						disabled={!online}
						onPress={() => booker.book(run)}
					/>
					{extra}
				</>
			}
		/>
	);
}
