import { type InputOf, type ParamsOf, type Route, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type Failure, isPassing } from "../../services/api/failure";
import { useRecord } from "../../store/queries";
import { type ActionOptions, useAction } from "../../store/use-action";
import { Button } from "../basics/button.component";
import { Text } from "../basics/text.component";
import { failureText } from "../feedback/failure-text";
import { showDone } from "../feedback/flash.component";
import { Notice } from "../feedback/notice.component";
import { useMoney } from "./use-money";

function PaymentFailure({ failure }: { failure: Failure }) {
	const { t } = useTranslation("accounts");
	const money = useMoney();
	const reason = failureText(failure);
	// A call without an answer may still have arrived.
	if (isPassing(failure)) {
		return (
			<Notice tone="waiting" title={t("pay.unconfirmed")} text={t("pay.safeToRetry", { reason })} />
		);
	}
	const { balance, amount, shortfall } = (failure.kind === "refused" && failure.fields) || {};
	const text =
		balance && amount && shortfall
			? t("pay.tooLow", {
					balance: money(balance),
					amount: money(amount),
					shortfall: money(shortfall),
				})
			: reason;
	return <Notice tone="refused" title={t("pay.failed")} text={text} />;
}

interface PayButtonProps<R extends Route> {
	route: R;
	params: ParamsOf<R>;
	/** Sent along, so that a route can refuse to take another amount than the one shown. */
	amount: string;
	onPaid?: ActionOptions<R>["onDone"];
}

/** Pays from the member's staff account. After a failure it says why, and becomes Retry. */
export function PayButton<R extends Route>({ route, params, amount, onPaid }: PayButtonProps<R>) {
	const { t } = useTranslation(["accounts", "common"]);
	const money = useMoney();
	const account = useRecord(routes.getMyAccount).data;
	const [failed, setFailed] = useState<{ amount: string; failure: Failure }>();
	// Retry means the same amount again. A corrected one is shown on the button first.
	const failure = failed?.amount === amount ? failed.failure : undefined;
	const payment = useAction(route, {
		onFailure: (reason) => setFailed({ amount, failure: reason }),
		onDone(answer) {
			setFailed(undefined);
			showDone(t("pay.done", { amount: money(amount) }));
			return onPaid?.(answer);
		},
	});

	return (
		<View style={styles.stack}>
			{failure && <PaymentFailure failure={failure} />}
			{!failure && account && (
				<Text variant="caption" centred>
					{t("pay.from", { balance: money(account.balance) })}
				</Text>
			)}
			<Button
				label={failure ? t("common:retry") : t("pay.amount", { amount: money(amount) })}
				icon={failure ? "refresh" : "wallet-outline"}
				action={payment}
				onPress={() => payment.run({ params, body: { amount } } as unknown as InputOf<R>)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({ stack: { width: "100%", gap: 8 } });
