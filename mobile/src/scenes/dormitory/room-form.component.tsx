import { type DormRoom, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Card, Loaded, NumberField, TextField, useRecordForm } from "../../components";
import { BuildingField } from "../../components/places";
import { RecordFormScreen, useLeaveWith } from "../../components/records";
import { type SceneProps, useStackNavigation } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

function RoomForm({ room }: { room?: DormRoom }) {
	const { t } = useTranslation(["dormitory", "common"]);
	const navigation = useStackNavigation();
	const leaveWith = useLeaveWith();
	const form = useRecordForm(
		{ create: routes.createDormRoom, update: routes.updateDormRoom },
		{
			id: room?.id,
			defaults: { buildingId: room?.buildingId, number: room?.number ?? "", beds: room?.beds ?? 2 },
			onDone: ({ number }) => leaveWith(t("room.saved", { number })),
		},
	);

	return (
		<RecordFormScreen
			title={t(room ? "room.edit" : "room.new")}
			form={form}
			submitLabel={t(room ? "common:save" : "room.create")}
			removal={
				room && {
					route: routes.archiveDormRoom,
					params: { id: room.id },
					title: t("room.archiveTitle", { number: room.number }),
					text: t("room.archiveText"),
					submitLabel: t("room.archive"),
					doneText: t("room.archived", { number: room.number }),
					onRemoved: () => navigation.popTo("DormOffice", { view: "rooms" }),
				}
			}
		>
			<Card>
				<BuildingField form={form} name="buildingId" label={t("room.building")} />
				<TextField form={form} name="number" label={t("room.number")} autoCorrect={false} />
				<NumberField form={form} name="beds" label={t("room.bedCount")} />
			</Card>
		</RecordFormScreen>
	);
}

export function NewRoomScene() {
	return <RoomForm />;
}

export function EditRoomScene({ route: { params } }: SceneProps<"EditDormRoom">) {
	const { t } = useTranslation("dormitory");
	return (
		<Loaded query={useRecord(routes.getDormRoom, { params })} title={t("room.edit")}>
			{(room) => <RoomForm room={room} />}
		</Loaded>
	);
}
