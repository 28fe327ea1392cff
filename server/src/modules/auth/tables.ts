import type { Generated } from "kysely";

import type { Instant } from "../../platform";

declare module "../../platform/database" {
	interface Tables {
		accounts: { id: Generated<string>; identifier: string };
		signInCodes: { identifier: string; hash: string; triesLeft: number; expiresAt: Instant };
		sessions: {
			id: Generated<string>;
			accountId: string;
			generation: Generated<number>;
			expiresAt: Instant;
		};
		refreshTokens: { hash: string; sessionId: string; generation: number };
	}
}
