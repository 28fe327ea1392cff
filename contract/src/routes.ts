import { z } from "zod";

import { authRoutes } from "./auth";
import { type BodyOf, route } from "./core";
import { homeRoutes } from "./home";
import { peopleRoutes } from "./people";
import { type RequestAction, requestRoutes } from "./requests";
import { supplyRoutes } from "./supplies";

export const routes = {
	getHealth: route({
		method: "GET",
		path: "/health",
		summary: "Whether the server can reach its database",
		access: "public",
		response: z.object({ status: z.literal("ok") }),
	}),
	...authRoutes,
	...peopleRoutes,
	...homeRoutes,
	...requestRoutes,
	...supplyRoutes,
};
export type Routes = typeof routes;

export type StepRoute = Extract<Routes[keyof Routes], { action: RequestAction }>;
export type StepBody<Action extends RequestAction> = BodyOf<Extract<StepRoute, { action: Action }>>;
