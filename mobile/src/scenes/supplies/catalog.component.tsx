import { actsAs, routes, supplyCategories, type SupplyCategory } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ListScreen, TopTabs, useSearch } from "../../components";
import { ItemRow } from "../../layouts/supplies/item-row.component";
import type { SceneProps } from "../../navigation/stack-params";
import { cart } from "../../store/cart";
import { useList } from "../../store/queries";
import { useMembership } from "../../store/session";
import { useAppSelector } from "../../store/store";

export function CatalogScene({ navigation }: SceneProps<"Catalog">) {
	const { t } = useTranslation("supplies");
	const keepsStore = actsAs(useMembership().member, "storekeeper");
	const [category, setCategory] = useState<SupplyCategory>();
	const search = useSearch(t("search"));
	const list = useList(routes.listSupplyItems, { query: { category, q: search.q } });
	const count = useAppSelector((state) => cart.select(state).lines.length);

	const isBare = list.data?.length === 0 && !category && !search.q;
	const tabs = [
		{ value: undefined, label: t("all") },
		...supplyCategories.map((value) => ({ value, label: t(`category.${value}`) })),
	];
	const create = {
		label: t("item.create"),
		onPress: () => navigation.navigate("NewSupplyItem", category && { category }),
	};

	return (
		<ListScreen
			title={t("title")}
			headerButtons={[keepsStore && { icon: "plus", ...create }]}
			top={!isBare && <TopTabs tabs={tabs} value={category} onChange={setCategory} />}
			search={isBare ? undefined : search}
			list={list}
			renderItem={(item) => <ItemRow item={item} />}
			empty={{
				icon: "package-variant",
				title: t(category ? "empty.inCategory" : "empty.title"),
				text: t(keepsStore ? "empty.forStorekeeper" : "empty.forEmployee"),
				buttons: [keepsStore && create],
			}}
			footer={
				count > 0 && (
					<Button
						icon="cart-outline"
						label={t("review", { count })}
						onPress={() => navigation.navigate("Cart")}
					/>
				)
			}
		/>
	);
}
