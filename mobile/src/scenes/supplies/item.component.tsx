import { actsAs, routes, type SupplyItem } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
	Button,
	ButtonRow,
	Loaded,
	MenuSheet,
	Notice,
	RemoveSheet,
	Row,
	RowCard,
	ScrollScreen,
	showDone,
} from "../../components";
import { Movements } from "../../layouts/storeroom/movements.component";
import { StockChart } from "../../layouts/storeroom/stock-chart.component";
import { usePrintLabels } from "../../layouts/storeroom/use-print-labels";
import {
	Availability,
	QuantityControl,
	useCartLine,
} from "../../layouts/supplies/item-row.component";
import { ItemSummary } from "../../layouts/supplies/item-summary.component";
import { ReviewButton } from "../../layouts/supplies/review-button.component";
import { type SceneProps, useOpen, useStackNavigation } from "../../navigation/stack-params";
import { type Query, useRecord } from "../../store/queries";
import { useMembership } from "../../store/session";
import { useAction } from "../../store/use-action";

function RestoreButton({ id }: { id: string }) {
	const { t } = useTranslation("supplies");
	const restore = useAction(routes.restoreSupplyItem, {
		onDone: ({ name }) => showDone(t("archive.restored", { name })),
	});
	return (
		<Button
			label={t("archive.restore")}
			action={restore}
			onPress={() => restore.run({ params: { id } })}
		/>
	);
}

function ItemDetail({ item, query }: { item: SupplyItem; query: Query<unknown> }) {
	const { t } = useTranslation(["supplies", "common"]);
	const open = useOpen();
	const navigation = useStackNavigation();
	const keepsStore = actsAs(useMembership().member, "storekeeper");
	const printer = usePrintLabels();
	const line = useCartLine(item);
	const [sheet, setSheet] = useState<"menu" | "archive">();
	const closeSheet = () => setSheet(undefined);
	const { id, name } = item;
	const mayAdd = item.stock > 0 && line.qty === 0 && !line.full;
	const add = {
		icon: "cart-plus",
		label: t(item.stock > 0 ? "item.addToRequest" : "outOfStock"),
		onPress: () => line.onChange(1),
	} as const;

	const footer = keepsStore ? (
		<ButtonRow>
			<Button
				look="outline"
				label={t("count.title")}
				needsServer
				onPress={() => open(["CountSupplyItem", { id }])}
			/>
			<Button
				label={t("receive.button")}
				needsServer
				onPress={() => open(["ReceiveSupplies", { itemId: id }])}
			/>
		</ButtonRow>
	) : line.qty > 0 || line.full ? (
		<ReviewButton />
	) : (
		<Button {...add} disabled={!mayAdd} />
	);

	return (
		<ScrollScreen
			title={t("item.title")}
			query={query}
			headerButtons={[
				keepsStore &&
					!item.archived && {
						icon: "dots-vertical",
						label: t("common:moreActions"),
						onPress: () => setSheet("menu"),
					},
			]}
			footer={item.archived ? keepsStore && <RestoreButton id={id} /> : footer}
		>
			{item.archived && <Notice tone="neutral" icon="archive-outline" title={t("gone")} />}
			<ItemSummary item={item} />
			<RowCard>
				{line.qty > 0 && (
					<Row
						icon="cart-outline"
						title={t("item.inYourRequest")}
						subtitle={<Availability {...line} />}
						control={<QuantityControl {...line} />}
						onPress={() => navigation.navigate("Cart", undefined, { pop: true })}
					/>
				)}
			</RowCard>
			{keepsStore && <StockChart item={item} />}
			{keepsStore && <Movements item={item} />}
			{sheet === "menu" && (
				<MenuSheet
					title={name}
					onClose={closeSheet}
					items={[
						mayAdd && add,
						{
							icon: "pencil-outline",
							label: t("item.edit"),
							onPress: () => open(["EditSupplyItem", { id }]),
						},
						{
							icon: "qrcode",
							label: t("item.printLabel"),
							onPress: () => void printer.print([item]),
						},
						{
							icon: "archive-outline",
							label: t("item.archive"),
							danger: true,
							onPress: () => setSheet("archive"),
						},
					]}
				/>
			)}
			{sheet === "archive" && (
				<RemoveSheet
					route={routes.archiveSupplyItem}
					params={{ id }}
					title={t("item.archiveTitle", { name })}
					text={t("item.archiveText")}
					submitLabel={t("item.archive")}
					doneText={t("item.archived", { name })}
					onClose={closeSheet}
				/>
			)}
		</ScrollScreen>
	);
}

export function ItemScene({ route: { params } }: SceneProps<"SupplyItem">) {
	const { t } = useTranslation("supplies");
	const query = useRecord(routes.getSupplyItem, { params });
	return (
		<Loaded query={query} title={t("item.title")}>
			{(item) => <ItemDetail item={item} query={query} />}
		</Loaded>
	);
}
