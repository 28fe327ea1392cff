import { secureTokenStore } from "./api/secure-token-store.service";
import type { DeviceServices } from "./device-services";
import { phoneDocuments } from "./documents/phone-documents.service";
import { phonePhotos } from "./photos/phone-photos.service";
import { phoneMaps } from "./maps/phone-maps.service";
import { phoneTripLocation } from "./trips/phone-trip-location.service";

/** The real services of an iPhone or an Android phone. */
export const phoneServices: Omit<DeviceServices, "apiUrl"> = {
	documents: phoneDocuments,
	photos: phonePhotos,
	maps: phoneMaps,
	tripLocation: phoneTripLocation,
	tokenStore: secureTokenStore,
};
