import { type FeeBill, routes } from "@purser/contract";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Avatar, Card, FormScreen, Loaded, RecordField, useRecordForm } from "../../components";
import { useLeaveWith } from "../../components/records";
import { FeeFields, RoomField, useNewBill } from "../../layouts/dormitory/bill-fields.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

function BillForm({ bill, roomId }: { bill?: FeeBill; roomId: string | undefined }) {
	const { t } = useTranslation(["dormitory", "accounts", "common"]);
	const leaveWith = useLeaveWith();
	const newBill = useNewBill(roomId);
	const { kind, period, amount } = bill ?? newBill;
	const form = useRecordForm(
		{ create: routes.createFee, update: routes.updateFee },
		{
			id: bill?.id,
			defaults: { roomId, memberId: bill?.memberId ?? "", kind, period, amount },
			onDone: ({ memberName: name }) =>
				leaveWith(bill ? t("bill.corrected") : t("bill.issuedTo", { name })),
		},
	);
	const pickedRoomId = useWatch({ control: form.fields.control, name: "roomId" });

	return (
		<FormScreen
			title={t(bill ? "bill.correctTitle" : "bill.new")}
			form={form}
			submitLabel={t(bill ? "common:save" : "bill.issue")}
		>
			<Card>
				<RoomField
					form={form}
					startsWith={roomId}
					onPick={() => form.fields.setValue("memberId", "")}
				/>
				{!!pickedRoomId && (
					<RecordField
						form={form}
						name="memberId"
						label={t("bill.resident")}
						known={[{ id: bill?.memberId, name: bill?.memberName }]}
						source={{
							route: routes.listDormResidents,
							address: { params: { id: pickedRoomId } },
							describe: ({ name }) => ({ title: name, leading: <Avatar name={name} /> }),
							empty: { icon: "bed-empty", title: t("room.empty"), text: t("bill.noResidents") },
						}}
					/>
				)}
			</Card>
			<Card>
				<FeeFields form={form} amountLabel={t("accounts:amount")} />
			</Card>
		</FormScreen>
	);
}

export function NewBillScene({ route }: SceneProps<"NewFeeBill">) {
	return <BillForm roomId={route.params?.roomId} />;
}

export function EditBillScene({ route: { params } }: SceneProps<"EditFeeBill">) {
	const { t } = useTranslation("dormitory");
	return (
		<Loaded query={useRecord(routes.getFee, { params })} title={t("bill.correctTitle")}>
			{(bill) => <BillForm bill={bill} roomId={bill.roomId} />}
		</Loaded>
	);
}
