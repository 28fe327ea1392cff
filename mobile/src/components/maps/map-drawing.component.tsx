import { useTranslation } from "react-i18next";
import Svg, { G, Path, Rect, Text } from "react-native-svg";

import { fonts, useColors } from "../../app/app-theme";
import { formatNumber } from "../../locales/format";
import type { MapProps } from "../../services/maps/maps";
import { labelFontSize, labelHeight, placeLabels } from "./labels";
import type { Mark } from "./marks";
import { pathOf, pointOf, scaleBarOf, type Size, type Viewport } from "./viewport";

/** Squares as wide as the scale bar, fixed to the ground so that they move with a drag. */
function gridPath({ width, height }: Size, viewport: Viewport | undefined) {
	// The bar's length changes with latitude. Rounding it keeps the lines from creeping.
	const step = viewport ? Math.round(scaleBarOf(viewport).length) : 40;
	const origin = viewport ? pointOf(viewport, { lat: 0, lng: 0 }) : { x: 0, y: 0 };
	let path = "";
	for (let x = origin.x % step; x < width; x += step) path += `M${Math.round(x) + 0.5} 0V${height}`;
	for (let y = origin.y % step; y < height; y += step) path += `M0 ${Math.round(y) + 0.5}H${width}`;
	return path;
}

function ScaleBar({ viewport }: { viewport: Viewport }) {
	const { t } = useTranslation("places");
	const { hint } = useColors();
	const { metres, length } = scaleBarOf(viewport);
	const y = viewport.height - 12;
	return (
		<>
			<Path d={`M12 ${y - 5}v5h${length}v-5`} stroke={hint} strokeWidth={1.5} fill="none" />
			<Text x={17} y={y - 6} fill={hint}>
				{metres < 1000
					? t("map.metres", { distance: formatNumber(metres) })
					: t("map.kilometres", { distance: formatNumber(metres / 1000) })}
			</Text>
		</>
	);
}

interface MapDrawingProps extends Pick<MapProps, "trace" | "gaps"> {
	size: Size;
	viewport: Viewport | undefined;
	marks: readonly Mark[];
}

/** Everything on the plain map that lies under its marks. */
export function MapDrawing({ size, viewport, marks, trace = [], gaps = [] }: MapDrawingProps) {
	const colors = useColors();
	return (
		<Svg {...size}>
			<Path d={gridPath(size, viewport)} stroke={colors.fieldBorder} strokeOpacity={0.16} />
			{viewport && (
				<G fontFamily={fonts.semibold} fontSize={labelFontSize} strokeLinejoin="round">
					<G stroke={colors.primary} strokeLinecap="round" fill="none">
						<Path d={pathOf(viewport, gaps)} strokeWidth={3} strokeDasharray="4 8" />
						<Path d={pathOf(viewport, trace)} strokeWidth={5} />
					</G>
					{placeLabels(viewport, marks).map(({ key, kind, text, x, y, width }) => (
						<G key={key} textAnchor="middle">
							<Rect
								x={x - width / 2}
								y={y - labelHeight / 2}
								width={width}
								height={labelHeight}
								rx={labelHeight / 2}
								fill={colors.card}
							/>
							<Text x={x} y={y + 4} fill={kind === "stop" ? colors.text : colors.hint}>
								{text}
							</Text>
						</G>
					))}
					<ScaleBar viewport={viewport} />
				</G>
			)}
		</Svg>
	);
}
