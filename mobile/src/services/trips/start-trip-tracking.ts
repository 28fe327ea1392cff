import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { t } from "i18next";

import type { ApiClient } from "../api/api-client.service";
import type { TripLocation } from "./trip-location";
import { createTripTracking, type TripTracking } from "./trip-tracking.service";

/** Joins the recorder to the device, and defines the background task. Location stays off. */
export function startTripTracking(location: TripLocation, client: ApiClient): TripTracking {
	const tracking = createTripTracking({
		client,
		storage: AsyncStorage,
		now: () => Date.now(),
		newId: randomUUID,
		startLocation: () =>
			location.start({ title: t("trips:service.title"), text: t("trips:live.privacy") }),
		stopLocation: location.stop,
	});
	location.listen(tracking.onFixes);
	return tracking;
}
