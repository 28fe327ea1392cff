import { type Compilable, type CompiledQuery, type RawBuilder, sql } from "kysely";

import type { OrgDb } from "./database";

class Slot {
	constructor(readonly name: PropertyKey) {}
}

export type Slots<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

const slots = new Proxy({}, { get: (_slots, name) => sql.val(new Slot(name)) });

/**
 * A query that is built once, with slots where its values go. On the busiest paths, building a long
 * query anew takes Node more time than running it takes PostgreSQL.
 */
export function statement<Values, Row>(
	build: (db: OrgDb, slots: Slots<Values>) => Compilable<Row> | RawBuilder<Row>,
) {
	let compiled: CompiledQuery<Row> | undefined;
	return async (db: OrgDb, values: Values): Promise<Row[]> => {
		compiled ??= build(db, slots as Slots<Values>).compile(db);
		const parameters = compiled.parameters.map((value) =>
			value instanceof Slot ? values[value.name as keyof Values] : value,
		);
		return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
	};
}
