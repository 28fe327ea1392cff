import { useTranslation } from "react-i18next";

import type { RequestViewProps } from "../../app/area";
import { Row, RowCard } from "../../components";
import { RequestFrame } from "../../layouts/requests/request-frame.component";
import { roomIcons } from "../../layouts/visitors/room-icons";
import { WindowRow } from "../../layouts/visitors/window-row.component";
import { joinParts } from "../../locales/format";

export function RoomRequestDetail({ request, query }: RequestViewProps<"room">) {
	const { t } = useTranslation("visitors");
	const { name, use, details } = request.room;
	return (
		<RequestFrame request={request} query={query} summary={request.purpose}>
			<RowCard>
				<Row
					icon={roomIcons[use]}
					title={name}
					subtitle={joinParts(t(`room.${use}.one`), details)}
				/>
				<WindowRow {...request} />
			</RowCard>
		</RequestFrame>
	);
}
