import { maxQuoteLines, moneyInput, routes, sumMoney } from "@purser/contract";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
	Button,
	Card,
	FormScreen,
	IconButton,
	Loaded,
	MoneyField,
	Row,
	RowCard,
	TextField,
	useRouteForm,
} from "../../components";
import { useLeaveWith } from "../../components/records";
import { QuoteTotal } from "../../layouts/repairs/quote-card.component";
import type { Repair } from "../../layouts/repairs/stages";
import { useShowRequest } from "../../layouts/requests/use-show-request";
import { joinParts } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";
import { useMembership } from "../../store/session";

const blankLine = { item: "", cost: "" };

function QuoteForm({ repair }: { repair: Repair }) {
	const { t } = useTranslation("repairs", { keyPrefix: "quote" });
	const { currency } = useMembership().org;
	const leaveWith = useLeaveWith();
	const earlierLines = [...repair.quote, ...repair.declinedQuote];
	const form = useRouteForm(routes.quoteRepair, {
		params: { id: repair.id },
		defaults: { quote: earlierLines.length > 0 ? earlierLines : [blankLine] },
		onDone: useShowRequest(() => leaveWith(t("sent"))),
	});
	const { control } = form.fields;
	const { fields: lines, append, remove } = useFieldArray({ control, name: "quote" });
	const readableCosts = useWatch({ control, name: "quote" }).flatMap(
		({ cost }) => moneyInput.safeParse(cost).data ?? [],
	);

	return (
		<FormScreen
			title={t("formTitle", { number: repair.number })}
			form={form}
			submitLabel={t("send")}
		>
			<RowCard>
				<Row
					icon="wrench-outline"
					title={repair.title}
					subtitle={joinParts(repair.buildingName, repair.areaName, repair.point)}
				/>
			</RowCard>
			{lines.map(({ id }, index) => {
				const number = index + 1;
				return (
					<Card key={id}>
						<TextField
							form={form}
							name={`quote.${index}.item`}
							label={t("item", { number })}
							placeholder={t("itemExample")}
						/>
						<View style={styles.costLine}>
							<View style={styles.cost}>
								<MoneyField form={form} name={`quote.${index}.cost`} label={t("cost")} />
							</View>
							{lines.length > 1 && (
								<View style={styles.remove}>
									<IconButton
										icon="trash-can-outline"
										color="hint"
										label={t("remove", { number })}
										onPress={() => remove(index)}
									/>
								</View>
							)}
						</View>
					</Card>
				);
			})}
			{lines.length < maxQuoteLines && (
				<Button look="outline" icon="plus" label={t("add")} onPress={() => append(blankLine)} />
			)}
			<Card>
				<QuoteTotal total={sumMoney(readableCosts, currency)} note={t("freeHint")} />
			</Card>
		</FormScreen>
	);
}

export function QuoteFormScene({ route: { params } }: SceneProps<"RepairQuote">) {
	const { t } = useTranslation("repairs");
	return (
		<Loaded query={useRecord(routes.getRequest, { params })} title={t("quote.title")}>
			{(request) => request.kind === "repair" && <QuoteForm repair={request} />}
		</Loaded>
	);
}

const styles = StyleSheet.create({
	costLine: { flexDirection: "row", gap: 8 },
	cost: { flex: 1 },
	remove: { paddingTop: 13 },
});
