import { type Member, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
	Button,
	ButtonRow,
	Loaded,
	Notice,
	RemoveSheet,
	Row,
	ScrollScreen,
	showDone,
} from "../../components";
import { ProfileCard, ProfileDetails } from "../../layouts/me/profile.component";
import { type SceneProps, useOpen } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";
import { useAction } from "../../store/use-action";

function Standing({ member: { deleted, active, joined, email, phone } }: { member: Member }) {
	const { t } = useTranslation("admin", { keyPrefix: "members" });
	const open = useOpen();
	if (deleted) return <Notice tone="neutral" title={t("deleted")} text={t("deletedHint")} />;
	if (!active)
		return <Notice tone="neutral" title={t("status.deactivated")} text={t("deactivatedHint")} />;
	if (joined) return null;
	return (
		<Notice
			tone="waiting"
			icon="clock-outline"
			title={t("notJoined")}
			text={t("notJoinedHint", { address: email ?? phone })}
			button={{ label: t("invite"), onPress: () => open(["Invites"]) }}
		/>
	);
}

export function MemberScene({ route: { params }, navigation }: SceneProps<"Member">) {
	const { t } = useTranslation("admin", { keyPrefix: "members" });
	const query = useRecord(routes.getMember, { params });
	const [deactivating, setDeactivating] = useState(false);
	const reactivate = useAction(routes.updateMember, {
		onDone: ({ name }) => showDone(t("reactivated", { name })),
	});

	// Deactivated members stay editable, so that their card id or address can go to someone else.
	const editButton = {
		needsServer: true,
		label: t("edit"),
		onPress: () => navigation.navigate("EditMember", params),
	};
	const renderFooter = ({ active, deleted }: Member) =>
		active ? (
			<ButtonRow>
				<Button
					look="outline"
					danger
					needsServer
					label={t("deactivate")}
					onPress={() => setDeactivating(true)}
				/>
				<Button {...editButton} />
			</ButtonRow>
		) : (
			!deleted && (
				<ButtonRow>
					<Button look="outline" {...editButton} />
					<Button
						label={t("reactivate")}
						action={reactivate}
						onPress={() => reactivate.run({ params, body: { active: true } })}
					/>
				</ButtonRow>
			)
		);

	return (
		<Loaded query={query} title={t("one")}>
			{(member) => (
				<ScrollScreen title={t("one")} query={query} footer={renderFooter(member)}>
					<ProfileCard member={member} />
					<Standing member={member} />
					<ProfileDetails member={member}>
						<Row
							icon="history"
							title={t("history")}
							subtitle={t("historyHint")}
							onPress={() => navigation.navigate("ChangeLog", { subjectId: member.id })}
						/>
					</ProfileDetails>
					{deactivating && (
						<RemoveSheet
							route={routes.deactivateMember}
							params={params}
							title={t("deactivateTitle", { name: member.name })}
							text={t("deactivateText")}
							submitLabel={t("deactivate")}
							doneText={t("deactivated", { name: member.name })}
							onClose={() => setDeactivating(false)}
						/>
					)}
				</ScrollScreen>
			)}
		</Loaded>
	);
}
