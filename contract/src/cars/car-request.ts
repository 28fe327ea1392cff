import { z } from "zod";

import { requestBase } from "../requests/request";
import { decisionSteps, type Workflow } from "../requests/workflow";

export const carWorkflow: Workflow = { module: "cars", prefix: "CAR", steps: decisionSteps };

export const carRequest = requestBase.extend({ kind: z.literal("car") });
