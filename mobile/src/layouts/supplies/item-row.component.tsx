import { exceedsStock, type SupplyItem } from "@purser/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { Chip, IconButton, Inline, Row, StepButton, Stepper, Text } from "../../components";
import { formatNumber, joinParts } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";
import { selectCartIsFull, selectQtyInCart, setQtyInCart } from "../../store/cart";
import { useAppDispatch, useAppSelector } from "../../store/store";
import { supplyGlyphs } from "./supply-icons";

function Availability({ item, qty }: { item: SupplyItem; qty: number }) {
	const { t } = useTranslation("supplies");
	const stock = formatNumber(item.stock);
	if (item.archived)
		return (
			<Text variant="label" color="refused">
				{t("gone")}
			</Text>
		);
	if (item.stock === 0) {
		return (
			<Inline>
				<Text variant="caption">{item.unit}</Text>
				<Chip label={t("outOfStock")} tone={qty > 0 ? "refused" : "neutral"} />
			</Inline>
		);
	}
	if (exceedsStock({ qty, stock: item.stock })) {
		return (
			<Text variant="label" color="refused" role="alert">
				{t("onlyInStock", { stock })}
			</Text>
		);
	}
	return <Text variant="caption">{joinParts(item.unit, t("inStock", { stock }))}</Text>;
}

/** An item with its quantity in the cart. It reads the cart itself, so a tap redraws only this row. */
export const ItemRow = memo(function ItemRow({ item }: { item: SupplyItem }) {
	const { t } = useTranslation("supplies");
	const dispatch = useAppDispatch();
	const open = useOpen();
	const qty = useAppSelector((state) => selectQtyInCart(state, item.id));
	const cartIsFull = useAppSelector(selectCartIsFull);
	const setQty = (next: number) => dispatch(setQtyInCart(item, next));
	const { name } = item;

	function control() {
		if (item.archived || item.stock === 0) {
			return (
				qty > 0 && (
					<IconButton
						icon="trash-can-outline"
						color="refused"
						label={t("cart.remove", { name })}
						onPress={() => setQty(0)}
					/>
				)
			);
		}
		if (qty === 0)
			return (
				<StepButton
					sign="plus"
					label={t("add", { name })}
					disabled={cartIsFull}
					onPress={() => setQty(1)}
				/>
			);
		return <Stepper key={item.id} name={name} value={qty} max={item.stock} onChange={setQty} />;
	}

	return (
		<Row
			icon={supplyGlyphs[item.icon]}
			title={name}
			subtitle={<Availability item={item} qty={qty} />}
			control={control()}
			onPress={() => open(["SupplyItem", { id: item.id }])}
		/>
	);
});
