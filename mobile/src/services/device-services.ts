import type { ApiClient } from "./api/api-client.service";
import type { Notifier } from "./notifier";
import type { TokenStore } from "./api/token-store";
import type { Documents } from "./documents/documents";
import type { Photos } from "./photos/photos";
import type { Maps } from "./maps/maps";
import type { TripLocation } from "./trips/trip-location";

/** Everything through which the app touches the outside world. An entry point hands it in. */
export interface DeviceServices {
	apiUrl: string;
	documents: Documents;
	photos: Photos;
	maps: Maps;
	tripLocation: TripLocation;
	tokenStore: TokenStore;
	/** Absent in production, where there is no push service and people hear of things by mail. */
	createNotifier?: (client: ApiClient) => Notifier;
}
