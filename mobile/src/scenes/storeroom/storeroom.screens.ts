import type { Screens } from "../../navigation/stack-params";
import { ArchivedItemsScene } from "./archived-items.component";
import { CountScene } from "./count.component";
import { DeliveryScene } from "./delivery.component";
import { LabelsScene } from "./labels.component";
import { PickupsScene, ScanPickupScene } from "./pickups.component";
import { ScanToCountScene, StocktakeScene } from "./stocktake.component";
import { StoreroomScene } from "./storeroom.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		Storeroom: undefined;
		SupplyPickups: { view?: "waiting" | "collected" } | undefined;
		ScanSupplyPickup: undefined;
		ReceiveSupplies: { itemId?: string; createdItemId?: string } | undefined;
		Stocktake: undefined;
		ScanToCount: undefined;
		CountSupplyItem: { id: string };
		ShelfLabels: undefined;
		ArchivedSupplyItems: undefined;
	}
}

export const storeroomScreens: Screens = {
	Storeroom: { component: StoreroomScene, path: "storeroom" },
	SupplyPickups: { component: PickupsScene, path: "storeroom/pickups" },
	ScanSupplyPickup: { component: ScanPickupScene, path: "storeroom/pickups/scan" },
	ReceiveSupplies: { component: DeliveryScene, path: "storeroom/receive" },
	Stocktake: { component: StocktakeScene, path: "storeroom/stocktake" },
	ScanToCount: { component: ScanToCountScene, path: "storeroom/stocktake/scan" },
	CountSupplyItem: { component: CountScene, path: "storeroom/count/:id" },
	ShelfLabels: { component: LabelsScene, path: "storeroom/labels" },
	ArchivedSupplyItems: { component: ArchivedItemsScene, path: "storeroom/archived" },
};
