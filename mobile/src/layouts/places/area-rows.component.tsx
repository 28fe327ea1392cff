import { type BuildingArea, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Button, Row, RowCard, Section } from "../../components";
import { placeIcons } from "../../components/places";
import { joinParts } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";
import { useList } from "../../store/queries";

export function AreaRow({ area, namesBuilding }: { area: BuildingArea; namesBuilding?: boolean }) {
	const { t } = useTranslation("places");
	const open = useOpen();
	const count = area.points.length;
	return (
		<Row
			icon={placeIcons.area}
			title={area.name}
			subtitle={joinParts(
				namesBuilding ? area.buildingName : count > 0 && t("area.pointCount", { count }),
				area.technicianName ?? t("area.allServiceStaff"),
			)}
			onPress={() => open(["EditArea", { id: area.id }])}
		/>
	);
}

export function AreasOfBuilding({ buildingId }: { buildingId: string }) {
	const { t } = useTranslation("places");
	const open = useOpen();
	const areas = useList(routes.listAreas, { query: { buildingId } });
	return (
		<Section title={t("area.title")}>
			<RowCard>
				{areas.data?.map((area) => (
					<AreaRow key={area.id} area={area} />
				))}
				{areas.loadMore && <Button look="ghost" label={t("area.more")} onPress={areas.loadMore} />}
				<Button
					look="ghost"
					icon="plus"
					label={t("area.add")}
					onPress={() => open(["NewArea", { buildingId }])}
				/>
			</RowCard>
		</Section>
	);
}
