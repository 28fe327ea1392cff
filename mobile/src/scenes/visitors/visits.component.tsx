import { roomUses, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ListScreen, MenuSheet, TopTabs } from "../../components";
import { roomIcons } from "../../layouts/visitors/room-icons";
import { VisitRow } from "../../layouts/visitors/visit-row.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";

const views = ["upcoming", "past"] as const;

export function VisitsScene({ navigation }: SceneProps<"Visits">) {
	const { t } = useTranslation(["visitors", "common"]);
	const [view, setView] = useState<(typeof views)[number]>("upcoming");
	const [menuOpen, setMenuOpen] = useState(false);
	const list = useList(routes.listMyVisits, { query: { view } });
	const invite = { label: t("invite.title"), onPress: () => navigation.navigate("NewVisit") };

	return (
		<ListScreen
			title={t("title")}
			headerButtons={[
				{ icon: "dots-vertical", label: t("common:moreActions"), onPress: () => setMenuOpen(true) },
			]}
			top={
				<TopTabs
					tabs={views.map((value) => ({ value, label: t(`${value}.tab`) }))}
					value={view}
					onChange={setView}
				/>
			}
			list={list}
			separateCards
			renderItem={(visit) => <VisitRow visit={visit} />}
			empty={{
				icon: "badge-account-outline",
				title: t(`${view}.emptyTitle`),
				text: t(`${view}.emptyText`),
				buttons: [invite],
			}}
			footer={list.data?.length !== 0 && <Button {...invite} />}
		>
			{menuOpen && (
				<MenuSheet
					title={t("room.withoutVisit")}
					items={roomUses.map((use) => ({
						icon: roomIcons[use],
						label: t(`room.${use}.book`),
						onPress: () => navigation.navigate("NewRoomRequest", { use }),
					}))}
					onClose={() => setMenuOpen(false)}
				/>
			)}
		</ListScreen>
	);
}
