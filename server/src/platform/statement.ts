import { type Compilable, type CompiledQuery, type RawBuilder, sql } from "kysely";

import type { OrgContext } from "./context";
import type { OrgDb } from "./database";

class Slot {
	constructor(readonly name: PropertyKey) {}
}

export type Slots<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

/** For query fragments that serve both a `statement` and a query built per call. */
export type ValueOrSlot<Value> = Value | RawBuilder<Value>;

type Query<Row> = Compilable<Row> | RawBuilder<Row>;

const slots = new Proxy({}, { get: (_slots, name) => sql.val(new Slot(name)) });

/**
 * A query that is built once, with slots where its values go. On the busiest paths, building a long
 * query anew takes Node more time than running it takes PostgreSQL. Statements run in the order in
 * which they are called, awaited or not.
 */
export function statement<Values, Row>(build: (db: OrgDb, slots: Slots<Values>) => Query<Row>) {
	let compiled: CompiledQuery<Row> | undefined;
	return async (db: OrgDb, values: Values): Promise<Row[]> => {
		compiled ??= build(db, slots as Slots<Values>).compile(db);
		const parameters = compiled.parameters.map((value) =>
			value instanceof Slot ? values[value.name as keyof Values] : value,
		);
		return (await db.sendQuery(compiled.sql, parameters)).rows as Row[];
	};
}

/**
 * Hides a value from PostgreSQL's planner, which replans a statement on every call if it expects
 * the actual values, such as a short array or a narrow range, to give a cheaper plan.
 */
export const hideFromPlanner = (value: unknown, type: string) =>
	sql`(select ${value}::${sql.raw(type)})::${sql.raw(type)}`;

const maxCachedVariants = 500;

/** Holds nothing of the caller, so that a cached statement cannot capture one caller's values. */
export type BuildContext = Pick<OrgContext, "db" | "modules">;

/** A `statement` whose SQL text depends on `variant`. It is built once per distinct JSON value. */
export function defineStatementVariants<Variant, Values, Row>(
	build: (context: BuildContext, slots: Slots<Values>, variant: Variant) => Query<Row>,
) {
	const statementsByVariant = new Map<string, ReturnType<typeof statement<Values, Row>>>();
	return ({ db, modules }: BuildContext, values: Values, variant: Variant): Promise<Row[]> => {
		const variantKey = JSON.stringify(variant);
		let execute = statementsByVariant.get(variantKey);
		if (!execute) {
			if (statementsByVariant.size === maxCachedVariants) statementsByVariant.clear();
			execute = statement<Values, Row>((db, slots) => build({ db, modules }, slots, variant));
			statementsByVariant.set(variantKey, execute);
		}
		return execute(db, values);
	};
}
