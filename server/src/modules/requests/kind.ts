import type {
	Party,
	RequestAction,
	RequestBase,
	RequestKindName,
	RequestOf,
	RequestStatus,
	RequestSummary,
	StepBody,
} from "@purser/contract";
import type { Expression, SqlBool } from "kysely";

import type { BuildContext, MemberContext, OrgContext } from "../../platform";
import type { CallerScope } from "./routing";

export type RequestRecord = RequestSummary & { departmentId: string | null };

export interface StepOutcome {
	/** Where the request goes, if not where the step says. */
	status?: RequestStatus;
	/** For the timeline. Without it, the note is the `reason` in the step's body. */
	note?: string | null;
	/**
	 * The effect's last writes, which then share a round trip with the step's own and with reading the
	 * request back. Writes that the response must show have to be `statement`s called before any await.
	 */
	save?: () => Promise<unknown>;
}

/** What `describe` may rely on. A step knows these before it reads its request back. */
export type DescribedRequest = Pick<RequestRecord, "id" | "kind" | "status" | "requesterId"> & {
	parties: Party[];
};

type OwnFields<Kind extends RequestKindName> = Omit<RequestOf<Kind>, keyof RequestBase>;

/** What the workflow needs to know about one kind of request, beyond its steps in the contract. */
export interface RequestKind<Kind extends RequestKindName = RequestKindName> {
	name: Kind;
	/** The kind's own fields, as this caller may see them. */
	describe: (context: MemberContext, request: DescribedRequest) => Promise<OwnFields<Kind>>;
	/** For steps that the status alone doesn't open or close: whether to offer this one now. */
	offers?: (own: OwnFields<Kind>, action: RequestAction) => boolean;
	/** Run with the request locked, before its status changes. Throwing undoes the whole step. */
	effects: {
		[Action in RequestAction]?: (
			context: OrgContext,
			request: RequestRecord,
			body: StepBody<Action>,
		) => Promise<StepOutcome | void>;
	};
	/**
	 * Locks what comes before the request in the lock order, such as its ride. It runs before the
	 * request's kind is known, so it must do nothing for an id that isn't of this kind.
	 */
	lockFirst?: {
		[Action in RequestAction]?: (
			context: OrgContext,
			requestId: string,
			body: StepBody<Action>,
		) => Promise<unknown>;
	};
	/** The kind's own parties, each a condition on `requests as r` that says if the caller is one. */
	parties?: Record<string, (caller: CallerScope) => Expression<SqlBool>>;
}

type AnyRequestKind = { [Kind in RequestKindName]: RequestKind<Kind> }[RequestKindName];

declare module "../../platform/context" {
	interface ServerModule {
		requestKinds?: readonly AnyRequestKind[];
	}
}

const kindsByModules = new WeakMap<BuildContext["modules"], readonly AnyRequestKind[]>();

export function listRegisteredKinds({ modules }: BuildContext): readonly AnyRequestKind[] {
	const kinds =
		kindsByModules.get(modules) ?? modules.flatMap((module) => module.requestKinds ?? []);
	kindsByModules.set(modules, kinds);
	return kinds;
}

export function kindNamed(context: BuildContext, name: RequestKindName): AnyRequestKind {
	const kind = listRegisteredKinds(context).find((candidate) => candidate.name === name);
	if (!kind) throw new Error(`No module registers ${name} requests.`);
	return kind;
}
