import { routes } from "@purser/contract";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card, FormScreen, useRouteForm } from "../../components";
import { useLeaveWith } from "../../components/records";
import { FeeFields, RoomField, useNewBill } from "../../layouts/dormitory/bill-fields.component";
import { SplitPreview } from "../../layouts/dormitory/split-preview.component";
import type { SceneProps } from "../../navigation/stack-params";

export function SplitBillScene({ route: { params } }: SceneProps<"SplitFeeBill">) {
	const { t } = useTranslation("dormitory");
	const leaveWith = useLeaveWith();
	const form = useRouteForm(routes.splitRoomFee, {
		defaults: useNewBill(params?.roomId),
		onDone: ({ items }) => leaveWith(t("split.issued", { count: items.length })),
	});
	const [roomId, period, amount] = useWatch({
		control: form.fields.control,
		name: ["roomId", "period", "amount"],
	});

	return (
		<FormScreen title={t("split.title")} form={form} submitLabel={t("split.issue")}>
			<Card>
				<RoomField form={form} startsWith={params?.roomId} />
				<FeeFields form={form} amountLabel={t("split.total")} />
			</Card>
			{!!roomId && <SplitPreview roomId={roomId} period={period} amount={amount} />}
		</FormScreen>
	);
}
