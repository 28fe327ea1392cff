import { useTranslation } from "react-i18next";

import { MenuSheet } from "../../components";
import { useOpen } from "../../navigation/stack-params";

export function NewBillMenu({ roomId, onClose }: { roomId?: string; onClose: () => void }) {
	const { t } = useTranslation("dormitory");
	const open = useOpen();
	const params = roomId ? { roomId } : undefined;
	return (
		<MenuSheet
			title={t("bills.create")}
			onClose={onClose}
			items={[
				{
					icon: "account-outline",
					label: t("bill.new"),
					hint: t("bill.newHint"),
					onPress: () => open(["NewFeeBill", params]),
				},
				{
					icon: "call-split",
					label: t("split.title"),
					hint: t("split.hint"),
					onPress: () => open(["SplitFeeBill", params]),
				},
				!roomId && {
					icon: "tray-arrow-down",
					label: t("bills.import"),
					hint: t("bills.importHint"),
					onPress: () => open(["ImportFeeBills"]),
				},
			]}
		/>
	);
}
