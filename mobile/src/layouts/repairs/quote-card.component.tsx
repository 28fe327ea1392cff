import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, Divider, Text } from "../../components";
import { useMoney } from "../../components/payment";
import { useMembership } from "../../store/session";
import { isFree, type Repair } from "./stages";

export function QuoteTotal({ total, note }: { total: string; note?: string }) {
	const { t } = useTranslation("repairs");
	const money = useMoney();
	return (
		<View accessible style={[styles.line, styles.total]}>
			<View style={styles.item}>
				<Text variant="strong">{t("quote.total")}</Text>
				{!!note && <Text variant="caption">{note}</Text>}
			</View>
			<Text variant="heading">{money(total)}</Text>
		</View>
	);
}

function useSettlement(repair: Repair): string | undefined {
	const { t } = useTranslation("repairs", { keyPrefix: "settlement" });
	const { member } = useMembership();
	if (repair.status === "cancelled") return undefined;
	if (isFree(repair)) return t("free");
	if (repair.paidRef) return t("paid", { reference: repair.paidRef });
	if (repair.payer === "organisation") {
		return t(repair.status === "quoted" ? "organisationPays" : "organisationPaid");
	}
	return member.id === repair.requesterId
		? t("youPay")
		: t("requesterPays", { name: repair.requesterName });
}

/** The quote's lines and total, and who pays or has paid it. */
export function QuoteCard({ repair }: { repair: Repair }) {
	const { t } = useTranslation("repairs");
	const money = useMoney();
	const settlement = useSettlement(repair);
	if (repair.quoteTotal === null) return null;
	return (
		<Card>
			<Text variant="strong" role="heading" aria-level={2}>
				{t("quote.title")}
			</Text>
			{repair.quote.map(({ item, cost }, index) => (
				<View key={index} accessible style={styles.line}>
					<Text style={styles.item}>{item}</Text>
					<Text>{money(cost)}</Text>
				</View>
			))}
			<Divider />
			<QuoteTotal total={repair.quoteTotal} note={settlement} />
		</Card>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", gap: 12 },
	total: { alignItems: "center" },
	item: { flex: 1 },
});
