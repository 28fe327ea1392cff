import * as eva from "@eva-design/eva";
import { createContext, use } from "react";
import { useColorScheme } from "react-native";

const inBothThemes = {
	brand: "#1C2C7B",
	onBrand: "#FFFFFF",
	onBrandHint: "#C9D3F7",
	accent: "#F2B233",
	onAccent: "#222B45",
	waitingFill: "#FFF3D6",
	onWaiting: "#7A5200",
	doneFill: "#E4F4E4",
	onDone: "#197519",
	refusedFill: "#FDE8EE",
	onRefused: "#B12048",
	backdrop: "#10142699",
};

const light = {
	...inBothThemes,
	primary: "#1C2C7B",
	primaryPressed: "#142169",
	onPrimary: "#FFFFFF",
	tint: "#E8ECFB",
	background: "#F7F9FC",
	card: "#FFFFFF",
	muted: "#EDF1F7",
	line: "#E4E9F2",
	text: "#222B45",
	hint: "#5B6785",
	fieldBorder: "#8490AB",
	waiting: "#7A5200",
	done: "#197519",
	refused: "#B12048",
	refusedPressed: "#8E1438",
};

const dark: typeof light = {
	...inBothThemes,
	primary: "#A7B7F1",
	primaryPressed: "#C9D3F7",
	onPrimary: "#101426",
	tint: "#2E3A59",
	background: "#151A30",
	card: "#222B45",
	muted: "#2E3A59",
	line: "#2E3A59",
	text: "#FFFFFF",
	hint: "#A9B4CC",
	fieldBorder: "#8490AB",
	waiting: "#F5C969",
	done: "#7FD88A",
	refused: "#FF9DB5",
	refusedPressed: "#FFC2D1",
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

/** Theme keys for `StyleService.create`, such as `backgroundColor: color.card`. */
export const color = Object.fromEntries(
	Object.keys(light).map((name) => [name, `purser-${name}`]),
) as Palette;

/** For the root component, so that the app has one Appearance subscription and not one per Text. */
export const useSystemPalette = (): Palette => (useColorScheme() === "dark" ? dark : light);
export const PaletteContext = createContext(light);

/** The colours themselves, for props that aren't styles. */
export const useColors = (): Palette => use(PaletteContext);
export const useIsDarkTheme = (): boolean => useColors() === dark;

/** Printed pages are light whatever the phone's theme. */
export const paperColors: Palette = light;

export const fonts = {
	regular: "OpenSans_400Regular",
	semibold: "OpenSans_600SemiBold",
	bold: "OpenSans_700Bold",
};
export const radius = { field: 8, card: 10, pill: 999 };
export const screenEdge = 16;
export const touchTarget = 44;
/** Keeps content to a readable column on a tablet. */
export const contentColumn = { width: "100%", maxWidth: 720, alignSelf: "center" } as const;

/** Eva's tokens for a status's filled and outlined controls, in each state. */
function evaStatus(status: string, resting: string, pressed: string, palette: Palette) {
	const tokens: Record<string, string> = { [`color-${status}-500`]: resting };
	for (const state of ["default", "focus", "hover", "active", "disabled"]) {
		const touched = state === "hover" || state === "active";
		const fill = state === "disabled" ? palette.muted : touched ? pressed : resting;
		tokens[`color-${status}-${state}`] = fill;
		tokens[`color-${status}-${state}-border`] = fill;
		tokens[`color-${status}-transparent-${state}`] = touched ? palette.muted : palette.card;
		tokens[`color-${status}-transparent-${state}-border`] = fill;
	}
	return tokens;
}

export const evaThemeOf = (palette: Palette): Record<string, string> => ({
	...((palette === dark ? eva.dark : eva.light) as Record<string, string>),
	...evaStatus("primary", palette.primary, palette.primaryPressed, palette),
	...evaStatus("danger", palette.refused, palette.refusedPressed, palette),
	"text-control-color": palette.onPrimary,
	// Eva's own greys fall short of 4.5:1.
	"text-hint-color": palette.hint,
	"text-disabled-color": palette.hint,
	...Object.fromEntries(
		Object.entries(palette).map(([name, value]) => [color[name as ColorName], value]),
	),
});
