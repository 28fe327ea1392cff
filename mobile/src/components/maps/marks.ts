import type { Position } from "@purser/contract";

import type { IconName } from "../../app/app-icons-pack";
import type { MapProps } from "../../services/maps/maps";

export interface Mark extends Position {
	key: string;
	kind: "place" | "stop" | "start" | "end" | "picked" | "live";
	name?: string;
	icon?: IconName;
}

/** From the bottom layer to the top. */
export function marksOf({ places = [], stops = [], start, end, picked, live }: MapProps): Mark[] {
	const layer = (kind: Mark["kind"], positions: readonly (Position | null | undefined)[]) =>
		positions.flatMap((at, index) => (at ? [{ ...at, kind, key: `${kind} ${index}` }] : []));
	return [
		...layer("place", places),
		...layer("stop", stops),
		...layer("start", [start]),
		...layer("end", [end]),
		...layer("picked", [picked]),
		...layer("live", [live]),
	];
}

/** What a map keeps in view until someone moves it. */
export function positionsToFit(props: MapProps): readonly Position[] {
	const { focus, trace = [], gaps = [], stops = [], places = [], start, end, live } = props;
	if (focus) return [focus];
	const content = [...trace, ...gaps, stops, [start, end, live]].flat().filter((at) => !!at);
	return content.length > 0 ? content : places;
}
