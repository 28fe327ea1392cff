import type { Screens } from "../../navigation/stack-params";
import { CountScene } from "./count.component";
import { DeliveryScene } from "./delivery.component";
import { LabelsScene } from "./labels.component";
import { PickupsScene, ScanPickupScene } from "./pickups.component";
import { StoreroomScene } from "./storeroom.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		Storeroom: undefined;
		SupplyPickups: { view?: "waiting" | "collected" } | undefined;
		ScanSupplyPickup: undefined;
		ReceiveSupplies: { itemId: string } | undefined;
		CountSupplyItem: { id: string };
		ShelfLabels: undefined;
	}
}

export const storeroomScreens: Screens = {
	Storeroom: { component: StoreroomScene, path: "storeroom" },
	SupplyPickups: { component: PickupsScene, path: "storeroom/pickups" },
	ScanSupplyPickup: { component: ScanPickupScene, path: "storeroom/pickups/scan" },
	ReceiveSupplies: { component: DeliveryScene, path: "storeroom/receive" },
	CountSupplyItem: { component: CountScene, path: "storeroom/count/:id" },
	ShelfLabels: { component: LabelsScene, path: "storeroom/labels" },
};
