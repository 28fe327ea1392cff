import type { PropsWithChildren } from "react";

import { PagedList, type PagedListProps } from "./paged-list.component";
import { Screen, type ScreenProps } from "./screen.component";

/** A screen that is one list. Its children are its sheets. */
export function ListScreen<Item extends { id: string }>(
	props: PropsWithChildren<PagedListProps<Item> & Omit<ScreenProps, "query">>,
) {
	const { title, headerButtons, top, footer, children, ...list } = props;
	return (
		<Screen title={title} headerButtons={headerButtons} top={top} footer={footer} query={list.list}>
			<PagedList {...list} />
			{children}
		</Screen>
	);
}
