import type { RatingType } from "@purser/contract";
import type { Generated } from "kysely";

import type { Instant } from "../../platform";

declare module "../../platform/database" {
	interface Tables {
		ratings: {
			id: Generated<string>;
			targetType: RatingType;
			targetId: string;
			subjectId: string | null;
			driverId: string | null;
			authorId: string;
			stars: number;
			comment: Generated<string>;
			createdAt: Instant;
		};
		/** Maintained by triggers on `ratings`. */
		ratingCounts: { subjectId: string; stars: number; ratingCount: number };
	}
}
