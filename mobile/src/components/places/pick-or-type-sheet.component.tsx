import { useTranslation } from "react-i18next";

import { Button } from "../basics/button.component";
import type { Search } from "../forms/search-field.component";
import { PagedList, type PagedListProps } from "../screens/paged-list.component";
import { Sheet } from "../sheets/sheet.component";

interface PickOrTypeSheetProps<Item> extends PagedListProps<Item> {
	title: string;
	search: Search;
	onTyped: (label: string) => void;
	onClose: () => void;
}

/** A searchable choice in which the words searched for can also be the answer. */
export function PickOrTypeSheet<Item extends { id: string }>(props: PickOrTypeSheetProps<Item>) {
	const { title, onTyped, onClose, ...list } = props;
	const { t } = useTranslation("places");
	const label = list.search.q;
	const footer = label !== "" && (
		<Button look="outline" label={t("field.useTyped", { label })} onPress={() => onTyped(label)} />
	);
	return (
		<Sheet title={title} tall footer={footer} onClose={onClose}>
			<PagedList {...list} />
		</Sheet>
	);
}
