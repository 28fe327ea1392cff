import { sql } from "kysely";

import type { OrgContext } from "../../platform";
import { notify } from "../notifications";
import { selectCurrentDeciders, type RequestRecord } from "../requests";
import { techniciansOf } from "./parties";
import { readRepair } from "./records";

export async function tellTechnicians(
	context: OrgContext,
	request: Pick<RequestRecord, "id" | "number" | "title">,
	news: string,
	reason?: string | null,
): Promise<void> {
	const { buildingName, areaName, point } = await readRepair(context.db, request.id);
	const job = `${buildingName}, ${areaName}, ${point}: ${request.title}`;
	await notify(context, {
		topic: "needsYou",
		to: techniciansOf(context.db, request.id),
		subject: `${request.number} ${news}`,
		text: reason ? `${job}\n\n${reason}` : job,
	});
}

export const askApproversToAccept = (context: OrgContext, request: RequestRecord, total: string) =>
	notify(context, {
		topic: "needsYou",
		to: sql`(select approved_by from repairs where request_id = ${request.id}
			union ${selectCurrentDeciders(context, request)})`,
		subject: `${request.number} has a quote for you to accept`,
		text: `${request.title}\n\nThe organisation would pay ${total}.`,
	});
