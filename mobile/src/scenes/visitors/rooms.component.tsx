import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Row } from "../../components";
import { RecordListScreen } from "../../components/records";
import { roomIcons } from "../../layouts/visitors/room-icons";
import { joinParts } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";

export function BookableRoomsScene({ navigation }: SceneProps<"BookableRooms">) {
	const { t } = useTranslation("visitors");
	return (
		<RecordListScreen
			title={t("rooms.title")}
			route={routes.listBookableRooms}
			searchLabel={t("rooms.search")}
			create={{ label: t("rooms.create"), onPress: () => navigation.navigate("NewBookableRoom") }}
			empty={{ icon: "door", title: t("rooms.emptyTitle"), text: t("rooms.emptyText") }}
			renderItem={({ id, name, use, details }) => (
				<Row
					icon={roomIcons[use]}
					title={name}
					subtitle={joinParts(t(`room.${use}.one`), details)}
					onPress={() => navigation.navigate("EditBookableRoom", { id })}
				/>
			)}
		/>
	);
}
