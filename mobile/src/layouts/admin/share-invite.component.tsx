import type { Invite } from "@purser/contract";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow, showDone, showFailure } from "../../components";
import { formatDay } from "../../locales/format";
import { failureOf } from "../../services/api/failure";
import { useServices } from "../../services/services-context";
import { useMembership } from "../../store/session";

const report = (error: unknown) => showFailure(failureOf(error));

export function ShareInvite({ invite: { code, expiresAt } }: { invite: Invite }) {
	const { t } = useTranslation("admin", { keyPrefix: "invites" });
	const { documents } = useServices();
	const message = t("message", { org: useMembership().org.name, code, day: formatDay(expiresAt) });
	return (
		<ButtonRow>
			<Button
				look="outline"
				label={t("copy")}
				onPress={() =>
					void setStringAsync(code).then((copied) => copied && showDone(t("copied")), report)
				}
			/>
			<Button
				icon="share-variant-outline"
				label={t("share")}
				onPress={() => void documents.shareText(message).catch(report)}
			/>
		</ButtonRow>
	);
}
