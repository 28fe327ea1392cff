import { actsAs, routes, type SupplyItem } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
	Card,
	Figures,
	FormSheet,
	Loaded,
	MenuSheet,
	Notice,
	Row,
	ScrollScreen,
	showDone,
	useRouteForm,
} from "../../components";
import { Movements } from "../../layouts/supplies/movements.component";
import { supplyGlyphs } from "../../layouts/supplies/supply-icons";
import { formatNumber, joinParts } from "../../locales/format";
import { type SceneProps, useStackNavigation } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";
import { useMembership } from "../../store/session";

function ArchiveSheet({ item: { id, name }, onClose }: { item: SupplyItem; onClose: () => void }) {
	const { t } = useTranslation("supplies");
	const navigation = useStackNavigation();
	const form = useRouteForm(routes.archiveSupplyItem, {
		params: { id },
		onDone() {
			onClose();
			showDone(t("item.archived", { name }));
			navigation.goBack();
		},
	});
	return (
		<FormSheet
			title={t("item.archiveTitle", { name })}
			text={t("item.archiveText")}
			form={form}
			submitLabel={t("item.archive")}
			danger
			onClose={onClose}
		/>
	);
}

export function ItemScene({ route: { params }, navigation }: SceneProps<"SupplyItem">) {
	const { t } = useTranslation(["supplies", "common"]);
	const keepsStore = actsAs(useMembership().member, "storekeeper");
	const query = useRecord(routes.getSupplyItem, { params });
	const [sheet, setSheet] = useState<"menu" | "archive">();
	const closeSheet = () => setSheet(undefined);

	return (
		<Loaded query={query} title={t("item.title")}>
			{(item) => (
				<ScrollScreen
					title={t("item.title")}
					query={query}
					headerButtons={[
						keepsStore &&
							!item.archived && {
								icon: "dots-vertical",
								label: t("common:moreActions"),
								onPress: () => setSheet("menu"),
							},
					]}
				>
					{item.archived && <Notice tone="neutral" icon="archive-outline" title={t("gone")} />}
					<Card>
						<Row
							flush
							icon={supplyGlyphs[item.icon]}
							title={item.name}
							subtitle={joinParts(item.code, t(`category.${item.category}`), item.unit)}
						/>
						<Figures
							figures={[
								{ value: formatNumber(item.stock), label: t("item.stock") },
								{ value: formatNumber(item.awaitingPickup), label: t("item.awaitingPickup") },
							]}
						/>
					</Card>
					{keepsStore && <Movements itemId={item.id} />}
					{sheet === "menu" && (
						<MenuSheet
							title={item.name}
							onClose={closeSheet}
							items={[
								{
									icon: "pencil-outline",
									label: t("item.edit"),
									onPress: () => navigation.navigate("EditSupplyItem", params),
								},
								{
									icon: "archive-outline",
									label: t("item.archive"),
									danger: true,
									onPress: () => setSheet("archive"),
								},
							]}
						/>
					)}
					{sheet === "archive" && <ArchiveSheet item={item} onClose={closeSheet} />}
				</ScrollScreen>
			)}
		</Loaded>
	);
}
