import { z } from "zod";

import { route } from "./core";
import { peopleHome } from "./people";
import { requestsHome } from "./requests";
import { suppliesHome } from "./supplies";
import { inventoryHome } from "./inventory";
import { tripsHome } from "./trips";
import { commuteHome } from "./commute";
import { carsHome } from "./cars";
import { repairsHome } from "./repairs";
import { visitorsHome } from "./visitors";
import { dormitoryHome } from "./dormitory";
import { canteenHome } from "./canteen";
import { announcementsHome } from "./announcements";

/** Each area adds its own part, which is absent while its module is off. */
const home = z
	.object({
		...peopleHome.shape,
		...requestsHome.shape,
		...suppliesHome.shape,
		...inventoryHome.shape,
		...tripsHome.shape,
		...commuteHome.shape,
		...carsHome.shape,
		...repairsHome.shape,
		...visitorsHome.shape,
		...dormitoryHome.shape,
		...canteenHome.shape,
		...announcementsHome.shape,
	})
	.partial();
export type Home = z.infer<typeof home>;

export const homeRoutes = {
	getHome: route({
		method: "GET",
		path: "/home",
		summary: "Everything that Home shows the caller",
		access: "member",
		response: home,
	}),
};
