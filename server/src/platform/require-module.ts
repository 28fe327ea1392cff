import type { ModuleName } from "@purser/contract";

import type { OrgContext } from "./context";
import { Refusal } from "./refusal";

export function requireModule({ org }: OrgContext, module: ModuleName): void {
	if (!org.enabledModules.includes(module)) {
		throw new Refusal(403, "module_off", "Your organisation has switched this service off.");
	}
}
