import type { RoomUse } from "@purser/contract";
import type { Generated, GeneratedAlways } from "kysely";

import type { Instant } from "../../platform";

interface TimedRequest {
	orgId: Generated<string>;
	requestId: string;
	startsAt: Instant;
	endsAt: Instant;
	open: Generated<boolean>;
}

declare module "../../platform/database" {
	interface Tables {
		visits: TimedRequest & {
			hostId: string;
			visitorName: string;
			visitorCompany: string;
			visitorEmail: string | null;
			passCode: string | null;
			checkInAt: Instant | null;
			checkOutAt: Instant | null;
			onSite: GeneratedAlways<boolean>;
		};
		visitLinks: { requestId: string; visitId: string };
		bookableRooms: {
			id: Generated<string>;
			name: string;
			use: RoomUse;
			details: string | null;
			archived: Generated<boolean>;
			search: GeneratedAlways<string>;
		};
		roomRequests: TimedRequest & { roomId: string; purpose: string };
	}
}
