import type { Vehicle } from "@purser/contract";
import { t } from "i18next";

import { joinParts } from "../../locales/format";

export const describeVehicle = ({ model, seats }: Vehicle): string =>
	joinParts(model, t("cars:seats", { count: seats }));
