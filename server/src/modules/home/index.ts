import { type Home, routes } from "@purser/contract";

import { handle, type ServerModule } from "../../platform";

export const homeModule: ServerModule = {
	handlers: [
		handle(routes.getHome, async (call) => {
			const home: Home = {};
			for (const module of call.modules) {
				const enabled = !module.name || call.org.enabledModules.includes(module.name);
				if (enabled) Object.assign(home, await module.home?.(call));
			}
			return home;
		}),
	],
};
