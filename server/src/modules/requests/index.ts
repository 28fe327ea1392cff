import "./tables";

import { routes, type StepRoute } from "@purser/contract";

import { handle, type ServerModule } from "../../platform";
import { readRequestDetail } from "./detail";
import { countRequests, listRequests } from "./lists";
import { whoDecides } from "./routing";
import { standInHandlers } from "./stand-ins";
import { followWithStep, takeStep } from "./workflow";

export type { DescribedRequest, RequestKind, RequestRecord } from "./kind";
export { selectRequests } from "./lists";
export { readRequest, readRequestDetail } from "./detail";
export { type CallerScope, selectCurrentDeciders, isRoutedTo } from "./routing";
export { followWithStep, lockRequest, submitRequest, takeStep } from "./workflow";

const stepRoutes = Object.values(routes).filter((route): route is StepRoute => "action" in route);

export const requestsModule: ServerModule = {
	handlers: [
		handle(routes.listRequests, (call) => listRequests(call, call.query)),
		handle(routes.getRequest, (call) => readRequestDetail(call, call.params.id)),
		handle(routes.getMyApprover, whoDecides),
		...standInHandlers,
		...stepRoutes.map((route) =>
			handle(route, (call) => takeStep(call, call.params.id, route.action, call.body)),
		),
	],
	home: countRequests,
	async onMemberLeft(context, requesterId) {
		const undecided = await context.db
			.selectFrom("requests")
			.select("id")
			.where((eb) => eb.and({ requesterId, status: "submitted" }))
			.orderBy("id")
			.execute();
		for (const { id } of undecided) {
			await followWithStep(context, id, "cancel", {
				reason: "The requester left the organisation.",
			});
		}
	},
};
