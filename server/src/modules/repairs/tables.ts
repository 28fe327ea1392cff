import type { QuoteLine, RepairPayer } from "@purser/contract";
import type { ColumnType, GeneratedAlways } from "kysely";

import type { Instant } from "../../platform";

export interface RepairsTable {
	requestId: string;
	areaId: string;
	point: string;
	description: string;
	photoIds: string[];
	payer: RepairPayer | null;
	approvedBy: string | null;
	quote: ColumnType<QuoteLine[], never, string>;
	quoteTotal: string | null;
	paidRef: string | null;
	doneAt: Instant | null;
	search: GeneratedAlways<string>;
}

declare module "../../platform/database" {
	interface Tables {
		repairs: RepairsTable;
	}
}
