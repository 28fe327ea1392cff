import { z } from "zod";

import { route } from "./core";
import { requestsHome } from "./requests";
import { suppliesHome } from "./supplies";

/** Each area adds its own part, which is absent while its module is off. */
const home = z.object({ ...requestsHome.shape, ...suppliesHome.shape }).partial();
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
