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
			photoId: string | null;
			barcode: string | null;
			description: string | null;
			shelf: string | null;
			unitCost: string | null;
			reorderLevel: number | null;
			/** Changed by `moveStock` alone, as is `awaitingPickup`. */
			stock: GeneratedAlways<number>;
			awaitingPickup: GeneratedAlways<number>;
			archived: Generated<boolean>;
			search: GeneratedAlways<string>;
			codeKey: GeneratedAlways<string>;
			shelfKey: GeneratedAlways<string>;
		};
		supplyRequests: { requestId: string; reason: string; pickupCode: string };
		supplyLines: {
			requestId: string;
			itemId: string;
			position: number;
			qty: number;
			approvedQty: number | null;
			handedQty: number | null;
			returnedQty: Generated<number>;
			unitCost: string | null;
		};
		stockMovements: {
			id: GeneratedAlways<number>;
			itemId: string;
			kind: StockMovement["kind"];
			delta: number;
			pickupDelta: number;
			stockAfter: number;
			unitCost: string | null;
			costBefore: string | null;
			requestId: string | null;
			recipientId: string | null;
			departmentId: string | null;
			used: GeneratedAlways<number>;
			note: string | null;
			reversesId: number | null;
			actorId: string | null;
			at: Instant;
		};
	}
}
