import type { Generated, GeneratedAlways } from "kysely";

import type { Instant } from "../../platform";

declare module "../../platform/database" {
	interface Tables {
		announcements: {
			id: Generated<string>;
			authorId: string;
			title: string;
			body: string;
			audience: string[];
			publishedAt: Instant;
			editedAt: Instant | null;
			withdrawn: Generated<boolean>;
			mailed: Generated<boolean>;
			search: GeneratedAlways<string>;
		};
		announcementReceipts: {
			announcementId: string;
			memberId: string;
			deliveredAt: Instant;
			readAt: Instant | null;
		};
	}
}
