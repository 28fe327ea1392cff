import {
	type BodyOf,
	type Named,
	type Routes,
	routes,
	timeZoneNamePattern,
} from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	handle,
	hasChanges,
	invalid,
	matchesSearch,
	type OrgContext,
	type OrgDb,
	paginate,
} from "../../platform";
import { listChange, logChange, valueChange } from "./change-log";
import { lockOrg } from "./lock-org";

/** PostgreSQL's list, since Node's knows cities only by their old names, such as Calcutta. */
const timeZones = sql<{ id: string; utcOffset: string; search: string }>`(
	select name as id, fold(translate(name, '_', ' ')) as search,
		case when utc_offset < '0' then to_char(-utc_offset, '-HH24:MI')
			else to_char(utc_offset, '+HH24:MI') end as utc_offset
	from pg_timezone_names
	where name ~ ${timeZoneNamePattern.source}
)`.as("zone");

const currencyNames = new Intl.DisplayNames("en", { type: "currency" });
const currencyList = JSON.stringify(
	Intl.supportedValuesOf("currency")
		.map((id) => ({ id, name: currencyNames.of(id) ?? id }))
		// Years in a name mark a currency that has been replaced.
		.filter(({ name }) => !/\d{4}/.test(name)),
);
const currencies = sql<Named & { search: string }>`(
	select id, name, fold(name || ' ' || id) as search
	from json_to_recordset(${currencyList}) as listed (id text, name text)
)`.as("currency");

async function currencyIsFixed(context: OrgContext) {
	for (const module of context.modules) if (await module.hasRecordedMoney?.(context)) return true;
	return false;
}

/** Reports group by day in SQL, so the database must know the zone too. */
async function requireTimeZone(db: OrgDb, name: string) {
	const { rows } = await sql`select from pg_timezone_names where name = ${name}`.execute(db);
	if (rows.length === 0) throw invalid({ timeZone: "Choose a time zone from the list." });
}

async function changeSettings(context: OrgContext, changes: BodyOf<Routes["updateOrg"]>) {
	const { db } = context;
	const before = await lockOrg(context);
	if (!hasChanges(changes)) return before;
	const { timeZone = before.timeZone, currency = before.currency } = changes;
	if (timeZone !== before.timeZone) await requireTimeZone(db, timeZone);
	if (currency !== before.currency && (await currencyIsFixed(context))) {
		const message = `Amounts have been recorded in ${before.currency}, so the currency can't change.`;
		throw conflict("currency_fixed", message, { currency: message });
	}

	const after = await db.updateTable("orgs").set(changes).returningAll().executeTakeFirstOrThrow();
	const fields = [
		...(["name", "timeZone", "currency", "ratePerKm"] as const).flatMap((field) =>
			valueChange(field, before[field], after[field]),
		),
		...listChange("enabledModules", before.enabledModules, after.enabledModules),
	];
	await logChange(context, { subject: "org", action: "changed", fields });
	return after;
}

export const settingsHandlers = [
	handle(routes.getOrg, async (call) => ({
		...call.org,
		currencyIsFixed: await currencyIsFixed(call),
	})),
	handle(routes.updateOrg, (call) => changeSettings(call, call.body)),
	handle(routes.listTimeZones, ({ db, query }) =>
		paginate(db.selectFrom(timeZones).selectAll().where(matchesSearch("search", query.q)), query, [
			"search",
			"id",
		]),
	),
	handle(routes.listCurrencies, ({ db, query }) =>
		paginate(db.selectFrom(currencies).selectAll().where(matchesSearch("search", query.q)), query, [
			"search",
			"id",
		]),
	),
];
