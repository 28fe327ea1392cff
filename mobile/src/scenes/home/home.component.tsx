import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { useAreas } from "../../app/area";
import { Row, RowCard, ScrollScreen } from "../../components";
import { failureText } from "../../components/feedback/failure-text";
import { Greeting } from "../../layouts/home/greeting.component";
import { TileGrid } from "../../layouts/home/tile-grid.component";
import { useOpen } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";
import { isFor, useMembership } from "../../store/session";

export function HomeScene() {
	const { t } = useTranslation("home");
	const membership = useMembership();
	const areas = useAreas();
	const open = useOpen();
	const query = useRecord(routes.getHome);
	const { data: home, failure } = query;

	const prompts = home && areas.flatMap((area) => area.prompts?.(home) ?? []);
	const tiles = areas.flatMap((area) => area.tiles ?? []).filter((tile) => isFor(membership, tile));

	return (
		<ScrollScreen query={query} hero={<Greeting {...membership} />}>
			<RowCard>
				{prompts?.map(({ key, to, ...row }) => (
					<Row key={key} {...row} onPress={() => open(to)} />
				))}
				{prompts?.length === 0 && (
					<Row icon="check-circle-outline" title={t("allClear")} subtitle={t("allClearHint")} />
				)}
				{!home && !failure && <Row icon="timer-sand" title={t("checking")} />}
				{!home && failure && (
					<Row
						icon="refresh"
						title={failureText(failure)}
						subtitle={t("tapToRetry")}
						onPress={() => void query.reload()}
					/>
				)}
			</RowCard>
			<TileGrid title={t("services")} tiles={tiles.filter((tile) => !tile.roles)} home={home} />
			<TileGrid title={t("work")} tiles={tiles.filter((tile) => tile.roles)} home={home} />
			{home &&
				areas.map(
					({ HomeSection }, index) => HomeSection && <HomeSection key={index} home={home} />,
				)}
		</ScrollScreen>
	);
}
