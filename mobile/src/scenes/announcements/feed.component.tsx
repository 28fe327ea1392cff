import { actsAs, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { RecordListScreen } from "../../components/records";
import { AnnouncementRow } from "../../layouts/announcements/announcement-row.component";
import { useOpen } from "../../navigation/stack-params";
import { useMembership } from "../../store/session";

export function FeedScene() {
	const { t } = useTranslation("announcements");
	const isAdmin = actsAs(useMembership().member, "admin");
	const open = useOpen();
	return (
		<RecordListScreen
			title={t("title")}
			route={routes.listAnnouncements}
			address={{ query: { limit: 20 } }}
			create={isAdmin && { label: t("create"), onPress: () => open(["NewAnnouncement"]) }}
			separateCards
			renderItem={(announcement) => <AnnouncementRow announcement={announcement} />}
			empty={{
				icon: "bullhorn-outline",
				title: t("empty.title"),
				text: t(isAdmin ? "empty.forAdmin" : "empty.forEmployee"),
			}}
		/>
	);
}
