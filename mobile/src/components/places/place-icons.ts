import type { KnownPlace } from "@purser/contract";

import type { IconName } from "../../app/app-icons-pack";

export const placeIcons: Record<KnownPlace["kind"] | "area", IconName> = {
	building: "office-building-outline",
	saved: "map-marker-outline",
	area: "floor-plan",
};
