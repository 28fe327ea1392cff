import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Inline, ListScreen, Row, Text } from "../../components";
import { Stars } from "../../components/rating/stars.component";
import { StarSpread } from "../../layouts/ratings/star-spread.component";
import { formatAgo } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";

export function RatingCommentsScene({ route: { params: query } }: SceneProps<"RatingComments">) {
	const { t } = useTranslation("ratings");
	const rated = useList(routes.listRatingAverages, { query }).data?.[0];
	return (
		<ListScreen
			title={rated?.name ?? t("title")}
			list={useList(routes.listRatings, { query })}
			header={rated && <StarSpread rated={rated} />}
			renderItem={({ authorName, stars, comment, createdAt }) => (
				<Row
					title={authorName}
					subtitle={
						<>
							<Inline>
								<Stars value={stars} />
								<Text variant="caption">{formatAgo(createdAt)}</Text>
							</Inline>
							{!!comment && <Text selectable>{comment}</Text>}
						</>
					}
				/>
			)}
			empty={{ icon: "star-outline", title: t("empty.title"), text: t("empty.text") }}
		/>
	);
}
