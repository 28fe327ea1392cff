import { sql } from "kysely";

import { isolated, type System } from "../../platform";

/** Moves recent use into the monthly totals. Reports give the same figures before and after. */
export async function sweepSupplyUse({ ownerDb }: System): Promise<void> {
	const due = await ownerDb.selectFrom("untotalledSupplyUse").select("orgId").distinct().execute();
	for (const { orgId } of due) {
		await isolated(ownerDb, orgId, (db) =>
			sql`
				with taken as (delete from untotalled_supply_use noted returning noted)
				insert into supply_use_totals as total
					(scope_id, grouped_by, month, subject_id, qty, cost, unpriced_qty)
				select scope_id, grouped_by, month, subject_id, sum(qty), sum(cost), sum(unpriced_qty)
				from taken, shares_of(noted)
				group by 1, 2, 3, 4 order by 1, 2, 3, 4
				on conflict (org_id, scope_id, grouped_by, month, subject_id) do update set
					qty = total.qty + excluded.qty,
					cost = total.cost + excluded.cost,
					unpriced_qty = total.unpriced_qty + excluded.unpriced_qty
			`.execute(db),
		);
	}
}
