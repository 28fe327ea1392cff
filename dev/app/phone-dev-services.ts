import type { DeviceServices } from "@purser/mobile/src/services/device-services";
import { phoneServices } from "@purser/mobile/src/services/phone-services";

import { apiUrl } from "./api-url";
import { createPollingNotifier } from "./polling-notifier";

export const phoneDevServices: DeviceServices = {
	...phoneServices,
	apiUrl,
	createNotifier: createPollingNotifier,
};
