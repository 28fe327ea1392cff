import type { BodyOf, Routes } from "@purser/contract";
import { addHours } from "date-fns";

import { invalid, type MemberContext } from "../../platform";
import { submitRequest } from "../requests";
import { linkRequests } from "./links";
import { tellHost } from "./notices";
import { requireFutureEnd } from "./window";

async function readHost({ db }: MemberContext, id: string) {
	const host = await db
		.selectFrom("members")
		.select(["id", "departmentId"])
		.where((eb) => eb.and({ id, active: true }))
		.executeTakeFirst();
	if (!host) throw invalid({ hostId: "Choose the host from your current colleagues." });
	return host;
}

async function submitVisit(
	context: MemberContext,
	{ from, to, linkedRequestIds, ...details }: BodyOf<Routes["createVisit"]> & { hostId: string },
	departmentId: string | null,
) {
	const title = [details.visitorName, details.visitorCompany].filter(Boolean).join(", ");
	const request = { kind: "visit", title, startsAt: from, departmentId } as const;
	return submitRequest(context, request, async (requestId) => {
		await context.db
			.insertInto("visits")
			.values({ ...details, requestId, startsAt: from, endsAt: to })
			.execute();
		await linkRequests(context, requestId, linkedRequestIds);
	});
}

export async function invite(context: MemberContext, body: BodyOf<Routes["createVisit"]>) {
	const { actor } = context;
	requireFutureEnd(context, body);
	const host = await readHost(context, body.hostId ?? actor.id);
	const visit = await submitVisit(context, { ...body, hostId: host.id }, actor.departmentId);
	await tellHost(context, visit, `${actor.name} has invited ${visit.visitorName} as your guest`);
	return visit;
}

/** The guard asks, and the host's approver decides. */
export async function registerWalkIn(
	context: MemberContext,
	{ hours, ...details }: BodyOf<Routes["registerWalkIn"]>,
) {
	const { now } = context;
	const { departmentId } = await readHost(context, details.hostId);
	const window = { from: now.toISOString(), to: addHours(now, hours).toISOString() };
	const walkIn = { ...details, ...window, linkedRequestIds: [] };
	const visit = await submitVisit(context, walkIn, departmentId);
	await tellHost(context, visit, `${visit.visitorName} is at the gate, waiting for approval`);
	return visit;
}
