import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Avatar, Chip, ListScreen, Row, useSearch } from "../../components";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";

export function NonReadersScene({ route: { params } }: SceneProps<"AnnouncementNonReaders">) {
	const { t } = useTranslation("announcements");
	const search = useSearch(t("reach.search"));
	return (
		<ListScreen
			title={t("reach.nonReaders")}
			search={search}
			list={useList(routes.listAnnouncementNonReaders, { params, query: { q: search.q } })}
			renderItem={({ name, departmentName, delivered }) => (
				<Row
					leading={<Avatar name={name} />}
					title={name}
					subtitle={departmentName}
					trailing={
						<Chip
							tone={delivered ? "info" : "neutral"}
							label={t(delivered ? "reach.delivered" : "reach.notDelivered")}
						/>
					}
				/>
			)}
			empty={{ icon: "check-all", title: t("reach.allRead"), text: t("reach.allReadText") }}
		/>
	);
}
