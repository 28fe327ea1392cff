import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAreas } from "../../app/area";
import { Button, ScrollScreen, Section } from "../../components";
import { LinkSection } from "../../components/records";
import { DeleteAccountSheet } from "../../layouts/me/delete-account-sheet.component";
import { ProfileCard, ProfileDetails } from "../../layouts/me/profile.component";
import { SignOutSheet } from "../../layouts/me/sign-out-sheet.component";
import { useMembership } from "../../store/session";

export function MeScene() {
	const { t } = useTranslation("me");
	const links = useAreas().flatMap((area) => area.meLinks ?? []);
	const { member, org } = useMembership();
	const [sheet, setSheet] = useState<"signOut" | "delete">();
	const closeSheet = () => setSheet(undefined);

	return (
		<ScrollScreen title={t("title")}>
			<ProfileCard member={member} caption={org.name} />
			<LinkSection title={t("links")} links={links} />
			<Section title={t("profile")}>
				<ProfileDetails member={member} />
			</Section>
			<Button
				look="outline"
				icon="logout"
				label={t("signOut")}
				onPress={() => setSheet("signOut")}
			/>
			<Button
				look="ghost"
				danger
				needsServer
				label={t("deletion.open")}
				onPress={() => setSheet("delete")}
			/>
			{sheet === "signOut" && <SignOutSheet onClose={closeSheet} />}
			{sheet === "delete" && <DeleteAccountSheet onClose={closeSheet} />}
		</ScrollScreen>
	);
}
