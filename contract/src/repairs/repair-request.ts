import { z } from "zod";

import { requestBase } from "../requests/request";
import { decisionSteps, type Workflow } from "../requests/workflow";

export const repairWorkflow: Workflow = { module: "repairs", prefix: "REP", steps: decisionSteps };

export const repairRequest = requestBase.extend({ kind: z.literal("repair") });

export const repairApproval = z.object({});
