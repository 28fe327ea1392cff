import Constants from "expo-constants";
import { Platform } from "react-native";

import { devApiPort } from "../server/port";

function defaultApiUrl() {
	if (Platform.OS !== "web") {
		return `http://${Constants.expoConfig?.hostUri?.split(":")[0]}:${devApiPort}`;
	}
	// Browser tests each run a server of their own, and leave its address here.
	return localStorage.getItem("dev.apiUrl") ?? `http://${location.hostname}:${devApiPort}`;
}

export const apiUrl = String(process.env.EXPO_PUBLIC_API_URL ?? defaultApiUrl());
