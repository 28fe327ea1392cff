import {
	type Party,
	type RequestAction,
	type RequestStatus,
	type Role,
	workflows,
} from "@purser/contract";
import { sql } from "kysely";

import { defineStatementVariants, type OrgContext, type Slots, getToday } from "../../platform";
import { buildNotifyQuery, getSender, type Sender } from "../notifications";
import { holdersOf } from "../people";
import type { RequestRecord } from "./kind";
import { isRole } from "./parties";
import { selectDeciders } from "./routing";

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

interface StepMailValues extends Sender {
	id: string;
	requesterId: string;
	today: string;
	todoSubject: string;
	todoText: string;
	newsSubject: string;
	newsText: string;
}

type NotifiedParty = "decider" | Exclude<Role, "employee">;

const isNotifiedParty = (party: Party): party is NotifiedParty =>
	party === "decider" || (isRole(party) && party !== "employee");

const enqueueStepMail = defineStatementVariants(
	(
		{ db },
		slots: Slots<StepMailValues>,
		variant: { nextParties: NotifiedParty[]; hasNews: boolean },
	) => {
		const toNextParties = variant.nextParties.map((party) => ({
			topic: "needsYou" as const,
			recipientIds: sql`array${party === "decider" ? selectDeciders(db, slots, slots.today) : holdersOf(db, party)}`,
			subject: slots.todoSubject,
			text: slots.todoText,
		}));
		const toRequester = {
			topic: "yourRequests" as const,
			recipientIds: sql`array[${slots.requesterId}::uuid]`,
			subject: slots.newsSubject,
			text: slots.newsText,
		};
		return buildNotifyQuery(
			slots,
			variant.hasNews ? [...toNextParties, toRequester] : toNextParties,
		);
	},
);

/** Tells the requester what happened, and those whose turn it now is that it is. */
export async function notifyOfStep(
	context: OrgContext,
	request: Request,
	event: Event,
): Promise<void> {
	const { id, number, title, requesterId, requesterName } = request;
	const workflow = workflows[request.kind];
	const nextParties = workflow.steps
		.filter((step) => step.todo && event.to !== event.from && step.from.includes(event.to))
		.flatMap((step) => step.by)
		.filter(isNotifiedParty);
	const outcome = workflow.news?.[event.action] ?? news[event.action];
	if (nextParties.length === 0 && !outcome) return;

	const values = {
		id,
		requesterId,
		today: getToday(context),
		todoSubject: `${number} needs you`,
		todoText: `${requesterName}: ${title}\n\nIt is under Requests, in your To do list.`,
		newsSubject: `${number} ${outcome}`,
		newsText: [`${number} (${title}) ${outcome}.`, event.note].filter(Boolean).join("\n\n"),
		...getSender(context),
	};
	await enqueueStepMail(context, values, { nextParties, hasNews: Boolean(outcome) });
}
