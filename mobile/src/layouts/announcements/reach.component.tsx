import type { AnnouncementDetail } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Card, Divider, Figures, Row, Section } from "../../components";
import { formatNumber } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";

/** Draws nothing for someone whom the server gave no figures. */
export function Reach({ announcement }: { announcement: AnnouncementDetail }) {
	const { id, readRatePct, readCount = 0, deliveredCount = 0, audienceSize = 0 } = announcement;
	const { t } = useTranslation("announcements");
	const open = useOpen();
	if (readRatePct === undefined) return null;
	return (
		<Section title={t("reach.title")}>
			<Card>
				<Figures
					figures={[
						{ value: `${formatNumber(readRatePct)}%`, label: t("reach.rate") },
						{ value: formatNumber(readCount), label: t("reach.read") },
						{ value: formatNumber(deliveredCount), label: t("reach.delivered") },
						{ value: formatNumber(audienceSize), label: t("reach.audience") },
					]}
				/>
				<Divider />
				<Row
					flush
					icon="account-clock-outline"
					title={t("reach.nonReaders")}
					subtitle={t("reach.people", { count: audienceSize - readCount })}
					onPress={() => open(["AnnouncementNonReaders", { id }])}
				/>
			</Card>
		</Section>
	);
}
