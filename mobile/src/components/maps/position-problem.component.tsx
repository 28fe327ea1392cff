import { useTranslation } from "react-i18next";

import type { PositionProblemName } from "../../services/maps/maps";
import { useServices } from "../../services/services-context";
import { Notice } from "../feedback/notice.component";

export function PositionProblem({ problem }: { problem: PositionProblemName | undefined }) {
	const { t } = useTranslation("places");
	const { openSettings } = useServices().maps;
	if (!problem) return null;
	const settings = openSettings && { label: t("position.settings"), onPress: openSettings };
	return (
		<Notice
			tone="waiting"
			icon="crosshairs-off"
			text={t(`position.problem.${problem}`)}
			button={problem === "denied" ? settings : undefined}
		/>
	);
}
