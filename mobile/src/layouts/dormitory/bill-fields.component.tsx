import { type FeeBill, feeKinds, monthOf, monthsAfter, type Named, routes } from "@purser/contract";
import type { Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField, type Form, MoneyField, MonthField, RecordField } from "../../components";
import { useRecord } from "../../store/queries";
import { useOrgToday } from "../../store/use-org-today";
import { payableIcons } from "../accounts/payable-icons";

type Terms = Pick<FeeBill, "roomId" | "kind" | "period" | "amount">;

/** Bills are issued once a month is over, so a new one starts at last month. */
export const useNewBill = (roomId: string | undefined) =>
	({
		roomId,
		kind: "power",
		period: monthsAfter(monthOf(useOrgToday()), -1),
		amount: "",
	}) as const;

interface BillFieldsProps<Values extends Terms> {
	form: Form<Values>;
}

interface RoomFieldProps<Values extends Terms> extends BillFieldsProps<Values> {
	/** The room that the form starts with. */
	startsWith: string | undefined;
	onPick?: () => void;
}

export function RoomField<Values extends Terms>(props: RoomFieldProps<Values>) {
	const { form, startsWith: id = "", onPick } = props;
	const { t } = useTranslation("dormitory");
	const first = useRecord(routes.getDormRoom, { params: { id }, skip: !id }).data;
	const known: Named[] = first ? [{ id, name: t("room.fullName", first) }] : [];
	return (
		<RecordField
			form={form}
			name={"roomId" as Path<Values>}
			label={t("room.title")}
			known={known}
			onPick={onPick}
			source={{
				route: routes.listDormRooms,
				describe: (room) => ({
					icon: "bed-outline",
					title: t("room.fullName", room),
					subtitle: room.occupants.map(({ name }) => name).join(", "),
				}),
				empty: { icon: "bed-outline", title: t("rooms.empty"), text: t("rooms.emptyHint") },
			}}
		/>
	);
}

export function FeeFields<Values extends Terms>(
	props: BillFieldsProps<Values> & { amountLabel: string },
) {
	const { form, amountLabel } = props;
	const { t } = useTranslation(["dormitory", "accounts"]);
	return (
		<>
			<ChoiceField
				form={form}
				name={"kind" as Path<Values>}
				label={t("bill.fee")}
				choices={feeKinds.map((value) => ({
					value,
					icon: payableIcons[value],
					label: t(`accounts:paidFor.${value}`),
				}))}
			/>
			<MonthField form={form} name={"period" as Path<Values>} label={t("bill.period")} />
			<MoneyField form={form} name={"amount" as Path<Values>} label={amountLabel} />
		</>
	);
}
