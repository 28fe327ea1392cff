import * as eva from "@eva-design/eva";

import { fonts } from "./app-theme";

const mapping = eva.mapping as {
	version: number;
	strict: Record<string, string | number>;
	components: Record<"Button" | "Text", never>;
};
const { Button, Text } = mapping.components;

const typeScale = {
	"heading-4": [24, fonts.bold],
	"heading-6": [18, fonts.semibold],
	"subtitle-1": [15, fonts.semibold],
	"subtitle-2": [13, fonts.semibold],
	"paragraph-1": [15, fonts.regular],
	"paragraph-2": [13, fonts.regular],
} as const;

// Each weight is a font of its own. Asking Android for a bolder one would bring the system font.
const typeTokens = Object.entries(typeScale).flatMap(
	([name, [size, family]]): [string, string | number][] => [
		[`text-${name}-font-size`, size],
		[`text-${name}-font-family`, family],
		[`text-${name}-font-weight`, "normal"],
	],
);

export const appMapping = {
	...mapping,
	strict: {
		...mapping.strict,
		"text-font-family": fonts.regular,
		...Object.fromEntries(typeTokens),
	},
	// Eva compiles every variant of every component at launch, so it gets only those in use.
	components: { Button, Text },
};
