import { routes, type ScanInput, type ScanResult } from "@purser/contract";

import {
	type Budget,
	handle,
	type MemberContext,
	refund,
	type ServerModule,
	spend,
} from "../../platform";

declare module "../../platform/context" {
	interface ServerModule {
		/** The verdict on a code that this module issued, or undefined for any other code. */
		readScan?: (context: MemberContext, scan: ScanInput) => Promise<ScanResult | undefined>;
	}
}

/** The window is short, as a queue is waiting whenever a guard is locked out. */
const wrongGuesses: Budget = { name: "scan", limit: 20, windowMinutes: 2 };

async function scan(context: MemberContext, input: ScanInput): Promise<ScanResult> {
	const { actor, modules, org } = context;
	await spend(context, wrongGuesses, actor.id);
	for (const { name, readScan } of modules) {
		if (name && !org.enabledModules.includes(name)) continue;
		const result = await readScan?.(context, input);
		if (!result) continue;
		await refund(context, wrongGuesses, actor.id);
		return result;
	}
	return { valid: false, kind: "unknown", reason: "Code not recognised" };
}

export const gateModule: ServerModule = {
	handlers: [handle(routes.scanCode, (call) => scan(call, call.body))],
};
