import { z } from "zod";

import { requestBase } from "../requests/request";
import { decisionSteps, type Workflow } from "../requests/workflow";

export const roomWorkflow: Workflow = { module: "visitors", prefix: "ROOM", steps: decisionSteps };

export const roomRequest = requestBase.extend({ kind: z.literal("room") });
