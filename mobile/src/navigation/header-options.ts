import { fonts } from "../app/app-theme";

/** The stack and the tabs draw the same header. */
export const headerOptions = {
	headerTitleAlign: "center",
	headerShadowVisible: false,
	headerTitleStyle: { fontFamily: fonts.semibold, fontSize: 18 },
} as const;
