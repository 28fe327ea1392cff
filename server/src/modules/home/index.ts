import { type Home, routes } from "@purser/contract";

import { handle, type ServerModule } from "../../platform";

export const homeModule: ServerModule = {
	handlers: [
		handle(routes.getHome, async (call) => {
			const enabledModules = call.modules.filter(
				({ name }) => !name || call.org.enabledModules.includes(name),
			);
			// Started together, so that their queries share one round trip.
			const parts = await Promise.all(
				enabledModules.flatMap((module) => module.home?.(call) ?? []),
			);
			return Object.assign({}, ...parts) as Home;
		}),
	],
};
