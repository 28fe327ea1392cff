import type { FeeBill, FeeKind } from "@purser/contract";
import type { ColumnType, Generated, GeneratedAlways } from "kysely";

import type { Instant } from "../../platform";

declare module "../../platform/database" {
	interface Tables {
		dormRooms: {
			id: Generated<string>;
			buildingId: string;
			number: string;
			beds: number;
			archived: Generated<boolean>;
			search: GeneratedAlways<string>;
			sortKey: GeneratedAlways<string>;
		};
		dormStays: {
			id: Generated<string>;
			roomId: string;
			memberId: string;
			moveIn: string;
			moveOut: string | null;
		};
		feeBills: {
			id: Generated<string>;
			position: GeneratedAlways<number>;
			roomId: string;
			memberId: string;
			kind: FeeKind;
			period: string;
			amount: string;
			share: ColumnType<FeeBill["share"], never, null>;
			state: Generated<"unpaid" | "paid" | "voided">;
			issuedAt: Instant;
			paidRef: string | null;
			paidAt: Instant | null;
		};
	}
}
