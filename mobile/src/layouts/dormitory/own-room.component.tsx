import type { ResponseOf, Routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Avatar, Row, RowCard } from "../../components";
import { useOpen } from "../../navigation/stack-params";
import { isFor, useMembership } from "../../store/session";
import { useStayText } from "./room-rows.component";

type OwnStay = NonNullable<ResponseOf<Routes["getMyDormRoom"]>["stay"]>;

export function OwnRoom({ stay }: { stay: OwnStay }) {
	const { t } = useTranslation("dormitory");
	const membership = useMembership();
	const open = useOpen();
	const { buildingId, building, number, occupants } = stay.room;
	const roomName = t("room.name", { number });
	return (
		<RowCard>
			<Row icon="bed-outline" title={roomName} subtitle={`${building}\n${useStayText(stay)}`} />
			{occupants
				.filter(({ id }) => id !== membership.member.id)
				.map(({ id, name }) => (
					<Row key={id} leading={<Avatar name={name} />} title={name} subtitle={t("roommate")} />
				))}
			{isFor(membership, { module: "repairs" }) && (
				<Row
					icon="wrench-outline"
					title={t("reportRepair")}
					onPress={() => open(["NewRepair", { buildingId, point: roomName }])}
				/>
			)}
		</RowCard>
	);
}
