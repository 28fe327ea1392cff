import type { SupplyPickup } from "@purser/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar, Chip, Icon, Row, Text, Touchable } from "../../components";
import { formatAgo, formatNumber, joinParts } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";

/** Who is coming, over what to fetch for them. */
export function PickupRow({ pickup }: { pickup: SupplyPickup }) {
	const { t } = useTranslation("supplies");
	const open = useOpen();
	const view = pickup.status === "approved" ? "waiting" : "collected";
	return (
		<Touchable style={styles.pickup} onPress={() => open(["Request", { id: pickup.id }])}>
			<Row
				leading={<Avatar name={pickup.requesterName} />}
				title={pickup.requesterName}
				subtitle={joinParts(
					pickup.number,
					t(`pickups.${view}.since`, { ago: formatAgo(pickup.since) }),
				)}
				trailing={<Icon name="chevron-right" color="hint" />}
			/>
			{pickup.lines.map(({ itemId, shelf, name, qty, unit }) => (
				<View key={itemId} style={styles.line}>
					<View style={styles.shelf}>{!!shelf && <Chip label={shelf} tone="info" />}</View>
					<Text style={styles.name}>{name}</Text>
					<Text variant="label" color="text" style={styles.qty}>
						{t("request.qtyOfUnit", { qty: formatNumber(qty), unit })}
					</Text>
				</View>
			))}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	pickup: { paddingBottom: 6 },
	line: { flexDirection: "row", alignItems: "center", gap: 12, paddingBottom: 8 },
	shelf: { minWidth: 44, maxWidth: "30%", alignItems: "center" },
	name: { flex: 1 },
	qty: { maxWidth: "30%" },
});
