import { type Invite, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Row, TopTabs } from "../../components";
import { RecordListScreen } from "../../components/records";
import { InviteChip, inviteIcon } from "../../layouts/admin/invite-chip.component";
import { MemberList } from "../../layouts/admin/member-list.component";
import { roleNames } from "../../layouts/admin/role-names";
import { formatDay, joinParts } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";

const views = ["open", "past"] as const;

export function InvitesScene({ navigation }: SceneProps<"Invites">) {
	const { t } = useTranslation("admin", { keyPrefix: "invites" });
	const [view, setView] = useState<(typeof views)[number]>("open");

	const summaryOf = ({ shared, uses, usedByName, roles, status, expiresAt }: Invite) =>
		shared
			? joinParts(t("shared"), t("uses", { count: uses }))
			: joinParts(
					usedByName ?? t("personal"),
					roleNames(roles),
					status === "open" && t("until", { day: formatDay(expiresAt) }),
				);

	return (
		<RecordListScreen
			title={t("title")}
			route={routes.listInvites}
			address={{ query: { view } }}
			create={{ label: t("create"), onPress: () => navigation.navigate("NewInvite") }}
			top={
				<TopTabs
					tabs={views.map((value) => ({ value, label: t(`views.${value}`) }))}
					value={view}
					onChange={setView}
				/>
			}
			empty={{
				icon: "ticket-confirmation-outline",
				title: t(`empty.${view}`),
				text: t("emptyHint"),
			}}
			renderItem={(invite) => (
				<Row
					icon={inviteIcon(invite.shared)}
					title={invite.code}
					subtitle={summaryOf(invite)}
					trailing={invite.status === "open" ? undefined : <InviteChip status={invite.status} />}
					onPress={() => navigation.navigate("MemberInvite", { id: invite.id })}
				/>
			)}
		/>
	);
}

export function InviteUsesScene({ route }: SceneProps<"InviteUses">) {
	const { t } = useTranslation("admin");
	return (
		<MemberList
			title={t("invites.joined")}
			filter={{ inviteId: route.params.id }}
			empty={{ title: t("invites.nobodyJoined"), text: t("invites.nobodyJoinedHint") }}
		/>
	);
}
