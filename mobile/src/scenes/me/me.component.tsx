import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
	Avatar,
	Button,
	Card,
	Chip,
	ConfirmSheet,
	Inline,
	Row,
	RowCard,
	ScrollScreen,
	Section,
	Text,
} from "../../components";
import { useServices } from "../../services/services-context";
import { useMembership } from "../../store/session";

export function MeScene() {
	const { t } = useTranslation(["me", "common"]);
	const { client } = useServices();
	const { member, org } = useMembership();
	const [signingOut, setSigningOut] = useState(false);

	return (
		<ScrollScreen title={t("title")}>
			<Card>
				<Inline centred>
					<Avatar name={member.name} large />
				</Inline>
				<Text variant="heading" centred>
					{member.name}
				</Text>
				<Inline centred>
					{member.roles.map((role) => (
						<Chip key={role} tone="info" label={t(`common:roles.${role}`)} />
					))}
				</Inline>
			</Card>
			<Section title={t("profile")}>
				<RowCard>
					<Row icon="domain" title={org.name} subtitle={t("organisation")} />
					<Row
						icon="account-group-outline"
						title={member.departmentName ?? t("noDepartment")}
						subtitle={t("department")}
					/>
					{member.email && <Row icon="email-outline" title={member.email} subtitle={t("email")} />}
					{member.phone && <Row icon="phone-outline" title={member.phone} subtitle={t("phone")} />}
				</RowCard>
			</Section>
			<Button
				look="outline"
				icon="logout"
				label={t("signOut")}
				onPress={() => setSigningOut(true)}
			/>
			{signingOut && (
				<ConfirmSheet
					title={t("signOutTitle")}
					text={t("signOutText")}
					confirm={{ label: t("signOut"), danger: true, onPress: () => void client.endSession() }}
					onClose={() => setSigningOut(false)}
				/>
			)}
		</ScrollScreen>
	);
}
