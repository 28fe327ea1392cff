import { z } from "zod";

import { authRoutes } from "./auth";
import { type BodyOf, route } from "./core";
import { homeRoutes } from "./home";
import { notificationRoutes } from "./notifications";
import { peopleRoutes } from "./people";
import { type RequestAction, requestRoutes } from "./requests";
import { supplyRoutes } from "./supplies";
import { fileRoutes } from "./files";
import { placeRoutes } from "./places";
import { ratingRoutes } from "./ratings";
import { accountRoutes } from "./accounts";
import { inventoryRoutes } from "./inventory";
import { tripRoutes } from "./trips";
import { commuteRoutes } from "./commute";
import { carRoutes } from "./cars";
import { gateRoutes } from "./gate";
import { repairRoutes } from "./repairs";
import { visitorRoutes } from "./visitors";
import { dormitoryRoutes } from "./dormitory";
import { canteenRoutes } from "./canteen";
import { announcementRoutes } from "./announcements";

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
	...notificationRoutes,
	...homeRoutes,
	...requestRoutes,
	...supplyRoutes,
	...fileRoutes,
	...placeRoutes,
	...ratingRoutes,
	...accountRoutes,
	...inventoryRoutes,
	...tripRoutes,
	...commuteRoutes,
	...carRoutes,
	...gateRoutes,
	...repairRoutes,
	...visitorRoutes,
	...dormitoryRoutes,
	...canteenRoutes,
	...announcementRoutes,
};
export type Routes = typeof routes;

export type StepRoute = Extract<Routes[keyof Routes], { action: RequestAction }>;
export type StepBody<Action extends RequestAction> = BodyOf<Extract<StepRoute, { action: Action }>>;
