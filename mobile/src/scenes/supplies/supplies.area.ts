import type { SupplyCategory } from "@purser/contract";
import { t } from "i18next";

import type { Area } from "../../app/area";
import { joinParts } from "../../locales/format";
import { storeroomScreens } from "../storeroom/storeroom.screens";
import { CartScene } from "./cart.component";
import { CatalogScene } from "./catalog.component";
import { ItemScene } from "./item.component";
import { EditItemScene, NewItemScene } from "./item-form.component";
import { RequestAgainScene } from "./request-again.component";
import { ScanItemScene } from "./scan-item.component";
import { SupplyRequestDetail } from "./supply-request.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		Catalog: undefined;
		Cart: undefined;
		SupplyItem: { id: string };
		NewSupplyItem:
			{ category?: SupplyCategory; barcode?: string; forDelivery?: boolean } | undefined;
		ScanSupplyItem: undefined;
		RequestSuppliesAgain: { id: string };
		EditSupplyItem: { id: string };
	}
}

export const suppliesArea: Area = {
	screens: {
		Catalog: { component: CatalogScene, path: "supplies" },
		Cart: { component: CartScene, path: "supplies/cart" },
		NewSupplyItem: { component: NewItemScene, path: "supplies/new" },
		SupplyItem: { component: ItemScene, path: "supplies/items/:id" },
		EditSupplyItem: { component: EditItemScene, path: "supplies/items/:id/edit" },
		ScanSupplyItem: { component: ScanItemScene, path: "supplies/scan" },
		RequestSuppliesAgain: { component: RequestAgainScene, path: "supplies/again/:id" },
		...storeroomScreens,
	},
	tiles: [
		{
			module: "supplies",
			icon: "package-variant-closed",
			label: () => t("supplies:title"),
			to: ["Catalog"],
			count: (home) => home.openRequests?.supply,
		},
		{
			module: "supplies",
			roles: ["storekeeper"],
			icon: "warehouse",
			label: () => t("supplies:hub.title"),
			to: ["Storeroom"],
			count: (home) => home.pickupsWaiting,
		},
	],
	adminLinks: [
		{
			module: "supplies",
			icon: "package-variant-closed",
			label: () => t("supplies:hub.items"),
			hint: () => t("supplies:hub.itemsHint"),
			to: ["Catalog"],
		},
	],
	prompts: ({ readyForPickup = [] }) =>
		readyForPickup.map(({ id, number, partCount }) => ({
			key: id,
			priority: "normal",
			icon: "package-variant-closed-check",
			title: t("supplies:request.ready"),
			subtitle: joinParts(number, t("supplies:request.items", { count: partCount })),
			to: ["Request", { id }],
		})),
	requestViews: {
		supply: {
			icon: "package-variant-closed",
			title: ({ title, partCount }) =>
				partCount > 1
					? t("supplies:request.titleWithMore", { title, count: partCount - 1 })
					: title,
			statusLabel(status) {
				if (status === "approved") return t("supplies:request.ready");
				return status === "completed" ? t("supplies:request.pickedUp") : undefined;
			},
			Detail: SupplyRequestDetail,
		},
	},
};
