import { z } from "zod";

import {
	supplyApproval,
	supplyHandover,
	supplyRequest,
	supplyWorkflow,
} from "../supplies/supply-request";
import type { RequestKindName, Workflow } from "./workflow";

export const workflows: Record<RequestKindName, Workflow> = { supply: supplyWorkflow };

export const requestDetail = z.discriminatedUnion("kind", [supplyRequest]);
export type RequestDetail = z.infer<typeof requestDetail>;
export type RequestOf<Kind extends RequestKindName> = Extract<RequestDetail, { kind: Kind }>;

/** Kinds share the approve and complete routes, and each reads its own optional fields. */
export const approveBody = z.object({ ...supplyApproval.shape });
export const completeBody = z.object({ ...supplyHandover.shape });
