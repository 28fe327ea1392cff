import {
	openActions,
	type RequestDetail,
	type RequestStatus,
	type Role,
	type TimelineEntry,
	workflows,
} from "@purser/contract";
import { sql } from "kysely";

import {
	defineStatementVariants,
	found,
	type MemberContext,
	notFound,
	requireModule,
	type Slots,
	statement,
} from "../../platform";
import { type DescribedRequest, kindNamed } from "./kind";
import { selectRequests } from "./lists";
import { partiesOf } from "./parties";
import {
	type CallerFacts,
	getCallerFacts,
	createCallerScope,
	isOwnDecision,
	selectAbsentApproverId,
} from "./routing";

const timeline = sql<TimelineEntry[]>`(
	select json_agg(json_build_object(
		'action', e.action, 'status', e.status, 'at', iso(e.at), 'note', e.note,
		'selfDecided', e.self_decided, 'actorId', e.actor_id,
		'actorName', (select name from members where id = e.actor_id),
		'onBehalfOfName', (select name from members where id = e.on_behalf_of_id)
	) order by e.id)
	from request_events e where e.request_id = r.id)`.as("timeline");

const selectRequest = defineStatementVariants(
	({ db }, slots: Slots<CallerFacts & { id: string }>, roles: Role[]) => {
		const caller = createCallerScope(db, roles, slots);
		return selectRequests(db)
			.leftJoin("departments as d", "d.id", "r.departmentId")
			.leftJoin("departmentApprovers as approver", (join) =>
				join
					.onRef("approver.departmentId", "=", "r.departmentId")
					.onRef("approver.id", "!=", "r.requesterId"),
			)
			.select([
				"d.name as departmentName",
				"approver.id as approverId",
				"approver.name as approverName",
			])
			.select([
				timeline,
				isOwnDecision(caller).as("isOwnDecision"),
				selectAbsentApproverId(caller).as("standsInFor"),
			])
			.where("r.id", "=", slots.id);
	},
);

/** A request with the caller's parts in it. It is theirs to see if they have one, or once had. */
export async function readRequest(context: MemberContext, id: string) {
	const [row] = await selectRequest(
		context,
		{ id, ...getCallerFacts(context) },
		context.actor.roles,
	);
	const request = found(row, "request");
	const parties = await partiesOf(context, request);
	const tookPart = request.timeline.some((entry) => entry.actorId === context.actor.id);
	if (parties.length === 0 && !tookPart) throw notFound("request");
	requireModule(context, workflows[request.kind].module);
	return { parties, ...request };
}

type ReadRequest = Awaited<ReturnType<typeof readRequest>>;

const describeRequest = async (context: MemberContext, request: DescribedRequest) =>
	kindNamed(context, request.kind).describe(context, request);

function toDetail(
	context: MemberContext,
	request: ReadRequest,
	own: Awaited<ReturnType<typeof describeRequest>>,
) {
	const kind = kindNamed(context, request.kind);
	return {
		rejectReason: request.timeline.find((entry) => entry.action === "reject")?.note ?? null,
		actions: openActions(workflows[request.kind], request.status, request.parties).filter(
			(action) => kind.offers?.(own as never, action) ?? true,
		),
		...request,
		...own,
	} as RequestDetail;
}

export async function readRequestDetail(
	context: MemberContext,
	id: string,
): Promise<RequestDetail> {
	const request = await readRequest(context, id);
	return toDetail(context, request, await describeRequest(context, request));
}

/** The only columns of `selectRequest` that a step changes. */
const selectStepColumns = statement((db, { id }: Slots<{ id: string }>) =>
	db.selectFrom("requests as r").select(["r.status", timeline]).where("r.id", "=", id),
);

async function rereadRequest(context: MemberContext, before: ReadRequest): Promise<ReadRequest> {
	const [columns] = await selectStepColumns(context.db, before);
	const request = { ...before, ...columns };
	return { ...request, parties: await partiesOf(context, request) };
}

/** Like `readRequestDetail`, in one round trip. `before` was read under the step's lock. */
export async function readDetailAfterStep(
	context: MemberContext,
	before: ReadRequest,
	status: RequestStatus,
): Promise<RequestDetail> {
	const [request, own] = await Promise.all([
		rereadRequest(context, before),
		describeRequest(context, { ...before, status }),
	]);
	return toDetail(context, request, own);
}
