import Constants from "expo-constants";
import { Linking, Platform } from "react-native";

import { PlainMap } from "../../components/maps/plain-map.component";
import { StreetMap } from "../../components/maps/street-map.component";
import type { Maps } from "./maps";
import { currentPosition, watchPosition } from "./phone-position.service";

// Without a key, Google's map crashes the app as it mounts. Apple's needs none.
const hasStreetMap =
	Platform.OS === "ios" || Constants.expoConfig?.extra?.hasAndroidMapKey === true;

export const phoneMaps: Maps = {
	View: hasStreetMap ? StreetMap : PlainMap,
	currentPosition,
	watchPosition,
	openSettings: () => void Linking.openSettings(),
};
