import type { Home, Member, ModuleName, Org, Route } from "@purser/contract";

import type { OrgDb, OwnerDb } from "./database";
import type { Messenger } from "./messenger";
import type { RunTransaction } from "./pipelined-transaction";
import type { Refusal } from "./refusal";
import type { Secrets } from "./secrets";

export type Clock = () => Date;

export interface Account {
	id: string;
	identifier: string;
}

export type Actor = Pick<Member, "id" | "name" | "roles" | "departmentId">;

/** What code outside any organisation works with: public routes, jobs and sweeps. */
export interface System {
	ownerDb: OwnerDb;
	/** Opens a pipelined transaction, as the owner. */
	runTransaction: RunTransaction;
	clock: Clock;
	secrets: Secrets;
	messenger: Messenger;
	modules: readonly ServerModule[];
}

/** One transaction inside one organisation. */
export interface OrgContext extends Pick<System, "secrets" | "modules"> {
	db: OrgDb;
	org: Org;
	now: Date;
	/** Null when the server acts by itself. */
	actor: Actor | null;
}

export interface MemberContext extends OrgContext {
	actor: Actor;
}

export interface Handler {
	route: Route;
	run: (call: never) => Promise<unknown>;
}

/** What an area gives the server. A module that takes contributions adds its own key to this. */
export interface ServerModule {
	/** The switch that hides this module's part of Home. */
	name?: ModuleName;
	handlers: readonly Handler[];
	/** The answer to give when a named constraint or unique index is violated. */
	constraints?: Record<string, Refusal>;
	home?: (context: MemberContext) => Promise<Home>;
	/** Jobs by name. One that throws is tried again later, so each must be repeatable. */
	tasks?: Record<string, (system: System, payload: never) => Promise<void>>;
	/** Run each minute by one server. Each must be repeatable, and right when it runs late. */
	sweeps?: readonly ((system: System) => Promise<void>)[];
}
