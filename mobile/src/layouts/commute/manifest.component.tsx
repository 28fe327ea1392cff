import type { BusManifest, BusRun } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Avatar, Card, Figures, Notice, Row, RowCard, Section, Text } from "../../components";
import { formatNumber } from "../../locales/format";
import { useOrgToday } from "../../store/use-org-today";
import { RunChip, SeatChip } from "./chips.component";
import { formatBoarding, formatRunTime } from "./commute-words";

export function RunSummary({ run }: { run: BusRun }) {
	const { t } = useTranslation("commute");
	return (
		<>
			<Card>
				<Row
					flush
					icon="bus"
					title={run.routeName}
					subtitle={formatRunTime(run, useOrgToday())}
					trailing={<RunChip state={run.state} />}
				/>
				<Figures
					figures={[
						{ value: formatNumber(run.booked), label: t("run.booked") },
						{ value: formatNumber(run.aboard), label: t("run.aboard") },
						{ value: formatNumber(run.seatsLeft), label: t("run.free") },
					]}
				/>
			</Card>
			{!!run.cancelReason && (
				<Notice tone="refused" title={t("run.cancelled")} text={run.cancelReason} />
			)}
		</>
	);
}

export function Riders({ riders }: Pick<BusManifest, "riders">) {
	const { t } = useTranslation("commute");
	return (
		<Section title={t("run.riders")}>
			<RowCard>
				{riders.map((rider) => (
					<Row
						key={rider.id}
						leading={<Avatar name={rider.name} />}
						title={rider.name}
						subtitle={formatBoarding(rider)}
						trailing={<SeatChip status={rider.status} />}
					/>
				))}
			</RowCard>
			{riders.length === 0 && (
				<Card>
					<Text color="hint">{t("run.noRiders")}</Text>
				</Card>
			)}
		</Section>
	);
}
