import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { contentColumn, screenEdge } from "../../app/app-theme";
import type { Query } from "../../store/queries";
import { Pending } from "../feedback/skeleton.component";
import { FormScrollView } from "./form-scroll-view.component";
import { Screen, type ScreenProps } from "./screen.component";
import { usePullToRefresh } from "./use-pull-to-refresh";

interface ScrollScreenProps extends ScreenProps {
	/** Scrolls with the content, from edge to edge. */
	hero?: ReactNode;
}

/** Stacked cards. */
export function ScrollScreen({ hero, children, ...screen }: PropsWithChildren<ScrollScreenProps>) {
	return (
		<Screen {...screen}>
			<FormScrollView tabIndex={0} refreshControl={usePullToRefresh(screen.query)}>
				{hero}
				<View style={styles.content}>{children}</View>
			</FormScrollView>
		</Screen>
	);
}

interface LoadedProps<Data> {
	query: Query<Data>;
	/** For the header until the data is here. */
	title: string;
	children: (data: Data) => ReactNode;
}

/** Shows a loading or failed screen until there is data, and then the screen made from it. */
export function Loaded<Data>({ query, title, children }: LoadedProps<Data>) {
	if (query.data !== undefined) return children(query.data);
	return (
		<Screen title={title}>
			<Pending query={query} />
		</Screen>
	);
}

const styles = StyleSheet.create({ content: { ...contentColumn, gap: 12, padding: screenEdge } });
