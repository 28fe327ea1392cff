import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Button, ListScreen } from "../../components";
import { RequestRow } from "../../layouts/requests/request-row.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";

export function RepairsScene({ navigation }: SceneProps<"Repairs">) {
	const { t } = useTranslation("repairs");
	const list = useList(routes.listRequests, { query: { kind: "repair" } });
	const report = { label: t("report.title"), onPress: () => navigation.navigate("NewRepair") };
	return (
		<ListScreen
			title={t("title")}
			list={list}
			separateCards
			renderItem={(request) => <RequestRow request={request} />}
			empty={{ icon: "wrench-outline", title: t("empty"), text: t("emptyHint"), buttons: [report] }}
			footer={!!list.data?.length && <Button icon="plus" {...report} />}
		/>
	);
}
