import { type OrgContext, randomCode } from "../../platform";
import type { RequestRecord } from "../requests";
import { cancelLinked } from "./links";
import { mailPass, mailRevocation, tellHost } from "./notices";
import { readVisit } from "./visits";
import { refuseLateApproval } from "./window";

const passLength = 8;

export const updateVisit = ({ db }: OrgContext, id: string) =>
	db.updateTable("visits").where("requestId", "=", id);

export async function issuePass(context: OrgContext, { id }: RequestRecord) {
	const visit = await readVisit(context, id);
	refuseLateApproval(context, visit);
	const passCode = randomCode(passLength);
	await updateVisit(context, id).set({ passCode }).execute();
	await mailPass(context, visit, passCode);
	await tellHost(context, visit, `The visit of ${visit.visitorName} was approved`);
}

export async function closeVisit(context: OrgContext, { id }: RequestRecord) {
	await updateVisit(context, id).set({ open: false }).execute();
}

/** What follows when a visit is rejected or cancelled, or its pass is revoked. */
export async function dropVisit(context: OrgContext, request: RequestRecord) {
	const visit = await readVisit(context, request.id);
	await closeVisit(context, request);
	await cancelLinked(context, request);
	if (visit.passCode) await mailRevocation(context, visit);
	await tellHost(context, visit, `The visit of ${visit.visitorName} is not going ahead`);
}
