import type { AddressOf } from "@purser/contract";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { type ItemOf, type Read, useList } from "../../store/queries";
import { Row } from "../basics/row.component";
import type { EmptyStateProps } from "../feedback/empty-state.component";
import { useSearch } from "../forms/search-field.component";
import { PagedList } from "../screens/paged-list.component";
import { Sheet, type SheetProps } from "./sheet.component";

export type RecordOf<R> = ItemOf<R> & { id: string };

/** Where the choices come from: a list route that takes `q`. */
export interface RecordSource<R extends Read> {
	route: R;
	address?: AddressOf<R>;
	describe: (
		record: RecordOf<R>,
	) => Pick<ComponentProps<typeof Row>, "title" | "subtitle" | "icon" | "leading">;
	empty?: EmptyStateProps;
}

interface RecordSheetProps<R extends Read> extends Pick<
	SheetProps,
	"title" | "onClose" | "footer"
> {
	source: RecordSource<R>;
	chosenIds: readonly unknown[];
	onPick: (record: RecordOf<R>) => void;
}

/** A long choice, searched and paged on the server. */
export function RecordSheet<R extends Read>({
	source,
	chosenIds,
	onPick,
	...sheet
}: RecordSheetProps<R>) {
	const { t } = useTranslation();
	const search = useSearch(t("search"));
	const { params, query } = (source.address ?? {}) as { params?: object; query?: object };
	const list = useList<Read>(source.route, { params, query: { ...query, q: search.q } } as never);
	return (
		<Sheet {...sheet} tall>
			<PagedList<RecordOf<R>>
				list={list}
				search={search}
				renderItem={(record) => (
					<Row
						{...source.describe(record)}
						checked={chosenIds.includes(record.id)}
						onPress={() => onPick(record)}
					/>
				)}
				empty={
					source.empty ?? {
						icon: "format-list-bulleted",
						title: t("nothingToChoose"),
						text: t("nothingToChooseHint"),
					}
				}
			/>
		</Sheet>
	);
}
