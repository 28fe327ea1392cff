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
}
