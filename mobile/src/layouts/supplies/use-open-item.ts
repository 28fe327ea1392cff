import { routes, type SupplyItem } from "@purser/contract";

import { useStackNavigation } from "../../navigation/stack-params";
import { recordArrived } from "../../store/queries";
import { useAppDispatch } from "../../store/store";

/** Opens a screen on an item that is already in hand, in place of an older copy in the cache. */
export function useOpenItem(screen: "SupplyItem" | "CountSupplyItem"): (item: SupplyItem) => void {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	return (item) => {
		const params = { id: item.id };
		dispatch(recordArrived(routes.getSupplyItem, { params }, item));
		navigation.navigate(screen, params);
	};
}
