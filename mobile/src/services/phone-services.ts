import { secureTokenStore } from "./api/secure-token-store.service";
import type { DeviceServices } from "./device-services";

/** The real services of an iPhone or an Android phone. */
export const phoneServices: Omit<DeviceServices, "apiUrl"> = {
	tokenStore: secureTokenStore,
};
