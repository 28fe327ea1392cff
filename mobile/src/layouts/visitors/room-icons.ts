import type { RoomUse } from "@purser/contract";

import type { IconName } from "../../app/app-icons-pack";

export const roomIcons: Record<RoomUse, IconName> = {
	meeting: "presentation",
	lodging: "bed-king-outline",
};
