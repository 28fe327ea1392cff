import { repairJobViews, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { TopTabs } from "../../components";
import { RecordListScreen } from "../../components/records";
import { JobRow } from "../../layouts/repairs/job-row.component";

export function RepairJobsScene() {
	const { t } = useTranslation("repairs", { keyPrefix: "jobs" });
	const [view, setView] = useState<(typeof repairJobViews)[number]>("todo");
	const tabs = repairJobViews.map((value) => ({ value, label: t(`${value}.tab`) }));
	return (
		<RecordListScreen
			title={t("title")}
			top={<TopTabs tabs={tabs} value={view} onChange={setView} />}
			route={routes.listRepairJobs}
			address={{ query: { view } }}
			searchLabel={t("search")}
			create={false}
			separateCards
			renderItem={(job) => <JobRow job={job} />}
			empty={{ icon: "hammer-wrench", title: t(`${view}.empty`), text: t(`${view}.emptyHint`) }}
		/>
	);
}
