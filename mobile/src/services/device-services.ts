import type { TokenStore } from "./api/token-store";

/** Everything through which the app touches the outside world. An entry point hands it in. */
export interface DeviceServices {
	apiUrl: string;
	tokenStore: TokenStore;
}
