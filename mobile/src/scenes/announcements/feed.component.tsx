import { actsAs, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { ListScreen } from "../../components";
import { AnnouncementRow } from "../../layouts/announcements/announcement-row.component";
import { useOpen } from "../../navigation/stack-params";
import { useList } from "../../store/queries";
import { useMembership } from "../../store/session";

export function FeedScene() {
	const { t } = useTranslation("announcements");
	const isAdmin = actsAs(useMembership().member, "admin");
	const open = useOpen();
	const create = { label: t("create"), onPress: () => open(["NewAnnouncement"]) };
	return (
		<ListScreen
			title={t("title")}
			headerButtons={[isAdmin && { icon: "plus", ...create }]}
			list={useList(routes.listAnnouncements, { query: { limit: 20 } })}
			separateCards
			renderItem={(announcement) => <AnnouncementRow announcement={announcement} />}
			empty={{
				icon: "bullhorn-outline",
				title: t("empty.title"),
				text: t(isAdmin ? "empty.forAdmin" : "empty.forEmployee"),
				buttons: [isAdmin && create],
			}}
		/>
	);
}
