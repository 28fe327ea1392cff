import { type NotificationTopic, notificationTopics, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import type { IconName } from "../../app/app-icons-pack";
import { Loaded, RowCard, ScrollScreen, SwitchRow, Text } from "../../components";
import { todoRoles } from "../../layouts/requests/todo-roles";
import { recordArrived, useRecord } from "../../store/queries";
import { type Audience, isFor, useMembership } from "../../store/session";
import { useAppDispatch } from "../../store/store";
import { useAction } from "../../store/use-action";

const topics: Record<NotificationTopic, Audience & { icon: IconName }> = {
	needsYou: { icon: "clipboard-check-outline", roles: [...todoRoles, "driver"] },
	yourRequests: { icon: "clipboard-text-outline" },
	lowStock: { icon: "package-variant", module: "supplies", roles: ["storekeeper"] },
	announcements: { icon: "bullhorn-outline", module: "announcements" },
	commute: { icon: "bus", module: "commute" },
	visitors: { icon: "badge-account-outline", module: "visitors" },
	money: { icon: "wallet-outline" },
};

function TopicSwitch({ topic, on }: { topic: NotificationTopic; on: boolean }) {
	const { t } = useTranslation("notifications");
	const dispatch = useAppDispatch();
	const update = useAction(routes.updateNotificationSettings, {
		onDone: (settings) => dispatch(recordArrived(routes.getNotificationSettings, {}, settings)),
	});
	return (
		<SwitchRow
			icon={topics[topic].icon}
			title={t(`topics.${topic}.title`)}
			subtitle={t(`topics.${topic}.hint`)}
			value={on}
			onChange={(value) => update.run({ body: { [topic]: value } })}
		/>
	);
}

export function NotificationSettingsScene() {
	const { t } = useTranslation("notifications");
	const membership = useMembership();
	const { email, phone } = membership.member;
	const query = useRecord(routes.getNotificationSettings);
	return (
		<Loaded query={query} title={t("title")}>
			{(settings) => (
				<ScrollScreen title={t("title")} query={query}>
					<RowCard>
						{notificationTopics
							.filter((topic) => isFor(membership, topics[topic]))
							.map((topic) => (
								<TopicSwitch key={topic} topic={topic} on={settings[topic]} />
							))}
					</RowCard>
					<Text variant="caption" centred>
						{t(email ? "byMail" : "bySms", { address: email ?? phone })}
					</Text>
				</ScrollScreen>
			)}
		</Loaded>
	);
}
