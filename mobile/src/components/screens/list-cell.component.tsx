import { createContext, use, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

export const ItemCountContext = createContext(0);

/**
 * FlashList's cell container. Layout events are asynchronous, and FlashList throws on one whose
 * `index` has since been removed from the list, so those events are dropped.
 */
export function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
	const isInList = index < use(ItemCountContext);
	const layoutHandlerRef = useRef<ViewProps["onLayout"]>(undefined);
	useLayoutEffect(() => {
		layoutHandlerRef.current = isInList ? onLayout : undefined;
		return () => {
			layoutHandlerRef.current = undefined;
		};
	}, [isInList, onLayout]);

	return <View {...viewProps} onLayout={(event) => layoutHandlerRef.current?.(event)} />;
}
