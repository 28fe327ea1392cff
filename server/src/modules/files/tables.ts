import type { Generated } from "kysely";

import type { Instant } from "../../platform";

declare module "../../platform/database" {
	interface Tables {
		files: {
			id: Generated<string>;
			uploaderId: string;
			ownerKind: string | null;
			ownerId: string | null;
			type: "image/jpeg" | "application/pdf";
			bytes: Buffer;
			thumbnail: Buffer | null;
			createdAt: Instant;
		};
	}
}
