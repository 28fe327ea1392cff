import { actsAs, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
	Card,
	Figures,
	Loaded,
	MenuSheet,
	Notice,
	RemoveSheet,
	Row,
	ScrollScreen,
} from "../../components";
import { Movements } from "../../layouts/supplies/movements.component";
import { supplyGlyphs } from "../../layouts/supplies/supply-icons";
import { formatNumber, joinParts } from "../../locales/format";
import { type SceneProps } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";
import { useMembership } from "../../store/session";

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
					{sheet === "archive" && (
						<RemoveSheet
							route={routes.archiveSupplyItem}
							params={params}
							title={t("item.archiveTitle", { name: item.name })}
							text={t("item.archiveText")}
							submitLabel={t("item.archive")}
							doneText={t("item.archived", { name: item.name })}
							onClose={closeSheet}
						/>
					)}
				</ScrollScreen>
			)}
		</Loaded>
	);
}
