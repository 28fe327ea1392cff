import type { Position } from "@purser/contract";
import type { ComponentType } from "react";

import type { IconName } from "../../app/app-icons-pack";

type NamedPosition = Position & { name: string };

export interface MapProps {
	/** Stretches that were recorded, each drawn as a solid line. */
	trace?: readonly (readonly Position[])[];
	/** Stretches that weren't, each drawn dashed. */
	gaps?: readonly (readonly Position[])[];
	stops?: readonly NamedPosition[];
	/** Landmarks. The map fits itself to them only while it has nothing else to show. */
	places?: readonly NamedPosition[];
	start?: Position | null;
	end?: Position | null;
	live?: (Position & { icon?: IconName }) | null;
	picked?: Position | null;
	/** The map centres on this, and again whenever it changes, in place of fitting its content. */
	focus?: Position | null;
	/** Whether it can be dragged and zoomed. One inside a scrolling screen shouldn't be. */
	movable?: boolean;
	onPick?: (position: Position) => void;
}

export type PositionProblemName = "denied" | "off" | "noFix";

export class PositionUnavailable extends Error {
	constructor(readonly reason: PositionProblemName) {
		super(reason);
	}
}

export const positionProblemOf = (error: unknown): PositionProblemName =>
	error instanceof PositionUnavailable ? error.reason : "noFix";

export const fixTimeoutMs = 20_000;

export interface Maps {
	View: ComponentType<MapProps>;
	/** Asks for permission if it must. Rejects with `PositionUnavailable`. */
	currentPosition: () => Promise<Position>;
	/** Reports while the app is in front, until the function that it returns is called. */
	watchPosition: (
		onPosition: (position: Position) => void,
		onProblem: (problem: PositionProblemName) => void,
	) => () => void;
	/** Opens the page on which location is allowed, where there is one. */
	openSettings?: () => void;
}
