import type { VisitSummary } from "@purser/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar, Chip, Inline, Row, Text } from "../../components";
import { formatSpan } from "../../locales/format-schedule";
import { useOpen } from "../../navigation/stack-params";
import { useMembership } from "../../store/session";
import { StatusChip } from "../requests/status-chip.component";

function PresenceChip({
	visit: { status, onSite, passValid, checkOutAt },
}: {
	visit: VisitSummary;
}) {
	const { t } = useTranslation("visitors");
	if (onSite && passValid) return <Chip tone="done" label={t("presence.onSite")} />;
	if (onSite) {
		const why = status === "cancelled" ? "revoked" : "overstaying";
		return <Chip tone="refused" label={t(`presence.${why}`)} />;
	}
	if (status === "approved" && checkOutAt) return <Chip label={t("presence.out")} />;
	return <StatusChip request={{ kind: "visit", status }} />;
}

export function VisitRow({ visit }: { visit: VisitSummary }) {
	const { t } = useTranslation("visitors");
	const open = useOpen();
	const isOwnGuest = useMembership().member.id === visit.hostId;
	return (
		<Row
			leading={<Avatar name={visit.visitorName} />}
			title={[visit.visitorName, visit.visitorCompany].filter(Boolean).join(", ")}
			onPress={() => open(["Request", { id: visit.id }])}
			subtitle={
				<>
					{!isOwnGuest && <Text variant="caption">{t("guestOf", { name: visit.hostName })}</Text>}
					<Text variant="caption">{formatSpan(visit.from, visit.to)}</Text>
					<View style={styles.chips}>
						<Inline>
							<PresenceChip visit={visit} />
							<Text variant="caption">{visit.number}</Text>
						</Inline>
					</View>
				</>
			}
		/>
	);
}

const styles = StyleSheet.create({ chips: { marginTop: 8 } });
