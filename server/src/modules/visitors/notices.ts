import type { OrgContext } from "../../platform";
import { notify, queueMail } from "../notifications";
import type { VisitRecord } from "./visits";
import { spellWindow } from "./window";

function notifyHost(context: OrgContext, visit: VisitRecord, subject: string) {
	const text = `${subject}.\n\n${visit.number}, ${spellWindow(context, visit)}.`;
	return notify(context, { topic: "visitors", to: [visit.hostId], subject, text });
}

/** For a host whose visit someone else asked for. A requester hears of each step anyway. */
export async function tellHost(context: OrgContext, visit: VisitRecord, subject: string) {
	if (visit.hostId !== visit.requesterId) await notifyHost(context, visit, subject);
}

export const tellOfArrival = (context: OrgContext, visit: VisitRecord) =>
	notifyHost(context, visit, `${visit.visitorName} has arrived`);

async function mailVisitor(context: OrgContext, visit: VisitRecord, subject: string, text: string) {
	if (!visit.visitorEmail) return;
	const greeted = `Hello ${visit.visitorName},\n\n${text}`;
	await queueMail(context, { to: visit.visitorEmail, subject, text: greeted });
}

export function mailPass(context: OrgContext, visit: VisitRecord, passCode: string) {
	const { name, timeZone } = context.org;
	const paragraphs = [
		`${visit.hostName} has invited you to ${name}. Show this pass code at the gate:`,
		passCode,
		`It is valid ${spellWindow(context, visit)} (${timeZone} time).`,
	];
	return mailVisitor(context, visit, `Your visitor pass for ${name}`, paragraphs.join("\n\n"));
}

/** The approver's reason is for colleagues, so the visitor doesn't get it. */
export const mailRevocation = (context: OrgContext, visit: VisitRecord) =>
	mailVisitor(
		context,
		visit,
		`Your visitor pass for ${context.org.name} was withdrawn`,
		`Your pass for the visit ${spellWindow(context, visit)} is no longer valid.`,
	);
