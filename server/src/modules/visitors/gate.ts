import { actsAs, type ScanInput, type ScanResult, type VisitSummary } from "@purser/contract";

import { conflict, type MemberContext, type OrgContext, tidyCode } from "../../platform";
import { spellMoment } from "../../platform/spell-moment";
import type { RequestRecord } from "../requests";
import { tellOfArrival } from "./notices";
import { closeVisit, updateVisit } from "./pass";
import { readVisit, selectVisits } from "./visits";
import { hasPassed } from "./window";

function whyInvalid(context: OrgContext, visit: VisitSummary) {
	const { org } = context;
	if (visit.status === "cancelled") return { reason: "Pass was revoked" };
	return hasPassed(context, visit)
		? { reason: "Pass has expired", detail: `Ended ${spellMoment(org, visit.to)}` }
		: { reason: "Not valid yet", detail: `Starts ${spellMoment(org, visit.from)}` };
}

/** Only judges the pass. The guard records check-in or check-out with a tap of their own. */
export async function readPass(
	context: MemberContext,
	{ code }: ScanInput,
): Promise<ScanResult | undefined> {
	if (!actsAs(context.actor, "guard")) return undefined;
	const visit = await selectVisits(context)
		.where("v.passCode", "=", tidyCode(code))
		.executeTakeFirst();
	if (!visit) return undefined;

	const { passValid, onSite, visitorCompany, hostName } = visit;
	return {
		kind: "visitor",
		valid: passValid,
		name: visit.visitorName,
		// The pass code is static, so a copy of it is also valid while its holder is on site.
		detail: [onSite && "Already checked in", visitorCompany, `Guest of ${hostName}`]
			.filter(Boolean)
			.join(" · "),
		recordId: passValid || onSite ? visit.id : undefined,
		...(!passValid && whyInvalid(context, visit)),
	};
}

export async function checkIn(context: OrgContext, { id }: RequestRecord) {
	const visit = await readVisit(context, id);
	if (visit.onSite) throw conflict("on_site", `${visit.visitorName} is already checked in.`);
	if (!visit.passValid) throw conflict("pass_invalid", `${whyInvalid(context, visit).reason}.`);
	await updateVisit(context, id).set({ checkInAt: context.now, checkOutAt: null }).execute();
	await tellOfArrival(context, visit);
}

export async function checkOut(context: OrgContext, request: RequestRecord) {
	const visit = await readVisit(context, request.id);
	if (!visit.onSite) throw conflict("not_on_site", `${visit.visitorName} is not checked in.`);
	await updateVisit(context, request.id).set({ checkOutAt: context.now }).execute();
	if (visit.status !== "approved" || !hasPassed(context, visit)) return {};
	await closeVisit(context, request);
	return { status: "completed" as const };
}
