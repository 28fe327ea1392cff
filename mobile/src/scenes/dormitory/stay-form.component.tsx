import { daysAfter, type DormStay, routes } from "@purser/contract";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
	Avatar,
	Card,
	colleagues,
	DayField,
	Loaded,
	RecordField,
	Row,
	RowCard,
	SwitchRow,
	useRecordForm,
} from "../../components";
import { RecordFormScreen, useLeaveWith } from "../../components/records";
import type { SceneProps } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";
import { useOrgToday } from "../../store/use-org-today";

function StayForm({ stay, roomId }: { stay?: DormStay; roomId: string }) {
	const { t } = useTranslation(["dormitory", "common"]);
	const leaveWith = useLeaveWith();
	const today = useOrgToday();
	const room = useRecord(routes.getDormRoom, { params: { id: roomId } }).data;
	const form = useRecordForm(
		{ create: routes.createDormStay, update: routes.updateDormStay },
		{
			id: stay?.id,
			params: { id: roomId },
			defaults: stay ?? { moveIn: today, moveOut: null },
			onDone: ({ memberName: name }) => leaveWith(t("stay.saved", { name })),
		},
	);
	const [moveIn, moveOut] = useWatch({ control: form.fields.control, name: ["moveIn", "moveOut"] });
	const earliestOut = daysAfter(moveIn, 1);
	const setMoveOut = (day: string | null) =>
		form.fields.setValue("moveOut", day, { shouldDirty: true });

	return (
		<RecordFormScreen
			title={t(stay ? "stay.title" : "stay.new")}
			form={form}
			submitLabel={t(stay ? "common:save" : "stay.moveIn")}
			removal={
				stay && {
					route: routes.deleteDormStay,
					params: { id: stay.id },
					title: t("stay.deleteTitle", { name: stay.memberName }),
					text: t("stay.deleteText"),
					submitLabel: t("stay.delete"),
					doneText: t("stay.deleted"),
				}
			}
		>
			<RowCard>
				{room && <Row icon="bed-outline" title={t("room.name", room)} subtitle={room.building} />}
				{stay && <Row leading={<Avatar name={stay.memberName} />} title={stay.memberName} />}
			</RowCard>
			<Card>
				{!stay && (
					<RecordField form={form} name="memberId" label={t("stay.person")} source={colleagues()} />
				)}
				<DayField form={form} name="moveIn" label={t("stay.moveInDay")} />
				<SwitchRow
					title={t("stay.hasMoveOut")}
					value={!!moveOut}
					onChange={(ends) => setMoveOut(ends ? (today > moveIn ? today : earliestOut) : null)}
				/>
				{!!moveOut && (
					<DayField
						form={form}
						name="moveOut"
						label={t("stay.moveOutDay")}
						hint={t("stay.moveOutHint")}
						min={earliestOut}
					/>
				)}
			</Card>
		</RecordFormScreen>
	);
}

export function NewStayScene({ route }: SceneProps<"NewDormStay">) {
	return <StayForm roomId={route.params.roomId} />;
}

export function EditStayScene({ route: { params } }: SceneProps<"EditDormStay">) {
	const { t } = useTranslation("dormitory");
	return (
		<Loaded query={useRecord(routes.getDormStay, { params })} title={t("stay.title")}>
			{(stay) => <StayForm stay={stay} roomId={stay.roomId} />}
		</Loaded>
	);
}
