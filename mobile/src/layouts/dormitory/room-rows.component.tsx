import { type DormRoom, type DormStay } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Avatar, Chip, Row } from "../../components";
import { formatDay, joinParts } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";
import { useOrgToday } from "../../store/use-org-today";

export function useStayText({ moveIn, moveOut }: Pick<DormStay, "moveIn" | "moveOut">): string {
	const { t } = useTranslation("dormitory");
	const today = useOrgToday();
	const from = formatDay(moveIn);
	if (moveOut) return t("stay.between", { from, to: formatDay(moveOut) });
	return t(moveIn > today ? "stay.from" : "stay.since", { from });
}

export function StayRow({ stay }: { stay: DormStay }) {
	const open = useOpen();
	return (
		<Row
			leading={<Avatar name={stay.memberName} />}
			title={stay.memberName}
			subtitle={useStayText(stay)}
			onPress={() => open(["EditDormStay", { id: stay.id }])}
		/>
	);
}

export function FreeBeds({ room }: { room: DormRoom }) {
	const { t } = useTranslation("dormitory");
	const count = room.beds - room.occupants.length;
	if (room.archived) return <Chip label={t("room.isArchived")} />;
	if (count <= 0) return <Chip label={t("room.full")} />;
	return <Chip tone="done" label={t("room.free", { count })} />;
}

export function RoomRow({ room }: { room: DormRoom }) {
	const { t } = useTranslation("dormitory");
	const open = useOpen();
	const place = joinParts(room.building, t("room.beds", { count: room.beds }));
	const names = room.occupants.map(({ name }) => name).join(", ");
	return (
		<Row
			icon="bed-outline"
			title={t("room.name", { number: room.number })}
			subtitle={names ? `${place}\n${names}` : place}
			trailing={<FreeBeds room={room} />}
			onPress={() => open(["DormRoom", { id: room.id }])}
		/>
	);
}
