import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { useAreas } from "../../app/area";
import { ScrollScreen } from "../../components";
import { Greeting } from "../../layouts/home/greeting.component";
import { PromptCard } from "../../layouts/home/prompt-card.component";
import { TileGrid } from "../../layouts/home/tile-grid.component";
import { useRecord } from "../../store/queries";
import { isFor, useMembership } from "../../store/session";

export function HomeScene() {
	const { t } = useTranslation("home");
	const membership = useMembership();
	const areas = useAreas();
	const query = useRecord(routes.getHome);
	const home = query.data;
	const tiles = areas.flatMap((area) => area.tiles ?? []).filter((tile) => isFor(membership, tile));

	return (
		<ScrollScreen query={query} hero={<Greeting {...membership} />}>
			<PromptCard query={query} />
			<TileGrid title={t("work")} tiles={tiles.filter((tile) => tile.roles)} home={home} />
			<TileGrid title={t("services")} tiles={tiles.filter((tile) => !tile.roles)} home={home} />
			{home &&
				areas.map(
					({ HomeSection }, index) => HomeSection && <HomeSection key={index} home={home} />,
				)}
		</ScrollScreen>
	);
}
