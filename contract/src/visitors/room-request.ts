import { z } from "zod";

import { anyText, id, instant } from "../core";
import { requestBase } from "../requests/request";
import { decisionSteps, type Workflow } from "../requests/workflow";
import { bookableRoom } from "./rooms";
import { lastsAtMost, windowInput } from "./window";

export const roomWorkflow: Workflow = {
	module: "visitors",
	prefix: "ROOM",
	steps: [
		...decisionSteps,
		{ action: "cancel", from: ["approved"], to: "cancelled", by: ["requester", "decider"] },
		// Follows by itself once the window has passed.
		{ action: "complete", from: ["approved"], to: "completed", by: [] },
	],
};

const maxRoomDays = 30;

export const roomRequestInput = z
	.object({ roomId: id, purpose: anyText(200).default(""), ...windowInput })
	.superRefine(lastsAtMost(maxRoomDays));

export const roomRequest = requestBase.extend({
	kind: z.literal("room"),
	room: bookableRoom,
	purpose: z.string(),
	from: instant,
	to: instant,
});
