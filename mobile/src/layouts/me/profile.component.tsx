import type { Member } from "@purser/contract";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, Card, Chip, Inline, Row, RowCard, Text } from "../../components";

export function ProfileCard({
	member: { name, roles },
	caption,
}: {
	member: Member;
	caption?: string;
}) {
	const { t } = useTranslation();
	return (
		<Card>
			<Inline centred>
				<Avatar name={name} large />
			</Inline>
			<View>
				<Text variant="heading" centred>
					{name}
				</Text>
				{!!caption && (
					<Text variant="caption" centred>
						{caption}
					</Text>
				)}
			</View>
			<Inline centred>
				{roles.map((role) => (
					<Chip key={role} tone="info" label={t(`roles.${role}`)} />
				))}
			</Inline>
		</Card>
	);
}

/** Its children are further rows. */
export function ProfileDetails({ member, children }: PropsWithChildren<{ member: Member }>) {
	const { t } = useTranslation("me");
	const { departmentName, email, phone, cardId } = member;
	return (
		<RowCard>
			<Row
				icon="sitemap-outline"
				title={departmentName ?? t("noDepartment")}
				subtitle={t("department")}
			/>
			{email && <Row icon="email-outline" title={email} subtitle={t("email")} />}
			{phone && <Row icon="phone-outline" title={phone} subtitle={t("phone")} />}
			{cardId && <Row icon="card-account-details-outline" title={cardId} subtitle={t("cardId")} />}
			{children}
		</RowCard>
	);
}
