import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Avatar, Chip, Row } from "../../components";
import { RecordListScreen } from "../../components/records";
import type { SceneProps } from "../../navigation/stack-params";

export function NonReadersScene({ route: { params } }: SceneProps<"AnnouncementNonReaders">) {
	const { t } = useTranslation("announcements");
	return (
		<RecordListScreen
			title={t("reach.nonReaders")}
			route={routes.listAnnouncementNonReaders}
			address={{ params }}
			searchLabel={t("reach.search")}
			create={false}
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
