import { serverForThisFile, staffedOrg } from "@purser/test";
import { sql } from "kysely";
import { expect, test } from "vitest";

import { isolated } from "./isolation";

const server = await serverForThisFile();
const names = async (query) => (await server.sql(query)).map(({ name }) => name).sort();

test("every table but those of sign-in has forced isolation", async () => {
	expect(
		await names(`
			select relname as name from pg_class c
			where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'm') and not (
				relrowsecurity and relforcerowsecurity
				and array(select polname::text from pg_policy where polrelid = c.oid and polpermissive order by 1)
					= '{own_org,owner}')`),
	).toEqual([
		"accounts",
		"budgets",
		"kysely_migration",
		"kysely_migration_lock",
		"refresh_tokens",
		"sessions",
		"sign_in_codes",
	]);
});

test("keys of organisation tables hold org_id, except those that find the organisation", async () => {
	const isolatedTables = `pg_class t join pg_attribute org on attrelid = t.oid and attname = 'org_id' and relrowsecurity`;
	expect(
		await names(`
			select indexrelid::regclass::text as name from ${isolatedTables}
			join pg_index on indrelid = t.oid and indisunique and org.attnum <> all (indkey)
			union select conname from ${isolatedTables}
			join pg_constraint on conrelid = t.oid and contype = 'f' and org.attnum <> all (conkey)`),
	).toEqual(["invites_code_key", "members_auth_subject_fkey", "one_org_per_account"]);
});

test("views run as their caller, and only our roles may call definer functions", async () => {
	expect(
		await names(`
			select relname as name from pg_class
			where relnamespace = 'public'::regnamespace and relkind = 'v'
				and ('security_invoker=true' = any (reloptions)) is not true
			union select proname from pg_proc
			where pronamespace = 'public'::regnamespace and prosecdef
				and (has_function_privilege('public', oid, 'execute') or proconfig is null)`),
	).toEqual([]);
});

test("even a query without a filter stays inside its organisation", async () => {
	const [ours, theirs] = await Promise.all([staffedOrg(server), staffedOrg(server)]);
	await ours.addItem("Our paper", 1);
	await theirs.addItem("Their paper", 1);
	const inOurs = (query) =>
		isolated(
			server.system.runTransaction,
			ours.orgId,
			async (db) => (await query.execute(db)).rows,
		);

	expect(await inOurs(sql`select name from supply_items`)).toEqual([{ name: "Our paper" }]);
	expect((await ours.mei.listSupplyItems({ query: { q: "paper" } })).items).toHaveLength(1);
	await expect(
		inOurs(sql`insert into departments (org_id, name) values (${theirs.orgId}, 'Planted')`),
	).rejects.toThrow(/row-level security/);
	await expect(inOurs(sql`select from accounts`)).rejects.toThrow(/permission denied/);
	await expect(inOurs(sql`truncate supply_lines`)).rejects.toThrow(/permission denied/);
	await expect(inOurs(sql`update stock_movements set delta = 9`)).rejects.toThrow(/append-only/);
});
