import { onShelf, routes, type SupplyItem } from "@purser/contract";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
	Card,
	FormScreen,
	Loaded,
	NumberField,
	showDone,
	TextField,
	useRouteForm,
} from "../../components";
import { CountOutcome, ShelfMoved } from "../../layouts/storeroom/count-findings.component";
import { ItemFigures } from "../../layouts/supplies/item-summary.component";
import { formatNumber } from "../../locales/format";
import { type SceneProps, useStackNavigation } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

interface Start {
	expected: number;
	reason?: string | null;
}

interface CountFormProps {
	item: SupplyItem;
	start: Start;
	onRestart: (start: Start) => void;
}

function CountForm({ item, start, onRestart }: CountFormProps) {
	const { t } = useTranslation("supplies");
	const navigation = useStackNavigation();
	const { expected } = start;
	const form = useRouteForm(routes.countSupplyItem, {
		params: { id: item.id },
		defaults: start,
		onDone({ name }) {
			showDone(t("count.done", { name }));
			navigation.goBack();
		},
	});
	const counted = useWatch({ control: form.fields.control, name: "counted" });
	const hasCount = Number.isInteger(counted);
	const needsReason = hasCount && counted !== expected;

	if (onShelf(item) !== expected && !form.busy && !form.wasSaved()) {
		const restart = () =>
			onRestart({ expected: onShelf(item), reason: form.fields.getValues("reason") });
		return (
			<FormScreen
				title={t("count.title")}
				form={{ ...form, problem: undefined, submit: restart }}
				submitLabel={t("count.again")}
			>
				<ShelfMoved item={item} expected={expected} />
			</FormScreen>
		);
	}
	return (
		<FormScreen title={t("count.title")} form={form} submitLabel={t("count.submit")}>
			<Card>
				<ItemFigures item={item} third={{ label: t("count.expected"), value: expected }} />
			</Card>
			<Card>
				<NumberField
					form={form}
					name="counted"
					autoFocus
					label={t("count.counted")}
					hint={t(item.awaitingPickup > 0 ? "count.hintWithPickups" : "count.hint", {
						qty: formatNumber(item.awaitingPickup),
					})}
				/>
				{needsReason && <TextField form={form} name="reason" label={t("reason")} />}
			</Card>
			{hasCount && <CountOutcome item={item} counted={counted} />}
		</FormScreen>
	);
}

/** The expected figure stays as first seen: following a poll would pass off a stale count as fresh. */
function Count({ item }: { item: SupplyItem }) {
	const [start, setStart] = useState<Start>({ expected: onShelf(item), reason: "" });
	return <CountForm key={start.expected} item={item} start={start} onRestart={setStart} />;
}

export function CountScene({ route: { params } }: SceneProps<"CountSupplyItem">) {
	const { t } = useTranslation("supplies");
	return (
		<Loaded query={useRecord(routes.getSupplyItem, { params })} title={t("count.title")}>
			{(item) => <Count key={item.id} item={item} />}
		</Loaded>
	);
}
