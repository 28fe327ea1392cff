import { exceedsStock, routes } from "@purser/contract";
import { useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
	Button,
	Card,
	EmptyState,
	FormProblem,
	RowCard,
	Screen,
	ScrollScreen,
	Text,
	TextField,
	useRouteForm,
} from "../../components";
import { formatNumber } from "../../locales/format";
import { useStackNavigation } from "../../navigation/stack-params";
import type { CartLine, LineItem } from "../../store/cart";
import { useList } from "../../store/queries";
import { GoesTo } from "../requests/goes-to.component";
import { useOpenSubmitted } from "../requests/use-show-request";
import { ItemRow } from "./item-row.component";

/** The lines may be days old, so their items are shown as they are now. */
function useCurrentLines(saved: readonly CartLine[]) {
	const ids = saved.map((line) => line.item.id);
	const query = useList(routes.listSupplyItems, {
		query: { ids: ids.join(), limit: ids.length },
		skip: ids.length === 0,
	});
	const lines = saved.map(({ item, qty }) => ({
		qty,
		item: query.data
			? (query.data.find(({ id }) => id === item.id) ?? { ...item, stock: 0, archived: true })
			: item,
	}));
	return { query, lines };
}

interface RequestFormProps {
	title: string;
	draft: { lines: readonly CartLine[]; reason: string };
	onQtyChange: (item: LineItem, qty: number) => void;
	onReasonChange?: (reason: string) => void;
	onSubmitted?: () => void;
}

/** The screen on which a supplies request is checked and submitted. */
export function RequestForm({
	title,
	draft,
	onQtyChange,
	onReasonChange,
	onSubmitted,
}: RequestFormProps) {
	const { t } = useTranslation("supplies");
	const navigation = useStackNavigation();
	const { query, lines } = useCurrentLines(draft.lines);
	const openSubmitted = useOpenSubmitted();

	const form = useRouteForm(routes.createSupplyRequest, {
		defaults: { reason: draft.reason },
		extraValues: { lines: lines.map(({ item, qty }) => ({ itemId: item.id, qty })) },
		onDone(request) {
			openSubmitted(request);
			onSubmitted?.();
		},
	});
	const reason = useWatch({ control: form.fields.control, name: "reason" });
	const reportReason = useEffectEvent((typed: string) => onReasonChange?.(typed));
	useEffect(() => reportReason(reason), [reason]);

	if (lines.length === 0) {
		return (
			<Screen title={title}>
				<EmptyState
					icon="cart-outline"
					title={t("cart.emptyTitle")}
					text={t("cart.emptyText")}
					buttons={[{ label: t("cart.browse"), onPress: () => navigation.popTo("Catalog") }]}
				/>
			</Screen>
		);
	}

	const short = lines.find(({ item, qty }) => exceedsStock({ qty, stock: item.stock }))?.item;
	return (
		<ScrollScreen
			title={title}
			query={query}
			footer={
				<>
					{short ? (
						<Text variant="caption" centred>
							{t(short.stock > 0 ? "cart.lower" : "cart.removeToContinue", {
								name: short.name,
								stock: formatNumber(short.stock),
							})}
						</Text>
					) : (
						<FormProblem form={form} />
					)}
					<Button label={t("cart.submit")} disabled={!!short} action={form} onPress={form.submit} />
				</>
			}
		>
			<RowCard>
				{lines.map((line) => (
					<ItemRow key={line.item.id} {...line} onChange={(qty) => onQtyChange(line.item, qty)} />
				))}
			</RowCard>
			<Card>
				<TextField form={form} name="reason" label={t("reason")} multiline />
			</Card>
			<GoesTo />
		</ScrollScreen>
	);
}
