import { inShelfOrder, routes, type ShelfLabel } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ListScreen, Row, Text, useSearch } from "../../components";
import { labelsPerSheet } from "../../layouts/storeroom/label-sheets";
import { usePrintLabels } from "../../layouts/storeroom/use-print-labels";
import { joinParts } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";
import { useAction } from "../../store/use-action";

/** The most whole sheets that one page of the list can fill. */
const labelsPerFile = 9 * labelsPerSheet;

export function LabelsScene({ navigation }: SceneProps<"ShelfLabels">) {
	const { t } = useTranslation("supplies");
	const search = useSearch(t("labels.search"));
	const { q } = search;
	const list = useList(routes.listShelfLabels, { query: { q } });
	const printer = usePrintLabels();

	const [ticked, setTicked] = useState<ShelfLabel[]>([]);
	const isTicked = (label: ShelfLabel) => ticked.some(({ id }) => id === label.id);
	const toggle = (label: ShelfLabel) =>
		setTicked(isTicked(label) ? ticked.filter(({ id }) => id !== label.id) : [...ticked, label]);

	const [printed, setPrinted] = useState<{ q: string; upTo?: string }>();
	const cursor = printed?.q === q ? printed.upTo : undefined;
	const printAll = useAction(routes.listShelfLabels, {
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
			search={search}
			list={list}
			header={<Text variant="caption">{t("labels.hint", { count: labelsPerSheet })}</Text>}
			renderItem={(label) => (
				<Row
					title={label.name}
					subtitle={joinParts(label.code, label.shelf && t("onShelf", { shelf: label.shelf }))}
					checked={isTicked(label)}
					onPress={() => toggle(label)}
				/>
			)}
			empty={{
				icon: "qrcode",
				title: t("empty.title"),
				text: t("empty.forStorekeeper"),
				buttons: [{ label: t("item.create"), onPress: () => navigation.navigate("NewSupplyItem") }],
			}}
			footer={footer}
		/>
	);
}
