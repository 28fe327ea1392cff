import {
	CamelCasePlugin,
	type ColumnType,
	Kysely,
	type PluginTransformResultArgs,
	PostgresDialect,
	type PostgresPool,
} from "kysely";
import pg from "pg";
import { parse as parseArray } from "postgres-array";

/** Read as ISO 8601 in UTC; written and compared as that or as a Date. */
export type Instant = ColumnType<string, string | Date, string | Date>;

/** Each module adds its own tables from its `tables.ts`. */
export interface Tables {
	budgets: { key: string; used: number; resetsAt: Instant };
	idempotencyKeys: {
		accountId: string;
		path: string;
		key: string;
		inputHash: string;
		answer: ColumnType<unknown, never, string>;
		createdAt: Instant;
	};
}

/** Sees every organisation. Only for sign-in, invite look-up and timed sweeps. */
export type OwnerDb = Kysely<Tables>;

export interface Transaction extends Kysely<Tables> {
	/** Queues the query before it returns, so queries run in the order of these calls. */
	sendQuery: Connection["query"];
}

/** A transaction under the restricted role, inside one organisation. */
export type OrgDb = Transaction & { readonly isolated: true };

const { builtins } = pg.types;
const parseInstant = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseInstant(text).toISOString());
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.INT8, Number);
// pg's own array parser is an older release of this one, which copies one character at a time.
const arrayTypeIds = { text: 1009, uuid: 2951 };
for (const typeId of Object.values(arrayTypeIds)) types.setTypeParser(typeId, parseArray);

/** Limits how long one call can hold a pooled connection, or locks that other calls wait for. */
export const callTimeouts = {
	lock_timeout: 5000,
	statement_timeout: 30_000,
	// Releases the locks of a server that is cut off. An export may write its workbook for 60 s.
	idle_in_transaction_session_timeout: 90_000,
} satisfies pg.PoolConfig;

/**
 * Compiling a plan takes longer than any of our queries does. The default `random_page_cost` models
 * a spinning disk, and makes a list scan all members to find the names on one page.
 */
export const plannerOptions = "-c jit=off -c random_page_cost=1.1";

export function createPool(
	databaseUrl: string,
	onError: (error: Error) => void,
	config: pg.PoolConfig = {},
): pg.Pool {
	const pool = new pg.Pool({
		connectionString: databaseUrl,
		types,
		connectionTimeoutMillis: 10_000,
		options: plannerOptions,
		...config,
	});
	// Without both listeners, a connection that dies takes the process with it.
	pool.on("error", onError);
	pool.on("connect", (client) => client.on("error", onError));
	return pool;
}

const maxPreparedStatements = 1000;
const statementNames = new Map<string, string>();

function getStatementName(text: string): string | undefined {
	if (!statementNames.has(text) && statementNames.size < maxPreparedStatements) {
		statementNames.set(text, `s${statementNames.size}`);
	}
	return statementNames.get(text);
}

/** Converts identifiers in SQL only. `sendQuery` converts column names, once per result. */
class NameCasePlugin extends CamelCasePlugin {
	override transformResult = ({ result }: PluginTransformResultArgs) => Promise.resolve(result);
	toPropertyName = ({ name }: pg.FieldDef) => this.camelCase(name);
}

/** Shared, because it caches each name that it converts. */
const nameCasePlugin = new NameCasePlugin();

function createRow(propertyNames: string[], values: unknown[]) {
	const row: Record<string, unknown> = {};
	propertyNames.forEach((name, index) => (row[name] = values[index]));
	return row;
}

/** Names each statement, so that PostgreSQL parses and plans it once per connection. */
export async function sendQuery(client: pg.PoolClient, text: string, values: unknown[]) {
	const name = getStatementName(text);
	const result = await client.query({ name, text, values, rowMode: "array" });
	const propertyNames = result.fields.map(nameCasePlugin.toPropertyName);
	const rows = result.rows.map((rowValues) => createRow(propertyNames, rowValues));
	return { command: result.command, rowCount: result.rowCount, rows };
}

interface Connection {
	query: (text: string, values: unknown[]) => ReturnType<typeof sendQuery>;
	release: () => void;
}

/** Whoever created the pool behind `connect` also ends it. */
export const createDb = (connect: () => Promise<Connection>): OwnerDb =>
	new Kysely<Tables>({
		dialect: new PostgresDialect({
			// Kysely's type also covers cursors, which this server doesn't use.
			pool: {
				connect: connect as unknown as PostgresPool["connect"],
				end: () => Promise.resolve(),
			},
		}),
		plugins: [nameCasePlugin],
	});

export const createOwnerDb = (pool: pg.Pool): OwnerDb =>
	createDb(async () => {
		const client = await pool.connect();
		return {
			query: (text, values) => sendQuery(client, text, values),
			release: () => client.release(),
		};
	});

/** Whether a PATCH body changes anything; an UPDATE without columns is a syntax error. */
export const hasChanges = (changes: object): boolean =>
	Object.values(changes).some((value) => value !== undefined);
