import { useTranslation } from "react-i18next";

import { Button } from "../basics/button.component";
import { Card, RowCard, Section } from "../basics/card.component";
import { Row } from "../basics/row.component";
import { Text } from "../basics/text.component";
import { ScrollScreen } from "../screens/scroll-screen.component";

interface ImportStartProps {
	title: string;
	intro: string;
	onPick: () => void;
}

const steps = [
	{ step: "file", icon: "file-table-outline" },
	{ step: "columns", icon: "table-column" },
	{ step: "preview", icon: "table-check" },
] as const;

export function ImportStart({ title, intro, onPick }: ImportStartProps) {
	const { t } = useTranslation("spreadsheets");
	return (
		<ScrollScreen
			title={title}
			footer={
				<Button label={t("chooseFile")} icon="file-upload-outline" needsServer onPress={onPick} />
			}
		>
			<Section title={t("yourFile")}>
				<Card>
					<Text>{intro}</Text>
				</Card>
			</Section>
			<Section title={t("howItGoes")}>
				<RowCard>
					{steps.map(({ step, icon }) => (
						<Row key={step} icon={icon} title={t(`how.${step}`)} subtitle={t(`howHint.${step}`)} />
					))}
				</RowCard>
			</Section>
		</ScrollScreen>
	);
}
