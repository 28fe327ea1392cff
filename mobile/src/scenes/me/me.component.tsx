import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAreas } from "../../app/area";
import {
	Avatar,
	Button,
	Card,
	Chip,
	Inline,
	Row,
	RowCard,
	ScrollScreen,
	Section,
	Text,
} from "../../components";
import { LinkSection } from "../../components/records";
import { SignOutSheet } from "../../layouts/me/sign-out-sheet.component";
import { useMembership } from "../../store/session";

export function MeScene() {
	const { t } = useTranslation(["me", "common"]);
	const links = useAreas().flatMap((area) => area.meLinks ?? []);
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
			<LinkSection title={t("links")} links={links} />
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
			{signingOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
		</ScrollScreen>
	);
}
