import { TZDate } from "@date-fns/tz";
import {
	type ExpenseType,
	inCurrency,
	monthOf,
	monthsAfter,
	type Routes,
	routes,
	type TripFlag,
} from "@purser/contract";
import { format } from "date-fns";
import { sql } from "kysely";

import {
	type Call,
	handle,
	instantAt,
	type MemberContext,
	paginate,
	getToday,
} from "../../platform";
import { exportSheet } from "../../platform/spreadsheets";
import { selectVouchers, voucherOf } from "./vouchers";

const flagWords: Record<TripFlag, string> = {
	lowSignal: "Low signal",
	gaps: "Gaps",
	autoEnded: "Ended after 12 hours",
	endMissing: "Confirmed without End",
};

function vouchersIn({ db, org }: MemberContext, month: string) {
	const startOf = (someMonth: string) => instantAt(org, `${someMonth}-01`).toISOString();
	return selectVouchers(db)
		.where("v.createdAt", ">=", startOf(month))
		.where("v.createdAt", "<", startOf(monthsAfter(month, 1)));
}

const sumsByType = sql<Partial<Record<ExpenseType, string>> | null>`(
	select json_object_agg(type, amount) from (
		select type, sum(amount)::text as amount from trip_expenses where trip_id = t.id group by type
	) sums)`;

async function exportVouchers(call: Call<Routes["exportVouchers"]>) {
	const { month = monthOf(getToday(call)) } = call.query;
	const found = await vouchersIn(call, month)
		.select(sumsByType.as("sums"))
		.orderBy("v.createdAt")
		.execute();
	const rows = found.map((row) => ({
		...voucherOf(row),
		sumOf: (type: ExpenseType) => inCurrency(row.sums?.[type] ?? 0, row.currency),
	}));
	const local = (moment: string | null) =>
		moment && format(new TZDate(moment, call.org.timeZone), "yyyy-MM-dd HH:mm");

	return exportSheet(call, `vouchers-${month}`, rows, [
		{ header: "Number", value: (row) => row.number },
		{ header: "Issued", value: (row) => local(row.createdAt) },
		{ header: "Name", value: (row) => row.memberName },
		{ header: "Department", value: (row) => row.departmentName },
		{ header: "Purpose", value: ({ trip }) => trip.purpose },
		{ header: "Start", value: ({ trip }) => local(trip.startAt) },
		{ header: "End", value: ({ trip }) => local(trip.endAt) },
		{ header: "From", value: ({ trip }) => trip.startAddress },
		{ header: "To", value: ({ trip }) => trip.endAddress },
		{ header: "Distance (km)", value: ({ trip }) => trip.distanceKm },
		{ header: "Currency", value: (row) => row.currency },
		{ header: "Toll", value: (row) => row.sumOf("toll"), decimal: true },
		{ header: "Fuel", value: (row) => row.sumOf("fuel"), decimal: true },
		{ header: "Parking", value: (row) => row.sumOf("parking"), decimal: true },
		{ header: "Other", value: (row) => row.sumOf("other"), decimal: true },
		{ header: "Total", value: (row) => row.total, decimal: true },
		{ header: "Rate per km", value: (row) => row.ratePerKm && Number(row.ratePerKm) },
		{ header: "Allowance", value: (row) => row.allowance, decimal: true },
		{ header: "Flags", value: ({ trip }) => trip.flags.map((flag) => flagWords[flag]).join("; ") },
	]);
}

export const monthHandlers = [
	handle(routes.listVouchers, async (call) => {
		const { month = monthOf(getToday(call)) } = call.query;
		const page = await paginate(
			vouchersIn(call, month),
			call.query,
			["v.createdAt", "v.id"],
			"desc",
		);
		return { ...page, items: page.items.map(voucherOf) };
	}),
	handle(routes.exportVouchers, exportVouchers),
];
