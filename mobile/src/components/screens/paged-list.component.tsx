import { FlashList } from "@shopify/flash-list";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { type ReactElement, type ReactNode, useCallback, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { contentColumn, screenEdge, useColors } from "../../app/app-theme";
import type { ListQuery } from "../../store/queries";
import { cardSurface, Divider } from "../basics/card.component";
import { EmptyState, type EmptyStateProps } from "../feedback/empty-state.component";
import { Pending, Skeleton } from "../feedback/skeleton.component";
import { type Search, SearchField } from "../forms/search-field.component";
import { ItemCountContext, ListCell } from "./list-cell.component";
import { usePullToRefresh } from "./use-pull-to-refresh";

export interface PagedListProps<Item> {
	list: ListQuery<Item>;
	/** Usually a `Row`. Rows are recycled, so they keep no state of their own. */
	renderItem: (item: Item) => ReactElement;
	empty: EmptyStateProps;
	search?: Search;
	/** Scrolls with the list, above its first row. */
	header?: ReactNode;
	/** A card for each item, in place of one card of rows. */
	separateCards?: boolean;
}

// Anchoring would keep the old first row in position, and hide a new one above it.
const scrollAnchoring = { disabled: true };

const keyOf = (item: { id: string }) => item.id;

/** A list that pages as it scrolls, with its loading, failed, empty and no-match states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
	const { list, renderItem, empty, search, header, separateCards } = props;
	const { t } = useTranslation();
	const styles = useStyleSheet(themedStyles);
	const { primary } = useColors();
	const refreshControl = usePullToRefresh(list);
	const items = list.data;
	const itemCount = items?.length;
	// Rows mount in a background render, so that they never delay a screen's first frame.
	const canMountRows = useDeferredValue(items !== undefined, false);

	// FlashList re-renders every mounted cell when this function changes.
	const renderCell = useCallback(
		({ item, index }: { item: Item; index: number }) => {
			const joinsPrevious = !separateCards && index > 0;
			const joinsNext = !separateCards && index + 1 !== itemCount;
			return (
				<View style={[styles.column, !joinsNext && styles.spaceBelow]}>
					<View
						style={[styles.cell, joinsPrevious && styles.openTop, joinsNext && styles.openBottom]}
					>
						{renderItem(item)}
						{joinsNext && <Divider />}
					</View>
				</View>
			);
		},
		[renderItem, separateCards, itemCount, styles],
	);

	return (
		<ItemCountContext value={itemCount ?? 0}>
			{search && (
				<View style={[styles.column, styles.search]}>
					<SearchField search={search} />
				</View>
			)}
			{items === undefined ? (
				<Pending query={list} />
			) : items.length === 0 ? (
				search?.q ? (
					<EmptyState
						icon="magnify"
						title={t("noMatches")}
						text={t("noMatchesHint", { words: search.q })}
					/>
				) : (
					<EmptyState {...empty} />
				)
			) : !canMountRows ? (
				<Skeleton />
			) : (
				<FlashList
					tabIndex={0}
					data={items}
					renderItem={renderCell}
					CellRendererComponent={ListCell}
					keyExtractor={keyOf}
					keyboardShouldPersistTaps="handled"
					refreshControl={refreshControl}
					onEndReached={list.loadMore}
					onEndReachedThreshold={2}
					maintainVisibleContentPosition={scrollAnchoring}
					ListHeaderComponent={
						<View
							style={[
								styles.column,
								styles.header,
								!search && styles.spaceAbove,
								!!header && styles.spaceBelow,
							]}
						>
							{header}
						</View>
					}
					ListFooterComponent={
						list.loadMore && !list.failure ? (
							<ActivityIndicator
								color={primary}
								aria-label={t("loading")}
								style={styles.spaceBelow}
							/>
						) : null
					}
				/>
			)}
		</ItemCountContext>
	);
}

const themedStyles = StyleService.create({
	column: { ...contentColumn, paddingHorizontal: screenEdge },
	search: { paddingTop: screenEdge, paddingBottom: 12 },
	header: { gap: 12 },
	spaceAbove: { paddingTop: screenEdge },
	spaceBelow: { paddingBottom: 12 },
	cell: cardSurface,
	openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
	openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
