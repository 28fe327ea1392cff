import { createContext, use } from "react";

import type { ApiClient } from "./api/api-client.service";
import type { DeviceServices } from "./device-services";
import type { TripTracking } from "./trips/trip-tracking.service";

export interface Services extends DeviceServices {
	client: ApiClient;
	tracking: TripTracking;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
	const services = use(ServicesContext);
	if (!services) throw new Error("useServices needs the provider that createApp mounts.");
	return services;
}
