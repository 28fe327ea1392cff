import { type Party, type RequestAction, type RequestStatus, workflows } from "@purser/contract";

import type { OrgContext } from "../../platform";
import { type Notification, notify } from "../notifications";
import { holdersOf } from "../people";
import type { RequestRecord } from "./kind";
import { isRole } from "./parties";
import { decidersOf } from "./routing";

type Request = Pick<
	RequestRecord,
	"id" | "kind" | "number" | "title" | "requesterId" | "requesterName"
>;

interface Event {
	action: RequestAction;
	from: RequestStatus | null;
	to: RequestStatus;
	note: string | null;
}

/** The steps that a requester hears of. The others happen in front of them, or are their kind's to tell. */
const news: Partial<Record<RequestAction, string>> = {
	approve: "was approved",
	reject: "was rejected",
	cancel: "was cancelled",
	release: "was not collected, and went back into stock",
	assign: "has a car",
	"call-off": "was called off",
	revoke: "had its pass revoked",
	quote: "has a quote",
};

function whoIs(context: OrgContext, request: Request, party: Party) {
	if (party === "decider") return [decidersOf(context, request)];
	return isRole(party) && party !== "employee" ? [holdersOf(context.db, party)] : [];
}

/** Tells the requester what happened, and those whose turn it now is that it is. */
export function mailAbout(context: OrgContext, request: Request, event: Event): Promise<void> {
	const { number, title, requesterId, requesterName } = request;
	const workflow = workflows[request.kind];
	const notifications: Notification[] = workflow.steps
		.filter((step) => step.todo && event.to !== event.from && step.from.includes(event.to))
		.flatMap((step) => step.by)
		.flatMap((party): Notification["to"][] => whoIs(context, request, party))
		.map((to) => ({
			topic: "needsYou",
			to,
			subject: `${number} needs you`,
			text: `${requesterName}: ${title}\n\nIt is under Requests, in your To do list.`,
		}));

	const happened = workflow.news?.[event.action] ?? news[event.action];
	if (happened) {
		const text = [`${number} (${title}) ${happened}.`, event.note].filter(Boolean).join("\n\n");
		notifications.push({
			topic: "yourRequests",
			to: [requesterId],
			subject: `${number} ${happened}`,
			text,
		});
	}
	return notify(context, ...notifications);
}
