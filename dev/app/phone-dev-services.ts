import type { DeviceServices } from "@purser/mobile/src/services/device-services";
import { phoneServices } from "@purser/mobile/src/services/phone-services";

import { apiUrl } from "./api-url";

export const phoneDevServices: DeviceServices = { ...phoneServices, apiUrl };
