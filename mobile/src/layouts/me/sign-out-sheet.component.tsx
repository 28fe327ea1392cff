import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../components";
import { useServices } from "../../services/services-context";

export function SignOutSheet({ onClose }: { onClose: () => void }) {
	const { t } = useTranslation("me");
	const { client } = useServices();
	return (
		<ConfirmSheet
			title={t("signOutTitle")}
			text={t("signOutText")}
			confirm={{ label: t("signOut"), danger: true, onPress: () => void client.endSession() }}
			onClose={onClose}
		/>
	);
}
