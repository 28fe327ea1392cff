import { Big, type StaffAccount } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { color, radius } from "../../app/app-theme";
import { Icon, Text } from "../../components";
import { useMoney } from "../../components/payment";

export function BalanceCard({ account }: { account: StaffAccount }) {
	const { t } = useTranslation("accounts");
	const styles = useStyleSheet(themedStyles);
	const money = useMoney();
	return (
		<View style={styles.card}>
			<View style={styles.line}>
				<View accessible role="group" aria-label={`${t("balance")}: ${money(account.balance)}`}>
					<Text variant="label" color="onBrandHint">
						{t("balance")}
					</Text>
					<Text variant="title" color="onBrand" maxFontSizeMultiplier={1.3} style={styles.balance}>
						{money(account.balance)}
					</Text>
				</View>
				<Icon name="wallet-outline" color="accent" size={32} />
			</View>
			<View style={styles.line}>
				<Text variant="strong" color="onBrand">
					{account.name}
				</Text>
				{new Big(account.creditLimit).gt(0) && (
					<Text color="onBrandHint">{t("creditOf", { limit: money(account.creditLimit) })}</Text>
				)}
			</View>
		</View>
	);
}

const themedStyles = StyleService.create({
	card: { gap: 20, padding: 20, borderRadius: radius.card, backgroundColor: color.brand },
	line: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 12 },
	balance: { fontSize: 32, lineHeight: 44 },
});
