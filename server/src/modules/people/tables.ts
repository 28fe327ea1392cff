import type { FieldChange, LoggedChange, Org, Role } from "@purser/contract";
import type { Generated, GeneratedAlways } from "kysely";

import type { Instant } from "../../platform";

declare module "../../platform/database" {
	interface Tables {
		orgs: Org & { createdAt: Instant };
		departments: {
			id: Generated<string>;
			name: string;
			approverId: string | null;
			archived: Generated<boolean>;
			search: GeneratedAlways<string>;
		};
		members: {
			orgId: Generated<string>;
			id: Generated<string>;
			authSubject: string | null;
			name: string;
			email: string | null;
			phone: string | null;
			roles: Generated<Role[]>;
			departmentId: string | null;
			cardId: string | null;
			active: Generated<boolean>;
			joinedAt: Instant | null;
			inviteId: string | null;
			erasure: "nameKept" | "complete" | null;
			mutedTopics: Generated<string[]>;
			search: GeneratedAlways<string>;
		};
		invites: {
			orgId: Generated<string>;
			id: Generated<string>;
			code: string;
			roles: Role[];
			departmentId: string | null;
			shared: boolean;
			uses: Generated<number>;
			createdAt: Instant;
			createdBy: string | null;
			expiresAt: Instant;
			revoked: Generated<boolean>;
		};
		changeLog: Pick<LoggedChange, "subject" | "subjectId" | "action"> & {
			id: GeneratedAlways<number>;
			at: Instant;
			actorId: string | null;
			fields: FieldChange[];
		};
	}
}
