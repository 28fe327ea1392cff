import { tokenStoreIn } from "@purser/mobile/src/services/api/token-store";
import type { DeviceServices } from "@purser/mobile/src/services/device-services";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { apiUrl } from "../api-url";

/** What stands in for a phone's services in a browser. */
export const browserServices: DeviceServices = {
	apiUrl,
	tokenStore: tokenStoreIn(AsyncStorage),
};
