import { type BookableRoom, roomUses, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Card, ChoiceField, Loaded, TextField, useRecordForm } from "../../components";
import { RecordFormScreen, useLeaveWith } from "../../components/records";
import { roomIcons } from "../../layouts/visitors/room-icons";
import type { SceneProps } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

function RoomForm({ room }: { room?: BookableRoom }) {
	const { t } = useTranslation(["visitors", "admin", "common"]);
	const leaveWith = useLeaveWith();
	const form = useRecordForm(
		{ create: routes.createBookableRoom, update: routes.updateBookableRoom },
		{
			id: room?.id,
			defaults: room ?? { name: "", use: "meeting", details: "" },
			onDone: ({ name }) => leaveWith(t("admin:saved", { name })),
		},
	);

	return (
		<RecordFormScreen
			title={t(room ? "rooms.edit" : "rooms.new")}
			form={form}
			submitLabel={t(room ? "common:save" : "rooms.create")}
			removal={
				room && {
					route: routes.archiveBookableRoom,
					params: { id: room.id },
					title: t("rooms.archiveTitle", { name: room.name }),
					text: t("rooms.archiveText"),
					submitLabel: t("rooms.archive"),
					doneText: t("rooms.archived", { name: room.name }),
				}
			}
		>
			<Card>
				<TextField form={form} name="name" label={t("rooms.name")} />
				<ChoiceField
					form={form}
					name="use"
					label={t("rooms.use")}
					choices={roomUses.map((value) => ({
						value,
						icon: roomIcons[value],
						label: t(`room.${value}.one`),
					}))}
				/>
				<TextField
					form={form}
					name="details"
					label={t("rooms.details")}
					hint={t("rooms.detailsHint")}
				/>
			</Card>
		</RecordFormScreen>
	);
}

export function NewBookableRoomScene() {
	return <RoomForm />;
}

export function EditBookableRoomScene({ route: { params } }: SceneProps<"EditBookableRoom">) {
	const { t } = useTranslation("visitors");
	return (
		<Loaded query={useRecord(routes.getBookableRoom, { params })} title={t("rooms.edit")}>
			{(room) => <RoomForm room={room} />}
		</Loaded>
	);
}
