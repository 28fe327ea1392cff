import { actsAs, routes } from "@purser/contract";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListScreen, TopTabs, useSearch } from "../../components";
import { RequestRow } from "../../layouts/requests/request-row.component";
import { todoRoles } from "../../layouts/requests/todo-roles";
import { useApprovableTogether } from "../../layouts/requests/use-request-view";
import { type TabParamList, useOpen } from "../../navigation/stack-params";
import { useList, useRecord } from "../../store/queries";
import { useMembership } from "../../store/session";

export function RequestsScene({
	route,
	navigation,
}: BottomTabScreenProps<TabParamList, "Requests">) {
	const { t } = useTranslation("requests");
	const defaultView = actsAs(useMembership().member, ...todoRoles) ? "todo" : "mine";
	const view = route.params?.view ?? defaultView;

	const search = useSearch(t("searchBy"));
	const [searching, setSearching] = useState(false);
	const toggleSearch = () => {
		search.setQ("");
		setSearching(!searching);
	};

	const list = useList(routes.listRequests, { query: { view, q: search.q } });
	const count = useRecord(routes.getHome).data?.todo?.count;
	const open = useOpen();
	const approvable = useApprovableTogether(list.data)?.length ?? 0;

	return (
		<ListScreen
			title={t("title")}
			headerButtons={[
				view === "todo" &&
					approvable > 1 && {
						icon: "checkbox-multiple-marked-outline",
						label: t("several.title"),
						onPress: () => open(["ApproveSeveral"]),
					},
				{
					icon: searching ? "magnify-close" : "magnify",
					label: t(searching ? "closeSearch" : "search"),
					onPress: toggleSearch,
				},
			]}
			top={
				<TopTabs
					tabs={[
						{ value: "todo", label: count ? t("todoWithCount", { count }) : t("todo") },
						{ value: "mine", label: t("mine") },
					]}
					value={view}
					onChange={(chosen) => navigation.setParams({ view: chosen })}
				/>
			}
			search={searching ? { ...search, autoFocus: true } : undefined}
			list={list}
			separateCards
			renderItem={(request) => <RequestRow request={request} />}
			empty={{
				icon: view === "todo" ? "clipboard-check-outline" : "clipboard-text-outline",
				title: t(`empty.${view}.title`),
				text: t(`empty.${view}.text`),
				buttons: [
					view === "mine" && {
						label: t("empty.button"),
						onPress: () => navigation.navigate("Home"),
					},
				],
			}}
		/>
	);
}
