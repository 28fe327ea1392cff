import { t } from "i18next";

import type { Area } from "../../app/area";
import { formatElapsed } from "../../locales/format";
import { RequestScene } from "./request.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		Request: { id: string };
	}
}

export const requestsArea: Area = {
	screens: { Request: { component: RequestScene, path: "requests/:id" } },
	prompts: ({ todo }) =>
		todo?.oldestAt
			? [
					{
						key: "todo",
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
