import { type RepairPayer, repairPayers } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Row, RowCard, Section } from "../../components";
import { firstNameOf } from "../../locales/format";

interface PayerChoiceProps {
	requesterName: string;
	value: RepairPayer;
	onChange: (payer: RepairPayer) => void;
}

export function PayerChoice({ requesterName, value, onChange }: PayerChoiceProps) {
	const { t } = useTranslation("repairs", { keyPrefix: "payer" });
	return (
		<Section title={t("title")}>
			<RowCard>
				{repairPayers.map((payer) => (
					<Row
						key={payer}
						icon={payer === "requester" ? "wallet-outline" : "domain"}
						title={payer === "requester" ? requesterName : t(payer)}
						subtitle={t(`${payer}Hint`, { name: firstNameOf(requesterName) })}
						checked={payer === value}
						onPress={() => onChange(payer)}
					/>
				))}
			</RowCard>
		</Section>
	);
}
