import { useState } from "react";
import { RefreshControl } from "react-native";

import { useColors } from "../../app/app-theme";
import type { Query } from "../../store/queries";

export function usePullToRefresh(query: Query<unknown> | undefined) {
	const { primary, card } = useColors();
	const [refreshing, setRefreshing] = useState(false);
	if (!query) return undefined;

	const refresh = () => {
		setRefreshing(true);
		void query.reload().finally(() => setRefreshing(false));
	};
	return (
		<RefreshControl
			refreshing={refreshing}
			onRefresh={refresh}
			tintColor={primary}
			colors={[primary]}
			progressBackgroundColor={card}
		/>
	);
}
