import { type BuildingArea, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import {
	Card,
	colleagues,
	Loaded,
	Notice,
	RecordField,
	TextField,
	useRecordForm,
} from "../../components";
import { BuildingField } from "../../components/places";
import { RecordFormScreen, useLeaveWith } from "../../components/records";
import { archiving } from "../../layouts/places/archiving";
import { PointsField } from "../../layouts/places/points-field.component";
import { type SceneProps, useOpen } from "../../navigation/stack-params";
import { useList, useRecord } from "../../store/queries";

function AreaForm({ area, buildingId }: { area?: BuildingArea; buildingId?: string }) {
	const { t } = useTranslation(["places", "common"]);
	const open = useOpen();
	const leaveWith = useLeaveWith();
	const hasNoBuildings = useList(routes.listBuildings).data?.length === 0;
	const form = useRecordForm(
		{ create: routes.createArea, update: routes.updateArea },
		{
			id: area?.id,
			defaults: area ?? { buildingId: buildingId ?? "", name: "", technicianId: null, points: [] },
			onDone: ({ name }) => leaveWith(t("savedAs", { name })),
		},
	);

	return (
		<RecordFormScreen
			title={t(area ? "area.edit" : "area.new")}
			form={form}
			submitLabel={t(area ? "common:save" : "area.create")}
			removal={area && { route: routes.archiveArea, ...archiving("area", area) }}
		>
			{hasNoBuildings && (
				<Notice
					tone="info"
					text={t("area.needsBuilding")}
					button={{ label: t("building.create"), onPress: () => open(["NewBuilding"]) }}
				/>
			)}
			<Card>
				<BuildingField form={form} name="buildingId" label={t("building.one")} />
				<TextField form={form} name="name" label={t("name")} hint={t("area.nameHint")} />
				<RecordField
					form={form}
					name="technicianId"
					label={t("area.technician")}
					hint={t("area.technicianHint")}
					source={colleagues("service")}
					known={[{ id: area?.technicianId, name: area?.technicianName }]}
					noneLabel={t("area.allServiceStaff")}
				/>
			</Card>
			<Card>
				<PointsField
					form={form}
					name="points"
					label={t("area.points")}
					hint={t("area.pointsHint")}
				/>
			</Card>
		</RecordFormScreen>
	);
}

export function NewAreaScene({ route }: SceneProps<"NewArea">) {
	return <AreaForm buildingId={route.params?.buildingId} />;
}

export function EditAreaScene({ route: { params } }: SceneProps<"EditArea">) {
	const { t } = useTranslation("places");
	return (
		<Loaded query={useRecord(routes.getArea, { params })} title={t("area.edit")}>
			{(area) => <AreaForm area={area} />}
		</Loaded>
	);
}
