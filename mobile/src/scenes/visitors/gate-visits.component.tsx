import { routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, TopTabs } from "../../components";
import { RecordListScreen } from "../../components/records";
import { VisitRow } from "../../layouts/visitors/visit-row.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

const views = ["expected", "onSite"] as const;

export function GateVisitsScene({ navigation }: SceneProps<"GateVisits">) {
	const { t } = useTranslation("visitors");
	const [view, setView] = useState<(typeof views)[number]>("expected");
	const counts = useRecord(routes.getHome).data?.gateVisits;
	const tabs = views.map((value) => {
		const [label, count] = [t(`gate.${value}.tab`), counts?.[value]];
		return { value, label: count ? t("gate.withCount", { label, count }) : label };
	});

	return (
		<RecordListScreen
			title={t("gate.title")}
			top={<TopTabs tabs={tabs} value={view} onChange={setView} />}
			route={routes.listGateVisits}
			address={{ query: { view } }}
			searchLabel={t("gate.search")}
			create={false}
			separateCards
			renderItem={(visit) => <VisitRow visit={visit} />}
			empty={{
				icon: "badge-account-outline",
				title: t(`gate.${view}.emptyTitle`),
				text: t(`gate.${view}.emptyText`),
			}}
			footer={
				<Button
					icon="account-plus-outline"
					label={t("walkIn.title")}
					needsServer
					onPress={() => navigation.navigate("WalkIn")}
				/>
			}
		/>
	);
}
