import "./tables";

import { routes, type StepRoute } from "@purser/contract";

import { handle, type ServerModule } from "../../platform";
import { requestDetail } from "./detail";
import { countRequests, listRequests } from "./lists";
import { whoDecides } from "./routing";
import { takeStep } from "./workflow";

export type { RequestKind, RequestRecord } from "./kind";
export { selectRequests } from "./lists";
export { readRequest, requestDetail } from "./detail";
export { followWithStep, lockRequest, submitRequest, takeStep } from "./workflow";

const stepRoutes = Object.values(routes).filter((route): route is StepRoute => "action" in route);

export const requestsModule: ServerModule = {
	handlers: [
		handle(routes.listRequests, (call) => listRequests(call, call.query)),
		handle(routes.getRequest, (call) => requestDetail(call, call.params.id)),
		handle(routes.getMyApprover, ({ db, actor }) => whoDecides(db, actor)),
		...stepRoutes.map((route) =>
			handle(route, (call) => takeStep(call, call.params.id, route.action, call.body)),
		),
	],
	home: countRequests,
};
