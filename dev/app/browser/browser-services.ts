import "./barcode-decoder";

import { tokenStoreIn } from "@purser/mobile/src/services/api/token-store";
import type { DeviceServices } from "@purser/mobile/src/services/device-services";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { apiUrl } from "../api-url";
import { createPollingNotifier } from "../polling-notifier";
import { browserDocuments } from "./documents";
import { browserPhotos } from "./photos";
import { browserMaps } from "./maps";
import { browserTripLocation } from "./trip-location";

/** What stands in for a phone's services in a browser. */
export const browserServices: DeviceServices = {
	apiUrl,
	documents: browserDocuments,
	photos: browserPhotos,
	maps: browserMaps,
	tripLocation: browserTripLocation,
	createNotifier: createPollingNotifier,
	tokenStore: tokenStoreIn(AsyncStorage),
};
