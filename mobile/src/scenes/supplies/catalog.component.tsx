import { actsAs, routes, supplyCategories, type SupplyCategory } from "@purser/contract";
import { memo, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListScreen, TopTabs, useSearch } from "../../components";
import { CatalogRow } from "../../layouts/supplies/item-row.component";
import { PastRequests } from "../../layouts/supplies/past-requests.component";
import { ReviewButton } from "../../layouts/supplies/review-button.component";
import { useEmptyCatalog } from "../../layouts/supplies/use-empty-catalog";
import { useStackNavigation } from "../../navigation/stack-params";
import { cart, type LineItem } from "../../store/cart";
import { useList } from "../../store/queries";
import { useMembership } from "../../store/session";
import { useAppSelector } from "../../store/store";

// A stable function, so that a change to the cart doesn't re-render the list's cells.
const renderCatalogRow = (item: LineItem) => <CatalogRow item={item} />;

export function CatalogScene() {
	const isCartEmpty = useAppSelector((state) => cart.select(state).lines.length === 0);
	// Deferred, so that the tapped row updates before the footer mounts and the list is laid out again.
	return <Catalog isCartEmpty={useDeferredValue(isCartEmpty)} />;
}

const Catalog = memo(function Catalog({ isCartEmpty }: { isCartEmpty: boolean }) {
	const navigation = useStackNavigation();
	const { t } = useTranslation("supplies");
	const keepsStore = actsAs(useMembership().member, "storekeeper");
	const [category, setCategory] = useState<SupplyCategory>();
	const search = useSearch(t("search"));
	const list = useList(routes.listSupplyItems, { query: { category, q: search.q } });
	const emptyState = useEmptyCatalog(category);
	const lastRequest = useList(routes.listRequests, {
		query: { view: "mine", kind: "supply", limit: 1 },
	}).data?.[0];

	const isBare = list.data?.length === 0 && !category && !search.q;
	const tabs = [
		{ value: undefined, label: t("all") },
		...supplyCategories.map((value) => ({ value, label: t(`category.${value}`) })),
	];

	return (
		<ListScreen
			title={t("title")}
			headerButtons={[
				!isBare && {
					icon: "barcode-scan",
					label: t("scan.title"),
					onPress: () => navigation.navigate("ScanSupplyItem"),
				},
				keepsStore && {
					icon: "plus",
					label: t("item.create"),
					onPress: () => navigation.navigate("NewSupplyItem", category && { category }),
				},
			]}
			top={!isBare && <TopTabs tabs={tabs} value={category} onChange={setCategory} />}
			search={isBare ? undefined : search}
			list={list}
			header={lastRequest && !search.q && <PastRequests last={lastRequest} />}
			renderItem={renderCatalogRow}
			empty={emptyState}
			footer={!isCartEmpty && <ReviewButton />}
		/>
	);
});
