import { t } from "i18next";

import type { Area } from "../../app/area";
import { CanteenScene } from "./canteen.component";
import { KitchenScene } from "./kitchen.component";
import { EditMenuScene, NewMenuScene } from "./menu-form.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		Canteen: undefined;
		Kitchen: undefined;
		NewMenu: { date?: string } | undefined;
		EditMenu: { id: string };
	}
}

export const canteenArea: Area = {
	screens: {
		Canteen: { component: CanteenScene, path: "canteen" },
		Kitchen: { component: KitchenScene, path: "kitchen" },
		NewMenu: { component: NewMenuScene, path: "kitchen/menus/new" },
		EditMenu: { component: EditMenuScene, path: "kitchen/menus/:id" },
	},
	tiles: [
		{
			module: "canteen",
			icon: "silverware-fork-knife",
			label: () => t("canteen:title"),
			to: ["Canteen"],
			count: (home) => home.dishesReserved,
			isCountMuted: true,
		},
		{
			module: "canteen",
			roles: ["service"],
			icon: "chef-hat",
			label: () => t("canteen:kitchen.title"),
			to: ["Kitchen"],
		},
	],
	adminLinks: [
		{
			module: "canteen",
			roles: ["admin"],
			icon: "chef-hat",
			label: () => t("canteen:kitchen.link"),
			hint: () => t("canteen:kitchen.linkHint"),
			to: ["Kitchen"],
		},
	],
};
