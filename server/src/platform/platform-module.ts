import { routes } from "@purser/contract";
import { sql } from "kysely";

import { sweepBudgets } from "./budgets";
import type { ServerModule } from "./context";
import { handle } from "./http/handler";
import { sweepIdempotencyKeys } from "./http/idempotency";
import { relayStagedJobs } from "./job-relay";
import { dropFailedJobs, freeAbandonedJobs } from "./jobs";

export const platformModule: ServerModule = {
	handlers: [
		handle(routes.getHealth, async ({ system }) => {
			await sql`select`.execute(system.ownerDb);
			return { status: "ok" as const };
		}),
	],
	sweeps: [relayStagedJobs, sweepBudgets, sweepIdempotencyKeys, freeAbandonedJobs, dropFailedJobs],
};
