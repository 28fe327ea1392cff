import type { ModuleName, Role } from "../core";

export const requestKinds = ["supply", "car", "visit", "room", "repair"] as const;
export type RequestKindName = (typeof requestKinds)[number];

export const requestStatuses = [
	"submitted",
	"approved",
	"dispatched",
	"inProgress",
	"quoted",
	"accepted",
	"paid",
	"done",
	"completed",
	"rejected",
	"cancelled",
] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export const requestActions = [
	"submit",
	"approve",
	"reject",
	"cancel",
	"complete",
	"release",
	"return",
	"assign",
	"call-off",
	"start",
	"revoke",
	"check-in",
	"check-out",
	"quote",
	"accept",
	"decline",
	"pay",
] as const;
export type RequestAction = (typeof requestActions)[number];

/** The requester, whoever may decide the request, anyone with a role, or a kind's own party. */
export type Party = "requester" | "decider" | Role | (string & {});

export interface Step {
	action: RequestAction;
	from: readonly RequestStatus[];
	to: RequestStatus;
	by: readonly Party[];
	/** While this step is open, the request stands in the To do list of those who may take it. */
	todo?: true;
}

export interface Workflow {
	module: ModuleName;
	/** Starts each request's number, as in SUP-0142. */
	prefix: string;
	steps: readonly Step[];
	/** The kind's own words for mail to the requester, as in "SUP-0142 is ready for pickup". */
	news?: Partial<Record<RequestAction, string>>;
	/** Parties who take no step, but find the request under Mine. */
	sharedWith?: readonly Party[];
}

/** Every kind of request starts with these. */
export const decisionSteps: readonly Step[] = [
	{ action: "approve", from: ["submitted"], to: "approved", by: ["decider"], todo: true },
	{ action: "reject", from: ["submitted"], to: "rejected", by: ["decider"] },
	{ action: "cancel", from: ["submitted"], to: "cancelled", by: ["requester"] },
];

export const stepsFor = (workflow: Workflow, parties: readonly Party[]): Step[] =>
	workflow.steps.filter((step) => step.by.some((party) => parties.includes(party)));

export function openActions(
	workflow: Workflow,
	status: RequestStatus,
	parties: readonly Party[],
): RequestAction[] {
	const open = stepsFor(workflow, parties).filter((step) => step.from.includes(status));
	return [...new Set(open.map((step) => step.action))];
}

/** Whether a request in this status stands in anyone's To do list. */
export const isWaiting = (workflow: Workflow, status: RequestStatus): boolean =>
	workflow.steps.some((step) => step.todo && step.from.includes(status));
