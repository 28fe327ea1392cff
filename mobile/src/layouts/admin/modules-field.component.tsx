import { type ModuleName, moduleNames } from "@purser/contract";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { IconName } from "../../app/app-icons-pack";
import {
	FieldNote,
	type FieldProps,
	RowCard,
	Section,
	SwitchRow,
	toggled,
	useField,
} from "../../components";

const icons: Record<ModuleName, IconName> = {
	supplies: "package-variant-closed",
	trips: "map-marker-path",
	commute: "bus",
	cars: "car-outline",
	repairs: "wrench-outline",
	visitors: "badge-account-outline",
	dormitory: "bed-outline",
	canteen: "silverware-fork-knife",
	announcements: "bullhorn-outline",
};

export function ModulesField<Values extends FieldValues>(field: FieldProps<Values>) {
	const { t } = useTranslation("admin");
	const { value, onChange, error } = useField(field);
	const enabled = value as ModuleName[];
	return (
		<Section title={field.label}>
			<RowCard>
				{moduleNames.map((name) => (
					<SwitchRow
						key={name}
						icon={icons[name]}
						title={t(`modules.${name}`)}
						value={enabled.includes(name)}
						onChange={() => onChange(toggled(enabled, name))}
					/>
				))}
			</RowCard>
			<FieldNote error={error} hint={field.hint} />
		</Section>
	);
}
