import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { MapProps } from "../../services/maps/maps";
import { positionsToFit } from "./marks";
import { fitted, type Size, type Viewport } from "./viewport";

/** Follows the map's content until someone moves it, and again once the focus changes. */
export function useViewport(props: MapProps) {
	const [size, setSize] = useState<Size>();
	const [moved, setMoved] = useState<{ viewport: Viewport; focus: MapProps["focus"] }>();
	const held = (state: typeof moved) =>
		state?.focus === props.focus ? state?.viewport : undefined;

	const own = held(moved);
	const viewport = size && (own ? { ...own, ...size } : fitted(positionsToFit(props), size));
	return {
		/** Undefined until the map has a size and something to show. */
		viewport,
		size,
		onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
			// A covered screen can lose its size for a while.
			if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
		},
		move: (change: (viewport: Viewport) => Viewport) =>
			setMoved(
				(state) => viewport && { viewport: change(held(state) ?? viewport), focus: props.focus },
			),
		/** Undefined while the map follows its content. */
		refit: own && (() => setMoved(undefined)),
	};
}
