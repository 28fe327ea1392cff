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
 * query anew takes Node more time than running it takes PostgreSQL.
 */
export function statement<Values, Row>(build: (db: OrgDb, slots: Slots<Values>) => Query<Row>) {
	let compiled: CompiledQuery<Row> | undefined;
	return async (db: OrgDb, values: Values): Promise<Row[]> => {
		compiled ??= build(db, slots as Slots<Values>).compile(db);
		const parameters = compiled.parameters.map((value) =>
			value instanceof Slot ? values[value.name as keyof Values] : value,
		);
		return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
	};
}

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
