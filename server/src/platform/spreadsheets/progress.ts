import { routes } from "@purser/contract";
import { sql } from "kysely";

import type { MemberContext } from "../context";
import { handle } from "../http/handler";

// An import's rows can't be seen before it commits, but the name of its connection can, from any
// copy of the server, and that name goes back by itself however the transaction ends.
const prefixFor = ({ actor }: MemberContext) => `import ${actor.id} `;

export async function reportProgress(context: MemberContext, fraction: number): Promise<void> {
	const name = `${prefixFor(context)}${Math.round(fraction * 100)}`;
	await sql`select set_config('application_name', ${name}, true)`.execute(context.db);
}

export const importProgressHandler = handle(routes.getImportProgress, async (call) => {
	const { rows } = await sql<{ percent: number }>`
		select split_part(application_name, ' ', 3)::int as percent from pg_stat_activity
		where starts_with(application_name, ${prefixFor(call)})
	`.execute(call.db);
	return rows[0] ?? { percent: null };
});
