import type { SupplyItem } from "@purser/contract";
import { t } from "i18next";

import { joinParts } from "../../locales/format";
import { ItemPicture } from "../supplies/item-picture.component";

/** The `Row` props of an item in a storekeeper's list. */
export const describeItem = (item: SupplyItem) => ({
	title: item.name,
	subtitle: joinParts(item.code, item.shelf && t("supplies:onShelf", { shelf: item.shelf })),
	leading: <ItemPicture item={item} />,
});
