import { z } from "zod";

import { requestBase } from "../requests/request";
import { decisionSteps, type Workflow } from "../requests/workflow";

export const visitWorkflow: Workflow = { module: "visitors", prefix: "VIS", steps: decisionSteps };

export const visitRequest = requestBase.extend({ kind: z.literal("visit") });
