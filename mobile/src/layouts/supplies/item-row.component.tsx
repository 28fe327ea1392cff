import { exceedsStock, isLow } from "@purser/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { Chip, IconButton, Inline, Row, StepButton, Stepper, Text } from "../../components";
import { formatNumber, joinParts } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";
import {
	type CartLine,
	type LineItem,
	selectCartIsFull,
	selectQtyInCart,
	setQtyInCart,
} from "../../store/cart";
import { useAppDispatch, useAppSelector } from "../../store/store";
import { ItemPicture } from "./item-picture.component";

export function Availability({ item, qty }: CartLine) {
	const { t } = useTranslation("supplies");
	const stock = formatNumber(item.stock);
	if (item.archived)
		return (
			<Text variant="label" color="refused">
				{t("gone")}
			</Text>
		);
	if (item.stock > 0 && exceedsStock({ qty, stock: item.stock })) {
		return (
			<Text variant="label" color="refused" role="alert">
				{t("onlyInStock", { stock })}
			</Text>
		);
	}
	if (item.stock > 0 && !isLow(item)) {
		return <Text variant="caption">{joinParts(item.unit, t("inStock", { stock }))}</Text>;
	}
	return (
		<Inline>
			<Text variant="caption">{item.unit}</Text>
			{item.stock > 0 ? (
				<Chip label={t("left", { stock })} tone="waiting" />
			) : (
				<Chip label={t("outOfStock")} tone={qty > 0 ? "refused" : "neutral"} />
			)}
		</Inline>
	);
}

interface ItemRowProps extends CartLine {
	onChange: (qty: number) => void;
	/** The request has no room for another line. */
	full?: boolean;
}

export function QuantityControl({ item, qty, onChange, full }: ItemRowProps) {
	const { t } = useTranslation("supplies");
	const { name } = item;
	if (item.archived || item.stock === 0) {
		return (
			qty > 0 && (
				<IconButton
					icon="trash-can-outline"
					color="refused"
					label={t("cart.remove", { name })}
					onPress={() => onChange(0)}
				/>
			)
		);
	}
	if (qty === 0) {
		return (
			<StepButton
				sign="plus"
				label={t("add", { name })}
				disabled={full}
				onPress={() => onChange(1)}
			/>
		);
	}
	return (
		<Stepper
			key={item.id}
			name={name}
			value={qty}
			max={item.stock}
			removesAtZero
			onChange={onChange}
		/>
	);
}

export function ItemRow(props: ItemRowProps) {
	const { item, qty } = props;
	const open = useOpen();
	return (
		<Row
			leading={<ItemPicture item={item} />}
			title={item.name}
			subtitle={<Availability item={item} qty={qty} />}
			control={<QuantityControl {...props} />}
			onPress={() => open(["SupplyItem", { id: item.id }])}
		/>
	);
}

export function useCartLine(item: LineItem): Required<ItemRowProps> {
	const dispatch = useAppDispatch();
	return {
		item,
		qty: useAppSelector((state) => selectQtyInCart(state, item.id)),
		full: useAppSelector(selectCartIsFull),
		onChange: (qty) => dispatch(setQtyInCart(item, qty)),
	};
}

/** An item with its quantity in the cart. It reads the cart itself, so a tap redraws only this row. */
export const CatalogRow = memo(function CatalogRow({ item }: { item: LineItem }) {
	return <ItemRow {...useCartLine(item)} />;
});
