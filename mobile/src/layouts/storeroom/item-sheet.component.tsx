import { routes, type SupplyItem } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { RecordSheet } from "../../components";
import { joinParts } from "../../locales/format";
import { ItemPicture } from "../supplies/item-picture.component";

interface ItemSheetProps {
	title: string;
	chosenIds?: readonly string[];
	onPick: (item: SupplyItem) => void;
	onClose: () => void;
}

export function ItemSheet({ chosenIds = [], onPick, ...sheet }: ItemSheetProps) {
	const { t } = useTranslation("supplies");
	return (
		<RecordSheet
			{...sheet}
			chosenIds={chosenIds}
			source={{
				route: routes.listSupplyItems,
				describe: (item) => ({
					title: item.name,
					subtitle: joinParts(item.code, item.shelf && t("onShelf", { shelf: item.shelf })),
					leading: <ItemPicture item={item} />,
				}),
				empty: {
					icon: "package-variant",
					title: t("empty.title"),
					text: t("empty.forStorekeeper"),
				},
			}}
			onPick={(item) => {
				sheet.onClose();
				onPick(item);
			}}
		/>
	);
}
