import {
	inCurrency,
	monthOf,
	routes,
	sumMoney,
	type SupplyReport,
	type SupplyUse,
	type SupplyUseGrouping,
	type SupplyUseRow,
} from "@purser/contract";
import { sql } from "kysely";

import { handle, type OrgContext, paginate } from "../../platform";
import { type ReportScope, scopeOf } from "./report-scope";

interface Sums {
	qty: number;
	cost: string;
	unpricedQty: number;
}

const sums = [
	sql<number>`sum(qty)::bigint`.as("qty"),
	sql<string>`sum(cost)`.as("cost"),
	sql<number>`sum(unpriced_qty)::bigint`.as("unpricedQty"),
] as const;

function figuresOf({ qty, cost, unpricedQty }: Sums, currency: string): SupplyUse {
	const nonePriced = unpricedQty !== 0 && unpricedQty === qty && Number(cost) === 0;
	return { qty, unpricedQty, cost: nonePriced ? null : inCurrency(cost, currency) };
}

export async function reportByMonth(
	{ org: { currency } }: OrgContext,
	{ use, ...scope }: ReportScope,
): Promise<SupplyReport> {
	const rows = await use
		.where("groupedBy", "=", "department")
		.select(["month", ...sums])
		.groupBy("month")
		.execute();
	const sumOf = (parts: Sums[]) =>
		figuresOf(
			{
				qty: parts.reduce((sum, part) => sum + part.qty, 0),
				unpricedQty: parts.reduce((sum, part) => sum + part.unpricedQty, 0),
				cost: sumMoney(
					parts.map((part) => part.cost),
					currency,
				),
			},
			currency,
		);
	const months = scope.months.map((month) => ({
		month,
		...sumOf(rows.filter((row) => monthOf(row.month) === month)),
	}));
	return { ...scope, months, total: sumOf(rows) };
}

/** Leaves out those who gave back all that they had. `rank` orders by cost, then by quantity. */
export const selectUseBy = ({ db }: OrgContext, { use }: ReportScope, by: SupplyUseGrouping) =>
	db
		.selectFrom(
			use
				.where("groupedBy", "=", by)
				.select(["subjectId as id", ...sums, sql`array[sum(cost), sum(qty)]`.as("rank")])
				.groupBy("subjectId")
				.having(sql<boolean>`(sum(qty), sum(cost), sum(unpriced_qty)) <> (0, 0, 0)`)
				.as("used"),
		)
		.select(["id", "qty", "cost", "unpricedQty"]);

/** The ids of `selectUseBy` in the same order, without the cost of exact sums for every subject. */
const selectRanking = ({ db }: OrgContext, { use }: ReportScope, by: SupplyUseGrouping) =>
	db
		.selectFrom(
			use
				.where("groupedBy", "=", by)
				.select(["subjectId as id", sql`array[sum(cost_key), sum(qty::float8)]`.as("rank")])
				.groupBy("subjectId")
				.having(
					sql<boolean>`(sum(qty::float8), sum(cost_key), sum(unpriced_qty::float8)) <> (0, 0, 0)`,
				)
				.as("ranked"),
		)
		.select("id");

const subjects = {
	department: sql`select id, name from departments`,
	person: sql`select id, name from members`,
	item: sql`select id, name, code, unit from supply_items`,
};

export async function withNames(
	{ db, org }: OrgContext,
	by: SupplyUseGrouping,
	used: (Sums & { id: string })[],
): Promise<SupplyUseRow[]> {
	const { rows } = await sql<Omit<SupplyUseRow, keyof Sums>>`
		${subjects[by]} where id = any (${used.map(({ id }) => id)})
	`.execute(db);
	const byId = new Map(rows.map((subject) => [subject.id, subject]));
	return used.map((row) => ({
		...(byId.get(row.id) ?? { id: row.id, name: null }),
		...figuresOf(row, org.currency),
	}));
}

export const reportHandlers = [
	handle(routes.getSupplyReport, async (call) => reportByMonth(call, await scopeOf(call))),

	handle(routes.listSupplyUse, async (call) => {
		const { by } = call.query;
		const scope = await scopeOf(call);
		const page = await paginate(selectRanking(call, scope, by), call.query, ["rank", "id"], "desc");
		const pageIds = page.items.map(({ id }) => id);
		const pageScope = {
			...scope,
			use: scope.use.where(sql<boolean>`subject_id = any (${pageIds})`),
		};
		const rows = await selectUseBy(call, pageScope, by)
			.orderBy("rank", "desc")
			.orderBy("id", "desc")
			.execute();
		return { ...page, items: await withNames(call, by, rows) };
	}),
];
