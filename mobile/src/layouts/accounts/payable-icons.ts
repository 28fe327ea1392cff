import type { Payable } from "@purser/contract";

import type { IconName } from "../../app/app-icons-pack";

export const payableIcons: Record<Payable, IconName> = {
	repair: "wrench-outline",
	property: "home-city-outline",
	water: "water-outline",
	power: "flash-outline",
};
