import { t } from "i18next";

import type { Area } from "../../app/area";
import { NotificationSettingsScene } from "./settings.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		NotificationSettings: undefined;
	}
}

export const notificationsArea: Area = {
	screens: {
		NotificationSettings: { component: NotificationSettingsScene, path: "me/notifications" },
	},
	meLinks: [
		{
			icon: "bell-outline",
			label: () => t("notifications:title"),
			hint: () => t("notifications:hint"),
			to: ["NotificationSettings"],
		},
	],
};
