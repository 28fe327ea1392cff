import type { Invite } from "@purser/contract";
import { useTranslation } from "react-i18next";

import type { IconName } from "../../app/app-icons-pack";
import { Chip, type Tone } from "../../components";

const tones: Record<Invite["status"], Tone> = {
	open: "info",
	used: "done",
	expired: "neutral",
	revoked: "refused",
};

export const inviteIcon = (shared: boolean): IconName =>
	shared ? "account-group-outline" : "account-outline";

export function InviteChip({ status }: Pick<Invite, "status">) {
	const { t } = useTranslation("admin");
	return <Chip tone={tones[status]} label={t(`invites.status.${status}`)} />;
}
