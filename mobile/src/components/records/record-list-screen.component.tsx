import type { AddressOf } from "@purser/contract";
import type { PropsWithChildren } from "react";

import { type Read, useList } from "../../store/queries";
import { useSearch } from "../forms/search-field.component";
import { ListScreen } from "../screens/list-screen.component";
import type { PagedListProps } from "../screens/paged-list.component";
import type { ScreenProps } from "../screens/screen.component";
import type { RecordOf } from "../sheets/record-sheet.component";

interface RecordListScreenProps<R extends Read>
	extends Omit<PagedListProps<RecordOf<R>>, "list" | "search">, Omit<ScreenProps, "query"> {
	route: R;
	address?: AddressOf<R>;
	/** Left out for a route that takes no `q`. */
	searchLabel?: string;
	/** The plus in the header, and the empty list's main button. `false` for those who may not. */
	create: { label: string; onPress: () => void } | false;
}

/** The records of a list route, with search and a way to add one. */
export function RecordListScreen<R extends Read>(
	props: PropsWithChildren<RecordListScreenProps<R>>,
) {
	const { route, address, searchLabel, create, headerButtons = [], empty, ...screen } = props;
	const search = useSearch(searchLabel ?? "");
	const { params, query } = (address ?? {}) as { params?: object; query?: object };
	const list = useList<Read>(route, { params, query: { ...query, q: search.q } } as never);
	const nothingToSearch = list.data?.length === 0 && !search.q;

	return (
		<ListScreen
			{...screen}
			list={list}
			search={searchLabel && !nothingToSearch ? search : undefined}
			headerButtons={[create && { icon: "plus", ...create }, ...headerButtons]}
			empty={{ ...empty, buttons: [create, ...(empty.buttons ?? [])] }}
		/>
	);
}
