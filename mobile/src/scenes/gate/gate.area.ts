import type { RunKey } from "@purser/contract";
import { t } from "i18next";

import type { Area } from "../../app/area";
import { GateScene } from "./gate.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		Gate: Partial<RunKey> | undefined;
	}
}

export const gateArea: Area = {
	screens: { Gate: { component: GateScene, path: "gate" } },
	tiles: [
		{
			module: ["commute", "visitors"],
			roles: ["guard", "driver"],
			icon: "qrcode-scan",
			label: () => t("gate:title"),
			to: ["Gate"],
		},
	],
};
