import type { Home } from "@purser/contract";
import { sql } from "kysely";

import { hideFromPlanner, type MemberContext, type Slots, statement } from "../../platform";
import { getLatestOverduePeriod } from "./fee-queries";
import { runsDormitory } from "./room-queries";

/** The tile's badge shows "99+" from this count on, so counting stops here. */
const maxOverdueFeeCount = 100;

interface FeeCountValues {
	memberId: string;
	latestOverduePeriod: string;
	isStaff: boolean;
}

const selectFeeCounts = statement(
	(_db, { memberId, latestOverduePeriod, isStaff }: Slots<FeeCountValues>) =>
		sql<{ count: number; overdueCount: number; overdueFeeCount: number | null }>`
			select
				count(*) as count,
				count(*) filter (where period <= ${latestOverduePeriod}) as overdue_count,
				case when ${hideFromPlanner(isStaff, "boolean")} then (
					select count(*) from (
						select from fee_bills where state = 'unpaid' and period <= ${latestOverduePeriod}
						order by period limit ${sql.lit(maxOverdueFeeCount)}) overdue
				) end as overdue_fee_count
			from fee_bills where member_id = ${memberId} and state = 'unpaid'`,
);

export async function readDormitoryHome(context: MemberContext): Promise<Home> {
	const [counts] = await selectFeeCounts(context.db, {
		memberId: context.actor.id,
		latestOverduePeriod: getLatestOverduePeriod(context),
		isStaff: runsDormitory(context),
	});
	return { ownFees: counts, overdueFeeCount: counts?.overdueFeeCount ?? undefined };
}
