import {
	actsAs,
	daysAnOrderCovers,
	type Home,
	type LowStockItem,
	monthOf,
	monthsAfter,
	routes,
} from "@purser/contract";
import { sql } from "kysely";

import {
	handle,
	type MemberContext,
	type OrgContext,
	paginate,
	statement,
	getToday,
} from "../../platform";
import { exportSheet } from "../../platform/spreadsheets";

/** So that the first request for a new item doesn't pass for a day's use. */
const fewestDaysMeasured = 14;

/** Recent use is that of this month and the two before, or since the item was first stocked. */
function selectLowStock(context: OrgContext) {
	const { db, org } = context;
	const today = getToday(context);
	const months = [-2, -1, 0].map((offset) => `${monthsAfter(monthOf(today), offset)}-01`);
	const [since] = months;
	const low = sql<LowStockItem & { urgency: string }>`(
		with item as (select * from supply_items where is_low),
		recent as (
			select subject_id as id, sum(qty) as used from supply_use
			where scope_id = ${org.id} and grouped_by = 'item' and month = any (${months})
				and subject_id = any (array(select id from item))
			group by subject_id having sum(qty) > 0)
		select item.*, days_of_cover, suggested_qty, suggested_qty * unit_cost as suggested_cost,
			coalesce(lpad(days_of_cover::text, 12, '0'), 'unused') || search as urgency
		from item left join recent using (id)
		left join lateral (
			select (at at time zone ${org.timeZone})::date from stock_movements
			where item_id = item.id order by id limit 1
		) first_stocked (day) on true,
		lateral (select greatest(${today}::date - greatest(day, ${since}::date) + 1, ${fewestDaysMeasured})) measured (days),
		lateral (select
			(case when stock = 0 then 0 else div(stock::numeric * days, used) end)::bigint,
			-- Without recent use, order up to twice the reorder level.
			(reorder_level - stock + coalesce(ceil(used * ${daysAnOrderCovers} / days), greatest(reorder_level, 1)))::bigint
		) outlook (days_of_cover, suggested_qty)
	)`;
	return db.selectFrom(low.as("low")).selectAll();
}

const selectLowStockCount = statement(
	() => sql<Home>`select count(*) as low_stock_count from supply_items where is_low`,
);

export async function getInventoryHome({ db, actor }: MemberContext): Promise<Home> {
	if (!actsAs(actor, "storekeeper")) return {};
	const [home = {}] = await selectLowStockCount(db, {});
	return home;
}

export const lowStockHandlers = [
	handle(routes.listLowStock, (call) =>
		paginate(selectLowStock(call), call.query, ["urgency", "id"]),
	),

	handle(routes.exportLowStock, async (call) => {
		const { currency } = call.org;
		const items = await selectLowStock(call).orderBy("urgency").execute();
		return exportSheet(call, "low-stock", items, [
			{ header: "Code", value: (item) => item.code },
			{ header: "Name", value: (item) => item.name },
			{ header: "Unit", value: (item) => item.unit },
			// Not “In stock”, which an import would take for the units on the shelf.
			{ header: "Left to request", value: (item) => item.stock },
			{ header: "Reorder level", value: (item) => item.reorderLevel },
			{ header: "Days of cover", value: (item) => item.daysOfCover },
			{ header: "Suggested order", value: (item) => item.suggestedQty },
			{ header: `Unit cost (${currency})`, value: (item) => item.unitCost, decimal: true },
			{ header: `Order cost (${currency})`, value: (item) => item.suggestedCost, decimal: true },
		]);
	}),
];
