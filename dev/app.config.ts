import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { config as production } from "../mobile/app.config";

/** The production config, with its assets found from here, and with the browser added. */
const config: ExpoConfig = {
	...(JSON.parse(JSON.stringify(production).replaceAll('"./', '"../mobile/')) as ExpoConfig),
	platforms: ["ios", "android", "web"],
	web: { favicon: "../mobile/src/assets/icon.png" },
};

export default config;
