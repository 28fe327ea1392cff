import { type InputOf, type Routes, routes } from "@purser/contract";
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type Form, RecordField } from "../../components";
import { BuildingField, placeIcons } from "../../components/places";
import { type ItemOf, useList, useRecord } from "../../store/queries";
import { PointField } from "./point-field.component";

/** The building's only area, or else its only area that lists `point`. */
function findImpliedArea(areas: ItemOf<Routes["listAreas"]>[], point: string) {
	const candidates =
		areas.length === 1 ? areas : areas.filter(({ points }) => points.includes(point));
	return candidates.length === 1 ? candidates[0] : undefined;
}

/** Building, then area, then point. Each narrows the next. */
export function WhereFields({ form }: { form: Form<InputOf<Routes["createRepair"]>["body"]> }) {
	const { t } = useTranslation(["repairs", "places"]);
	const { control, getValues, setValue } = form.fields;
	const [buildingId, areaId, point] = useWatch({
		control,
		name: ["buildingId", "areaId", "point"],
	});
	const areas = useList(routes.listAreas, { query: { buildingId } }).data;
	const areaQuery = useRecord(routes.getArea, { params: { id: areaId }, skip: !areaId });
	const area = areas?.find(({ id }) => id === areaId) ?? areaQuery.data;

	const impliedAreaId = buildingId && !areaId ? findImpliedArea(areas ?? [], point)?.id : undefined;
	useEffect(() => {
		if (impliedAreaId) setValue("areaId", impliedAreaId, { shouldValidate: true });
	}, [impliedAreaId, setValue]);

	// A point that was typed or handed in may hold for the next area too, so it stays.
	function dropListedPoint() {
		if (area?.points.includes(getValues("point"))) setValue("point", "");
	}

	const icon = placeIcons.area;
	return (
		<>
			<BuildingField
				form={form}
				name="buildingId"
				label={t("places:building.one")}
				onPick={({ id }) => {
					if (id === buildingId) return;
					dropListedPoint();
					setValue("areaId", "");
				}}
			/>
			<RecordField
				form={form}
				name="areaId"
				label={t("places:area.one")}
				known={area && [area]}
				source={{
					route: routes.listAreas,
					address: { query: { buildingId } },
					describe: ({ name, buildingName }) => ({ icon, title: name, subtitle: buildingName }),
					empty: { icon, title: t("report.noAreas"), text: t("report.askAdmin") },
				}}
				onPick={(picked) => {
					if (picked.id !== areaId) dropListedPoint();
					setValue("buildingId", picked.buildingId, { shouldValidate: true });
				}}
			/>
			<PointField
				form={form}
				name="point"
				label={t("report.point")}
				hint={t("report.pointHint")}
				points={{ ...areaQuery, data: area?.points }}
			/>
		</>
	);
}
