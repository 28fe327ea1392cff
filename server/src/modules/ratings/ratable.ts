import type { ModuleName, Named, RatingType } from "@purser/contract";
import type { RawBuilder } from "kysely";

import { found, type MemberContext, type OrgContext } from "../../platform";

/** How an area offers its completed items for rating. */
export interface Ratable {
	type: RatingType;
	module: ModuleName;
	/** Selects the `id` and `name` of everything that admins see averages by, archived ones too. */
	subjects: RawBuilder<Named>;
	/** Nothing, if the caller had no part in this item. */
	find: (
		context: MemberContext,
		targetId: string,
	) => Promise<
		{ completed: boolean; subjectId: string | null; driverId?: string | null } | undefined
	>;
}

declare module "../../platform/context" {
	interface ServerModule {
		ratables?: readonly Ratable[];
	}
}

export function ratableOf({ modules }: OrgContext, type: RatingType): Ratable {
	const ratables = modules.flatMap((module) => module.ratables ?? []);
	return found(
		ratables.find((ratable) => ratable.type === type),
		"kind of rating",
	);
}
