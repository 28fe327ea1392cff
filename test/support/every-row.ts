/** Every row in the database as JSON text, by table, including the job queue. */
export async function everyRow(server, { except = [] } = {}) {
	const tables = await server.sql(
		`select schemaname, tablename from pg_tables
		where schemaname in ('public', 'graphile_worker') and tablename <> all ($1)`,
		[except],
	);
	const selects = tables.map(
		({ schemaname, tablename }) =>
			`array(select to_jsonb(t)::text from ${schemaname}.${tablename} t order by 1) as ${tablename}`,
	);
	const [rows] = await server.sql(`select ${selects.join()}`);
	return rows;
}
