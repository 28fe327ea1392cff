import type { SupplyUseGrouping } from "@purser/contract";

declare module "../../platform/database" {
	interface Tables {
		supplyUse: {
			scopeId: string;
			groupedBy: SupplyUseGrouping;
			/** Its first day. */
			month: string;
			subjectId: string;
			qty: number;
			cost: string;
			unpricedQty: number;
		};
	}
}
