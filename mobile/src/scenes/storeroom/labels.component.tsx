import { inShelfOrder, routes, type SupplyItem } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ListScreen, Row, Text, useSearch } from "../../components";
import { describeItem } from "../../layouts/storeroom/describe-item";
import { labelsPerSheet } from "../../layouts/storeroom/label-sheets";
import { usePrintLabels } from "../../layouts/storeroom/use-print-labels";
import { useEmptyCatalog } from "../../layouts/supplies/use-empty-catalog";
import { useList } from "../../store/queries";
import { useAction } from "../../store/use-action";

/** The most whole sheets that one page of the list can fill. */
const labelsPerFile = 9 * labelsPerSheet;

export function LabelsScene() {
	const { t } = useTranslation("supplies");
	const search = useSearch(t("searchByShelf"));
	const { q } = search;
	const list = useList(routes.listSupplyItemsByShelf, { query: { q } });
	const printer = usePrintLabels();
	const emptyState = useEmptyCatalog();

	const [ticked, setTicked] = useState<SupplyItem[]>([]);
	const isTicked = (label: SupplyItem) => ticked.some(({ id }) => id === label.id);
	const toggle = (label: SupplyItem) =>
		setTicked(isTicked(label) ? ticked.filter(({ id }) => id !== label.id) : [...ticked, label]);

	const [printed, setPrinted] = useState<{ q: string; upTo?: string }>();
	const cursor = printed?.q === q ? printed.upTo : undefined;
	const printAll = useAction(routes.listSupplyItemsByShelf, {
		async onDone({ items, nextCursor }) {
			if (await printer.print(items)) setPrinted({ q, upTo: nextCursor ?? undefined });
		},
	});

	const footer =
		ticked.length > 0 ? (
			<Button
				icon="printer-outline"
				label={t("labels.print", { count: ticked.length })}
				action={{ busy: printer.busy, worksOffline: true }}
				onPress={() => void printer.print(inShelfOrder(ticked))}
			/>
		) : (
			!!list.data?.length && (
				<>
					{!!cursor && (
						<Text variant="caption" centred>
							{t("labels.more", { count: labelsPerFile })}
						</Text>
					)}
					<Button
						icon="printer-outline"
						label={t(cursor ? "labels.printNext" : "labels.printAll")}
						action={printAll}
						onPress={() => printAll.run({ query: { q, cursor, limit: labelsPerFile } })}
					/>
				</>
			)
		);

	return (
		<ListScreen
			title={t("labels.title")}
			search={list.data?.length === 0 && !q ? undefined : search}
			list={list}
			header={<Text variant="caption">{t("labels.hint", { count: labelsPerSheet })}</Text>}
			renderItem={(label) => (
				<Row {...describeItem(label)} checked={isTicked(label)} onPress={() => toggle(label)} />
			)}
			empty={emptyState}
			footer={footer}
		/>
	);
}
