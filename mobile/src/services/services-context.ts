import { createContext, use } from "react";

import type { ApiClient } from "./api/api-client.service";
import type { DeviceServices } from "./device-services";

export interface Services extends DeviceServices {
	client: ApiClient;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
	const services = use(ServicesContext);
	if (!services) throw new Error("useServices needs the provider that createApp mounts.");
	return services;
}
