import { z } from "zod";

import {
	supplyApproval,
	supplyHandover,
	supplyRequest,
	supplyWorkflow,
} from "../supplies/supply-request";
import { carRequest, carWorkflow } from "../cars/car-request";
import { visitRequest, visitWorkflow } from "../visitors/visit-request";
import { roomRequest, roomWorkflow } from "../visitors/room-request";
import { repairApproval, repairRequest, repairWorkflow } from "../repairs/repair-request";
import type { RequestKindName, Workflow } from "./workflow";

export const workflows: Record<RequestKindName, Workflow> = {
	supply: supplyWorkflow,
	car: carWorkflow,
	visit: visitWorkflow,
	room: roomWorkflow,
	repair: repairWorkflow,
};

export const requestDetail = z.discriminatedUnion("kind", [
	supplyRequest,
	carRequest,
	visitRequest,
	roomRequest,
	repairRequest,
]);
export type RequestDetail = z.infer<typeof requestDetail>;
export type RequestOf<Kind extends RequestKindName> = Extract<RequestDetail, { kind: Kind }>;

/** Kinds share the approve and complete routes, and each reads its own optional fields. */
export const approveBody = z.object({ ...supplyApproval.shape, ...repairApproval.shape });
export const completeBody = z.object({ ...supplyHandover.shape });
