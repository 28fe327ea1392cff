import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { ListScreen, Row, useSearch } from "../../components";
import { describeItem } from "../../layouts/storeroom/describe-item";
import { useOpenItem } from "../../layouts/supplies/use-open-item";
import { useList } from "../../store/queries";

export function ArchivedItemsScene() {
	const { t } = useTranslation("supplies");
	const search = useSearch(t("search"));
	const list = useList(routes.listArchivedSupplyItems, { query: { q: search.q } });
	const openItem = useOpenItem("SupplyItem");
	const isArchiveEmpty = list.data?.length === 0 && !search.q;
	return (
		<ListScreen
			title={t("archive.title")}
			search={isArchiveEmpty ? undefined : search}
			list={list}
			renderItem={(item) => <Row {...describeItem(item)} onPress={() => openItem(item)} />}
			empty={{
				icon: "archive-outline",
				title: t("archive.emptyTitle"),
				text: t("archive.emptyText"),
			}}
		/>
	);
}
