import {
	isWaiting,
	type RequestAction,
	type RequestDetail,
	type RequestKindName,
	type RequestOf,
	type RequestStatus,
	type Step,
	stepsFor,
	workflows,
} from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	forbidden,
	found,
	type MemberContext,
	type OrgContext,
	skipResult,
	type Slots,
	statement,
} from "../../platform";
import { readDetailAfterStep, readRequest, readRequestDetail } from "./detail";
import { kindNamed, listRegisteredKinds, type RequestRecord } from "./kind";
import { selectRequests } from "./lists";
import { notifyOfStep } from "./step-mail";

interface NewRequest<Kind> {
	kind: Kind;
	title: string;
	partCount?: number;
	startsAt?: string;
	/** The department whose approver decides, if not the requester's. */
	departmentId?: string | null;
}

interface NewRequestValues {
	kind: RequestKindName;
	numberPrefix: string;
	title: string;
	partCount: number;
	startsAt: string | null;
	departmentId: string | null;
	requesterId: string;
	now: Date;
}

const insertRequest = statement(
	(_db, values: Slots<NewRequestValues>) => sql<{ id: string; number: string }>`
		with inserted as (
			insert into requests (
				kind, number, status, waiting, title, part_count, starts_at, department_id, requester_id, created_at)
			values (${values.kind}, next_number(${values.numberPrefix}), 'submitted', true, ${values.title},
				${values.partCount}, ${values.startsAt}, ${values.departmentId}, ${values.requesterId}, ${values.now})
			returning id, number, status, requester_id, created_at),
		first_event as (
			insert into request_events (request_id, action, status, actor_id, at)
			select id, 'submit', status, requester_id, created_at from inserted)
		select id, number from inserted`,
);

/** Opens a request. `saveOwnFields` stores what is particular to its kind. */
export async function submitRequest<Kind extends RequestKindName>(
	context: MemberContext,
	request: NewRequest<Kind>,
	saveOwnFields: (requestId: string) => Promise<unknown>,
): Promise<RequestOf<Kind>> {
	const { db, actor, now } = context;
	const {
		kind,
		title,
		partCount = 1,
		startsAt = null,
		departmentId = actor.departmentId,
	} = request;
	const [inserted] = await insertRequest(db, {
		kind,
		numberPrefix: workflows[kind].prefix,
		title,
		partCount,
		startsAt,
		departmentId,
		requesterId: actor.id,
		now,
	});
	const { id, number } = found(inserted, "request");
	await saveOwnFields(id);
	const [detail] = await Promise.all([
		readRequestDetail(context, id),
		notifyOfStep(
			context,
			{ ...request, id, number, requesterId: actor.id, requesterName: actor.name },
			{ action: "submit", from: null, to: "submitted", note: null },
		),
	]);
	return detail as RequestOf<Kind>;
}

const selectLocked = statement((db, { id }: Slots<{ id: string }>) =>
	selectRequests(db).where("r.id", "=", id).forNoKeyUpdate("r"),
);

export async function lockRequest({ db }: OrgContext, id: string): Promise<RequestRecord> {
	const [request] = await selectLocked(db, { id });
	return found(request, "request");
}

const lockRequestRow = statement(
	(_db, { id }: Slots<{ id: string }>) =>
		sql`select from requests where id = ${id} for no key update`,
);

async function lockWhatComesFirst(
	context: OrgContext,
	id: string,
	action: RequestAction,
	body: object,
) {
	for (const kind of listRegisteredKinds(context))
		await kind.lockFirst?.[action]?.(context, id, body as never);
}

interface StepValues {
	requestId: string;
	action: RequestAction;
	status: RequestStatus;
	waiting: boolean;
	actorId: string | null;
	onBehalfOfId: string | null;
	note: string | null;
	selfDecided: boolean;
	now: Date;
}

const recordStep = statement(
	(_db, step: Slots<StepValues>) => sql`
		with updated as (
			update requests set status = ${step.status}, waiting = ${step.waiting} where id = ${step.requestId})
		insert into request_events (request_id, action, status, actor_id, on_behalf_of_id, note, self_decided, at)
		values (${step.requestId}, ${step.action}, ${step.status}, ${step.actorId}, ${step.onBehalfOfId},
			${step.note}, ${step.selfDecided}, ${step.now})`,
);

/**
 * Runs a step's effect, and returns the new status with the function that saves the step. That is
 * the one place where a request's status changes and its timeline grows.
 */
async function prepareStep(
	context: OrgContext,
	request: RequestRecord,
	step: Step,
	body: { reason?: string | null },
	onBehalfOfId: string | null = null,
) {
	const { db, actor, now } = context;
	const effect = kindNamed(context, request.kind).effects[step.action];
	const {
		status = step.to,
		note = body.reason ?? null,
		save: saveEffect,
	} = (await effect?.(context, request, body as never)) ?? {};
	const isDecision = step.action === "approve" || step.action === "reject";
	const selfDecided = isDecision && actor?.id === request.requesterId;
	const stepValues = {
		requestId: request.id,
		action: step.action,
		status,
		waiting: isWaiting(workflows[request.kind], status),
		actorId: actor?.id ?? null,
		onBehalfOfId,
		note,
		selfDecided,
		now,
	};
	const event = { action: step.action, from: request.status, to: status, note };
	const saveStep = () =>
		Promise.all([
			saveEffect?.(),
			recordStep(db, stepValues),
			notifyOfStep(context, request, event),
		]);
	return { status, saveStep };
}

/** Takes a step for the caller, if it is theirs to take and the request's status allows it. */
export async function takeStep(
	context: MemberContext,
	id: string,
	action: RequestAction,
	body: object,
): Promise<RequestDetail> {
	await lockWhatComesFirst(context, id, action, body);
	// Locked first and read after, so that what is read includes the step that was waited for.
	skipResult(lockRequestRow(context.db, { id }));
	const request = await readRequest(context, id);
	const ownSteps = stepsFor(workflows[request.kind], request.parties).filter(
		(step) => step.action === action,
	);
	if (ownSteps.length === 0) throw forbidden(`That step on ${request.number} isn't yours to take.`);

	const step = ownSteps.find(({ from }) => from.includes(request.status));
	if (!step) {
		const status = request.status.replace(/[A-Z]/g, " $&").toLowerCase();
		throw conflict("wrong_status", `That can't be done now: ${request.number} is ${status}.`);
	}
	const asStandIn = step.by.includes("decider") && !request.isOwnDecision;
	const onBehalfOfId = asStandIn ? request.standsInFor : null;
	const { status, saveStep } = await prepareStep(context, request, step, body, onBehalfOfId);
	const [, detail] = await Promise.all([saveStep(), readDetailAfterStep(context, request, status)]);
	return detail;
}

/**
 * Takes a step that follows from something else, such as a deadline or another request's step, so
 * nobody's permission is asked. Resolves to false if the request's status doesn't allow it.
 */
export async function followWithStep(
	context: OrgContext,
	id: string,
	action: RequestAction,
	body: object = {},
): Promise<boolean> {
	await lockWhatComesFirst(context, id, action, body);
	const request = await lockRequest(context, id);
	const step = workflows[request.kind].steps.find(
		(each) => each.action === action && each.from.includes(request.status),
	);
	if (!step) return false;
	const { saveStep } = await prepareStep(context, request, step, body);
	await saveStep();
	return true;
}
