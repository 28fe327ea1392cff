import { t } from "i18next";

import type { Area } from "../../app/area";
import { formatElapsed } from "../../locales/format";
import { ApproveSeveralScene } from "./approve-several.component";
import { RequestScene } from "./request.component";
import { StandInScene } from "./stand-in.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		Request: { id: string };
		ApproveSeveral: undefined;
		StandIn: undefined;
	}
}

export const requestsArea: Area = {
	screens: {
		Request: { component: RequestScene, path: "requests/:id" },
		ApproveSeveral: { component: ApproveSeveralScene, path: "requests/approve" },
		StandIn: { component: StandInScene, path: "me/stand-in" },
	},
	meLinks: [
		{
			roles: ["approver"],
			icon: "account-switch-outline",
			label: () => t("requests:standIn.title"),
			hint: () => t("requests:standIn.hint"),
			to: ["StandIn"],
		},
	],
	prompts: ({ todo }) =>
		todo?.oldestAt
			? [
					{
						key: "todo",
						priority: "high",
						icon: "clipboard-check-outline",
						title: t("requests:needYou", { count: todo.count }),
						subtitle: t("requests:waited", {
							count: todo.count,
							elapsed: formatElapsed(todo.oldestAt),
						}),
						to: ["Tabs", { screen: "Requests", params: { view: "todo" } }],
					},
				]
			: [],
};
