const isId = (value) => /^[0-9a-f-]{36}$/.test(value);

/**
 * Every row of an organisation by table, and as `samples` one id for each table and kind of record,
 * of a row that names this member where there is one.
 */
export async function rowsOfOrg(server, orgId, memberId) {
	const orgTables = await server.sql(`
		select attrelid::regclass::text as name from pg_attribute join pg_class on oid = attrelid
		where attname = 'org_id' and relkind = 'r' order by 1`);
	const selects = orgTables.map(
		({ name }) =>
			`(select json_agg(t order by t::text) from ${name} t where org_id = $1) as ${name}`,
	);
	const [tables] = await server.sql(`select ${selects.join()}`, [orgId]);

	const namesMember = ({ id: _, ...columns }) => Number(Object.values(columns).includes(memberId));
	const samples = new Map(
		Object.entries(tables).flatMap(([table, rows]) =>
			(rows ?? [])
				.filter(({ id }) => isId(id) && id !== memberId)
				.toSorted((one, other) => namesMember(one) - namesMember(other))
				.map(({ id, kind }) => [`${table} ${kind}`, id]),
		),
	);
	return { tables, samples };
}
