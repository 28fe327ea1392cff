import { returnableQty, type StepBody } from "@purser/contract";
import { sql } from "kysely";

import { invalid, type OrgContext } from "../../platform";
import type { RequestRecord } from "../requests";
import { moveStock } from "./ledger";
import { lockLines, quantitiesWithin, defineLineUpdate } from "./lines";

/** A negative quantity takes a return back. */
export const addToReturned = defineLineUpdate(sql`returned_qty = returned_qty + given.qty`);

export async function takeReturn(
	context: OrgContext,
	request: RequestRecord,
	body: StepBody<"return">,
) {
	const handed = await lockLines(context.db, request.id);
	const returned = quantitiesWithin(handed, body.lines, returnableQty, (limit) =>
		limit > 0 ? `no more than ${limit} can be returned.` : "none is left to return.",
	);
	const lines = handed
		.map((line) => ({ ...line, qty: returned.get(line.itemId) ?? 0 }))
		.filter((line) => line.qty > 0);
	if (lines.length === 0) throw invalid({ lines: "Return at least one item." });

	await addToReturned(context.db, request.id, lines);
	await moveStock(
		context,
		{ kind: "return", request, note: body.reason },
		lines.map((line) => ({ ...line, delta: line.qty })),
	);
	const goods = lines.map(({ qty, name }) => `${qty} × ${name}`);
	return { note: [...goods, body.reason].filter(Boolean).join("\n") };
}
