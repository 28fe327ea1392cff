import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import { TopTabs } from "../../components";
import { useTravelDay } from "../../layouts/commute/day-strip.component";
import type { TabParamList } from "../../navigation/stack-params";
import { LiveView } from "./live-view.component";
import { PassView } from "./pass-view.component";
import { RoutesView } from "./routes-view.component";

const views = ["routes", "pass", "live"] as const;

export function CommuteScene({ route, navigation }: BottomTabScreenProps<TabParamList, "Commute">) {
	const { t } = useTranslation("commute");
	const { view = "routes", routeId } = route.params ?? {};
	const day = useTravelDay();
	const tabs = (
		<TopTabs
			tabs={views.map((value) => ({ value, label: t(`views.${value}`) }))}
			value={view}
			onChange={(chosen) => navigation.setParams({ view: chosen })}
		/>
	);

	if (view === "pass") {
		return <PassView tabs={tabs} onBook={() => navigation.setParams({ view: "routes" })} />;
	}
	if (view === "live") {
		return (
			<LiveView
				tabs={tabs}
				routeId={routeId}
				onPick={(id) => navigation.setParams({ routeId: id })}
			/>
		);
	}
	return <RoutesView tabs={tabs} day={day} />;
}
