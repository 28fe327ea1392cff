import { type KnownPlace, routes } from "@purser/contract";
import { type FieldValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRecord } from "../../store/queries";
import { RecordField } from "../forms/record-field.component";
import type { FieldProps } from "../forms/use-route-form";
import { placeIcons } from "./place-icons";

/** A building's id. It looks up the name of the one that the form starts with. */
export function BuildingField<Values extends FieldValues>(
	field: FieldProps<Values> & { onPick?: (building: KnownPlace) => void },
) {
	const { t } = useTranslation("places");
	const id = useWatch({ control: field.form.fields.control, name: field.name }) as string;
	const building = useRecord(routes.getBuilding, { params: { id }, skip: !id }).data;
	const icon = placeIcons.building;
	return (
		<RecordField
			{...field}
			known={building && [building]}
			source={{
				route: routes.listBuildings,
				describe: ({ name }) => ({ title: name, icon }),
				empty: { icon, title: t("building.empty"), text: t("building.askAdmin") },
			}}
		/>
	);
}
