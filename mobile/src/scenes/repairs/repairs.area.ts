import type { Area } from "../../app/area";

declare module "../../navigation/stack-params" {
	interface StackParams {
		NewRepair: { buildingId?: string; point?: string } | undefined;
	}
}

export const repairsArea: Area = { screens: {} };
