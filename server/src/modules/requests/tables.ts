import type { RequestAction, RequestKindName, RequestStatus } from "@purser/contract";
import type { Generated, GeneratedAlways } from "kysely";

import type { Instant } from "../../platform";

declare module "../../platform/database" {
	interface Tables {
		requests: {
			orgId: Generated<string>;
			id: Generated<string>;
			kind: RequestKindName;
			number: string;
			status: RequestStatus;
			waiting: boolean;
			title: string;
			partCount: Generated<number>;
			startsAt: Instant | null;
			requesterId: string;
			departmentId: string | null;
			createdAt: Instant;
			search: GeneratedAlways<string>;
		};
		requestEvents: {
			id: GeneratedAlways<number>;
			requestId: string;
			action: RequestAction;
			status: RequestStatus;
			actorId: string | null;
			onBehalfOfId: string | null;
			note: string | null;
			selfDecided: Generated<boolean>;
			at: Instant;
		};
		standIns: { memberId: string; standInId: string; firstDay: string; lastDay: string };
		ableStandIns: { memberId: string; firstDay: string; lastDay: string; id: string; name: string };
		departmentApprovers: { departmentId: string; id: string; name: string };
	}
}
