import type { Area } from "../../app/area";

declare module "../../navigation/stack-params" {
	interface StackParams {
		BusMode: undefined;
	}
}

export const commuteArea: Area = { screens: {} };
