import type { Position } from "@purser/contract";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { PixelRatio, Platform, StyleSheet, View } from "react-native";
import NativeMap, { type LatLng, Marker, Polyline, type Region } from "react-native-maps";

import { useColors, useIsDarkTheme } from "../../app/app-theme";
import type { MapProps } from "../../services/maps/maps";
import { MapButtons } from "./map-buttons.component";
import { anchorOf, MapMark, markSize } from "./map-mark.component";
import { marksOf } from "./marks";
import { useViewport } from "./use-viewport";
import { positionAt, type Viewport } from "./viewport";

// On Android the library hands these on as pixels.
const dashes = [4, 8].map((points) => points * (Platform.OS === "android" ? PixelRatio.get() : 1));

const coordinateOf = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });

const regionOf = (viewport: Viewport): Region => ({
	...coordinateOf(viewport.centre),
	longitudeDelta: Math.min(359, viewport.width / viewport.scale),
	latitudeDelta:
		positionAt(viewport, { x: 0, y: 0 }).lat -
		positionAt(viewport, { x: 0, y: viewport.height }).lat,
});

/** Apple's map on an iPhone, and Google's on Android. Only the phone's entry may import it. */
export function StreetMap(props: MapProps) {
	const { trace = [], gaps = [], movable = false, onPick } = props;
	const { primary } = useColors();
	const map = useRef<NativeMap>(null);
	const [ready, setReady] = useState(false);
	const { viewport, onLayout, move, refit } = useViewport(props);

	const region = viewport && regionOf(viewport);
	const wanted = ready && !refit && JSON.stringify(region);
	const follow = useEffectEvent(() => region && map.current?.animateToRegion(region, 300));
	useEffect(() => {
		if (wanted) follow();
	}, [wanted]);

	// The native map keeps its own camera, so this only stops it from following.
	const hold = () => movable && !refit && move((unchanged) => unchanged);
	const pick = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
		onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude });

	return (
		<View style={StyleSheet.absoluteFill} onLayout={onLayout} onTouchMove={hold}>
			<NativeMap
				ref={map}
				style={StyleSheet.absoluteFill}
				userInterfaceStyle={useIsDarkTheme() ? "dark" : "light"}
				initialRegion={region}
				scrollEnabled={movable}
				zoomEnabled={movable}
				rotateEnabled={false}
				pitchEnabled={false}
				toolbarEnabled={false}
				moveOnMarkerPress={false}
				onMapReady={() => setReady(true)}
				onPanDrag={hold}
				onPress={pick}
				onPoiClick={pick}
			>
				{[...trace, ...gaps].map((stretch, index) => {
					const isGap = index >= trace.length;
					return (
						<Polyline
							key={`${isGap} ${index}`}
							coordinates={stretch.map(coordinateOf)}
							strokeColor={primary}
							strokeWidth={isGap ? 3 : 5}
							lineDashPattern={isGap ? dashes : undefined}
						/>
					);
				})}
				{marksOf(props).map((mark, layer) => (
					<Marker
						key={mark.key}
						coordinate={coordinateOf(mark)}
						title={mark.name}
						zIndex={layer}
						// Google's map reads the first, and Apple's the second.
						anchor={{ x: 0.5, y: anchorOf(mark) }}
						centerOffset={{ x: 0, y: markSize * (0.5 - anchorOf(mark)) }}
					>
						<MapMark kind={mark.kind} icon={mark.icon} />
					</Marker>
				))}
			</NativeMap>
			<MapButtons onRefit={refit} />
		</View>
	);
}
