import type {
	Home,
	RequestKindName,
	RequestOf,
	RequestStatus,
	RequestSummary,
} from "@purser/contract";
import { type ComponentType, createContext, use } from "react";

import type { Destination, Screens, TabParams } from "../navigation/stack-params";
import type { Query } from "../store/queries";
import type { Audience } from "../store/session";
import type { IconName } from "./app-icons-pack";

export interface Link extends Audience {
	icon: IconName;
	label: () => string;
	hint?: () => string;
	to: Destination;
}

export interface Tile extends Link {
	count?: (home: Home) => number | undefined;
	/** Set when `count` is of bookings that need no action, which get a muted badge. */
	isCountMuted?: boolean;
}

export interface Tab extends Audience {
	name: keyof TabParams;
	path: string;
	icon: IconName;
	component: ComponentType<never>;
}

/** Something that needs the person now, shown at the top of Home. */
export interface Prompt {
	key: string;
	/** `high` when someone else is waiting or a due date has passed, `low` when it is optional. */
	priority: "high" | "normal" | "low";
	/** The start of an appointment. Shortly before it, the prompt outranks every priority. */
	startsAt?: string;
	icon: IconName;
	title: string;
	subtitle: string;
	to: Destination;
}

export interface RequestViewProps<Kind extends RequestKindName> {
	request: RequestOf<Kind>;
	query: Query<unknown>;
}

export interface RequestView<Kind extends RequestKindName> {
	icon: IconName;
	title: (request: RequestSummary) => string;
	/** The kind's own word for a status, where the common one won't do. */
	statusLabel?: (status: RequestStatus) => string | undefined;
	/** Its approver has a choice to make, so it can't be approved along with others. */
	decidedAlone?: boolean;
	Detail: ComponentType<RequestViewProps<Kind>>;
}

/** What an area adds to the app's shared screens, so that those import none of the areas. */
export interface Area {
	screens: Screens;
	/** A tile with `roles` stands under Work, and any other under Services. */
	tiles?: readonly Tile[];
	prompts?: (home: Home) => Prompt[];
	/** A card under the tiles on Home. */
	HomeSection?: ComponentType<{ home: Home }>;
	tab?: Tab;
	meLinks?: readonly Link[];
	adminLinks?: readonly Link[];
	/** Drawn under the header of every screen. It draws nothing while it has nothing to say. */
	Bar?: ComponentType;
	requestViews?: { [Kind in RequestKindName]?: RequestView<Kind> };
}

export const AreasContext = createContext<readonly Area[]>([]);
export const useAreas = () => use(AreasContext);
