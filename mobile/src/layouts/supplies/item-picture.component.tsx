import type { SupplyItem } from "@purser/contract";

import { IconTile } from "../../components";
import { Thumbnail } from "../../components/photos";
import { supplyGlyphs } from "./supply-icons";

export function ItemPicture({ item }: { item: Pick<SupplyItem, "icon" | "photoId"> }) {
	return item.photoId ? (
		<Thumbnail id={item.photoId} side={44} />
	) : (
		<IconTile name={supplyGlyphs[item.icon]} />
	);
}
