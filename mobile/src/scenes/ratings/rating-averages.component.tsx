import { type ModuleName, type RatingType, ratingTypes, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "../../app/app-icons-pack";
import { ListScreen, Row, RowFigure, TopTabs } from "../../components";
import { Stars } from "../../components/rating/stars.component";
import { formatAverage } from "../../layouts/ratings/star-spread.component";
import { formatNumber } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";
import { useMembership } from "../../store/session";

const groups: Record<RatingType, { icon: IconName; modules: ModuleName[] }> = {
	bus: { icon: "bus", modules: ["commute"] },
	car: { icon: "car-outline", modules: ["cars"] },
	driver: { icon: "steering", modules: ["commute", "cars"] },
	repair: { icon: "wrench-outline", modules: ["repairs"] },
};

export function RatingAveragesScene({ navigation }: SceneProps<"RatingAverages">) {
	const { t } = useTranslation("ratings");
	const { enabledModules } = useMembership().org;
	const tabs = ratingTypes
		.filter((type) => groups[type].modules.some((module) => enabledModules.includes(module)))
		.map((value) => ({ value, label: t(`by.${value}`) }));
	const [by, setBy] = useState(tabs[0]?.value ?? "bus");
	const list = useList(routes.listRatingAverages, { query: { by } });

	return (
		<ListScreen
			title={t("title")}
			top={<TopTabs tabs={tabs} value={by} onChange={setBy} />}
			list={list}
			renderItem={({ id, name, average, count }) => (
				<Row
					icon={groups[by].icon}
					title={name}
					subtitle={<Stars value={average} />}
					trailing={
						<RowFigure
							value={formatAverage(average)}
							note={t("count", { count, shown: formatNumber(count) })}
						/>
					}
					onPress={() => navigation.navigate("RatingComments", { by, subjectId: id })}
				/>
			)}
			empty={{ icon: "star-outline", title: t("empty.title"), text: t("empty.text") }}
		/>
	);
}
