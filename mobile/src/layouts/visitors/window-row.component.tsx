import { useTranslation } from "react-i18next";

import { Row } from "../../components";
import { formatEnd, formatWhen } from "../../locales/format-schedule";

export function WindowRow({ from, to }: { from: string; to: string }) {
	const { t } = useTranslation("visitors");
	return (
		<Row
			icon="calendar-clock-outline"
			title={formatWhen(from)}
			subtitle={t("untilTime", { time: formatEnd(from, to) })}
		/>
	);
}
