import { routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
	Button,
	Card,
	Inline,
	Loaded,
	RemoveSheet,
	Row,
	RowCard,
	ScrollScreen,
	Text,
} from "../../components";
import { InviteChip, inviteIcon } from "../../layouts/admin/invite-chip.component";
import { roleNames } from "../../layouts/admin/role-names";
import { ShareInvite } from "../../layouts/admin/share-invite.component";
import { formatMoment } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

export function InviteScene({ route: { params }, navigation }: SceneProps<"MemberInvite">) {
	const { t } = useTranslation("admin");
	const query = useRecord(routes.getInvite, { params });
	const [revoking, setRevoking] = useState(false);

	return (
		<Loaded query={query} title={t("invites.one")}>
			{(invite) => {
				const { code, status, shared, uses, departmentName, createdByName } = invite;
				const isOpen = status === "open";
				const roles = roleNames(invite.roles);
				return (
					<ScrollScreen
						title={t("invites.one")}
						query={query}
						footer={isOpen && <ShareInvite invite={invite} />}
					>
						<Card>
							<Inline centred>
								<InviteChip status={status} />
							</Inline>
							<Text variant="title" color={isOpen ? "primary" : "hint"} centred selectable>
								{code}
							</Text>
							{isOpen && (
								<Text variant="caption" centred>
									{t("invites.validUntil", { moment: formatMoment(invite.expiresAt) })}
								</Text>
							)}
						</Card>
						<RowCard>
							<Row
								icon={inviteIcon(shared)}
								title={t(shared ? "invites.shared" : "invites.personal")}
								subtitle={t(shared ? "invites.sharedHint" : "invites.personalHint")}
							/>
							{roles && <Row icon="key-outline" title={roles} subtitle={t("fields.roles")} />}
							{departmentName && (
								<Row
									icon="sitemap-outline"
									title={departmentName}
									subtitle={t("fields.department")}
								/>
							)}
							<Row
								icon="account-check-outline"
								title={t("invites.uses", { count: uses })}
								subtitle={uses > 0 && (invite.usedByName ?? t("invites.seeWho"))}
								onPress={uses > 0 ? () => navigation.navigate("InviteUses", params) : undefined}
							/>
							<Row
								icon="clock-outline"
								title={
									createdByName
										? t("invites.createdBy", { name: createdByName })
										: t("invites.createdByOperator")
								}
								subtitle={formatMoment(invite.createdAt)}
							/>
						</RowCard>
						{isOpen && (
							<Button
								look="ghost"
								danger
								needsServer
								label={t("invites.revoke")}
								onPress={() => setRevoking(true)}
							/>
						)}
						{revoking && (
							<RemoveSheet
								route={routes.revokeInvite}
								params={params}
								title={t("invites.revokeTitle", { code })}
								text={t("invites.revokeText")}
								submitLabel={t("invites.revoke")}
								doneText={t("invites.revoked")}
								onClose={() => setRevoking(false)}
							/>
						)}
					</ScrollScreen>
				);
			}}
		</Loaded>
	);
}
