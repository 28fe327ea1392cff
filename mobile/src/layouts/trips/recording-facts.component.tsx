import { useTranslation } from "react-i18next";

import { Row, RowCard } from "../../components";

const facts = [
	{ name: "recorded", icon: "map-marker-path" },
	{ name: "background", icon: "cellphone-lock" },
	{ name: "visible", icon: "shield-lock-outline" },
	{ name: "battery", icon: "battery-charging-outline" },
] as const;

/** What someone must know before their location is recorded. */
export function RecordingFacts() {
	const { t } = useTranslation("trips");
	return (
		<RowCard>
			{facts.map(({ name, icon }) => (
				<Row
					key={name}
					icon={icon}
					title={t(`intro.${name}.title`)}
					subtitle={t(`intro.${name}.text`)}
				/>
			))}
		</RowCard>
	);
}
