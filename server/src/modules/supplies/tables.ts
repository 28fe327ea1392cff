import type { StockMovement, SupplyCategory, SupplyIcon } from "@purser/contract";
import type { Generated, GeneratedAlways } from "kysely";

import type { Instant } from "../../platform";

declare module "../../platform/database" {
	interface Tables {
		supplyItems: {
			id: Generated<string>;
			code: string;
			name: string;
			category: SupplyCategory;
			unit: string;
			icon: Generated<SupplyIcon>;
			/** Written by `moveStock` alone, as is `awaitingPickup`. */
			stock: GeneratedAlways<number>;
			awaitingPickup: GeneratedAlways<number>;
			archived: Generated<boolean>;
			search: GeneratedAlways<string>;
			codeKey: GeneratedAlways<string>;
		};
		supplyRequests: { requestId: string; reason: string };
		supplyLines: {
			requestId: string;
			itemId: string;
			position: number;
			qty: number;
			approvedQty: number | null;
		};
		stockMovements: {
			id: GeneratedAlways<number>;
			itemId: string;
			kind: StockMovement["kind"];
			delta: number;
			pickupDelta: number;
			stockAfter: number;
			requestId: string | null;
			actorId: string | null;
			at: Instant;
		};
	}
}
