import { exceedsStock, routes } from "@purser/contract";
import { useEffect } from "react";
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
import { GoesTo } from "../../layouts/requests/goes-to.component";
import { useOpenSubmitted } from "../../layouts/requests/use-show-request";
import { ItemRow } from "../../layouts/supplies/item-row.component";
import { formatNumber } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";
import { cart, type CartLine } from "../../store/cart";
import { useList } from "../../store/queries";
import { useAppDispatch, useAppSelector } from "../../store/store";

/** The cart may be days old, so its items are shown as they are now. */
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

export function CartScene({ navigation }: SceneProps<"Cart">) {
	const { t } = useTranslation("supplies");
	const dispatch = useAppDispatch();
	const draft = useAppSelector(cart.select);
	const { query, lines } = useCurrentLines(draft.lines);
	const openSubmitted = useOpenSubmitted();

	const form = useRouteForm(routes.createSupplyRequest, {
		defaults: { reason: draft.reason },
		extraValues: { lines: lines.map(({ item, qty }) => ({ itemId: item.id, qty })) },
		onDone(request) {
			openSubmitted(request);
			dispatch(cart.clear());
		},
	});
	const reason = useWatch({ control: form.fields.control, name: "reason" });
	useEffect(() => dispatch(cart.change((saved) => ({ ...saved, reason }))), [dispatch, reason]);

	if (lines.length === 0) {
		return (
			<Screen title={t("cart.title")}>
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
			title={t("cart.title")}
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
				{lines.map(({ item }) => (
					<ItemRow key={item.id} item={item} />
				))}
			</RowCard>
			<Card>
				<TextField form={form} name="reason" label={t("cart.reason")} multiline />
			</Card>
			<GoesTo />
		</ScrollScreen>
	);
}
