import { routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PagedList, Screen, TopTabs } from "../../components";
import { RideCard } from "../../layouts/cars/ride-card.component";
import { RequestRow } from "../../layouts/requests/request-row.component";
import { useList } from "../../store/queries";

const views = ["waiting", "open", "done"] as const;

export function DispatchScene() {
	const { t } = useTranslation("cars");
	const [view, setView] = useState<(typeof views)[number]>("waiting");
	const isQueue = view === "waiting";
	const requests = useList(routes.listCarRequestsToDispatch, { skip: !isQueue });
	const rides = useList(routes.listRides, {
		query: { view: isQueue ? "open" : view },
		skip: isQueue,
	});
	const empty = {
		icon: "car-clock",
		title: t(`dispatch.${view}.emptyTitle`),
		text: t(`dispatch.${view}.emptyText`),
	} as const;

	return (
		<Screen
			title={t("dispatch.title")}
			query={isQueue ? requests : rides}
			top={
				<TopTabs
					tabs={views.map((value) => ({ value, label: t(`dispatch.${value}.tab`) }))}
					value={view}
					onChange={setView}
				/>
			}
		>
			{isQueue ? (
				<PagedList
					list={requests}
					separateCards
					renderItem={(request) => <RequestRow request={request} />}
					empty={empty}
				/>
			) : (
				<PagedList
					key={view}
					list={rides}
					separateCards
					renderItem={(ride) => <RideCard ride={ride} />}
					empty={empty}
				/>
			)}
		</Screen>
	);
}
