import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";

import type { MapProps } from "../../services/maps/maps";
import { Text } from "../basics/text.component";
import { MapButtons } from "./map-buttons.component";
import { MapDrawing } from "./map-drawing.component";
import { anchorOf, MapMark, markSize } from "./map-mark.component";
import { marksOf } from "./marks";
import { useViewport } from "./use-viewport";
import { panned, pointOf, positionAt, type Viewport, zoomed } from "./viewport";

const marksInView = (viewport: Viewport, props: MapProps) =>
	marksOf(props)
		.map((mark) => ({ ...mark, ...pointOf(viewport, mark) }))
		.filter(({ x, y }) => x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height);

/** A map without streets: it needs no key and no network. */
export function PlainMap(props: MapProps) {
	const { trace, gaps, movable = false, onPick } = props;
	const { t } = useTranslation("places");
	const { viewport, size, onLayout, move, refit } = useViewport(props);
	const marks = viewport ? marksInView(viewport, props) : [];
	const zoom = (factor: number) => move((now) => zoomed(now, factor));

	const gestures = Gesture.Race(
		Gesture.Simultaneous(
			Gesture.Pan()
				.runOnJS(true)
				.averageTouches(true)
				.onChange(({ changeX: x, changeY: y }) => move((now) => panned(now, { x, y }))),
			Gesture.Pinch()
				.runOnJS(true)
				.onChange(({ scaleChange }) => zoom(scaleChange)),
		),
		Gesture.Tap()
			.runOnJS(true)
			.onEnd((tap) => viewport && onPick?.(positionAt(viewport, tap))),
	);

	const drawing = (
		<View aria-hidden collapsable={false} style={styles.drawing} onLayout={onLayout}>
			{size && <MapDrawing {...{ size, viewport, marks, trace, gaps }} />}
			{marks.map((mark) => (
				<View
					key={mark.key}
					style={[
						styles.mark,
						{ left: mark.x - markSize / 2, top: mark.y - markSize * anchorOf(mark) },
					]}
				>
					<MapMark kind={mark.kind} icon={mark.icon} />
				</View>
			))}
		</View>
	);
	if (!movable) return drawing;

	return (
		// On Android a sheet is a window of its own, which the app's gesture root doesn't reach.
		<GestureHandlerRootView style={styles.root}>
			<GestureDetector gesture={gestures}>{drawing}</GestureDetector>
			{viewport && <MapButtons onZoom={zoom} onRefit={refit} />}
			{size && !viewport && onPick && (
				<Text color="hint" centred style={styles.hint}>
					{t("map.nothingToGoBy")}
				</Text>
			)}
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({
	root: { flex: 1, justifyContent: "center" },
	drawing: { position: "absolute", inset: 0 },
	mark: { position: "absolute", pointerEvents: "none" },
	hint: { padding: 32 },
});
