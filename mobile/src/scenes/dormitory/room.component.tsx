import { routes } from "@purser/contract";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
	Button,
	ButtonRow,
	Loaded,
	Pending,
	Row,
	RowCard,
	ScrollScreen,
	Section,
} from "../../components";
import { BillRow } from "../../layouts/dormitory/bill-row.component";
import { NewBillMenu } from "../../layouts/dormitory/new-bill-menu.component";
import { FreeBeds, StayRow } from "../../layouts/dormitory/room-rows.component";
import { joinParts } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";
import { type ListQuery, useList, useRecord } from "../../store/queries";

interface ListSectionProps<Item> {
	title: string;
	list: ListQuery<Item>;
	children: (item: Item) => ReactNode;
}

function ListSection<Item>({ title, list: { data, loadMore }, children }: ListSectionProps<Item>) {
	const { t } = useTranslation("dormitory");
	if (!data?.length) return null;
	return (
		<Section title={title}>
			<RowCard>{data.map(children)}</RowCard>
			{loadMore && <Button look="ghost" label={t("showMore")} needsServer onPress={loadMore} />}
		</Section>
	);
}

export function RoomScene({ route: { params }, navigation }: SceneProps<"DormRoom">) {
	const { t } = useTranslation("dormitory");
	const roomId = params.id;
	const query = useRecord(routes.getDormRoom, { params });
	const stays = useList(routes.listDormStays, { params, query: { when: "fromToday" } });
	const pastStays = useList(routes.listDormStays, { params, query: { when: "past", limit: 10 } });
	const bills = useList(routes.listFees, { query: { roomId, status: "outstanding", limit: 10 } });
	const [billing, setBilling] = useState(false);
	const reload = () => Promise.all([query, stays, pastStays, bills].map((part) => part.reload()));
	const moveIn = () => navigation.navigate("NewDormStay", { roomId });

	return (
		<Loaded query={query} title={t("room.title")}>
			{(room) => (
				<ScrollScreen
					title={t("room.title")}
					query={{ ...query, reload }}
					headerButtons={[
						!room.archived && {
							icon: "pencil-outline",
							label: t("room.edit"),
							onPress: () => navigation.navigate("EditDormRoom", params),
						},
					]}
					footer={
						<ButtonRow>
							<Button
								look="outline"
								label={t("bills.create")}
								needsServer
								onPress={() => setBilling(true)}
							/>
							{!room.archived && <Button label={t("stay.moveIn")} needsServer onPress={moveIn} />}
						</ButtonRow>
					}
				>
					<RowCard>
						<Row
							icon="bed-outline"
							title={t("room.name", { number: room.number })}
							subtitle={joinParts(room.building, t("room.beds", { count: room.beds }))}
							trailing={<FreeBeds room={room} />}
						/>
						{stays.data?.length === 0 && !room.archived && (
							<Row
								icon="account-plus-outline"
								title={t("room.empty")}
								subtitle={t("room.emptyHint")}
								onPress={moveIn}
							/>
						)}
					</RowCard>
					{!stays.data && <Pending query={stays} />}
					<ListSection title={t("room.occupants")} list={stays}>
						{(stay) => <StayRow key={stay.id} stay={stay} />}
					</ListSection>
					<ListSection title={t("office.outstanding")} list={bills}>
						{(bill) => <BillRow key={bill.id} bill={bill} named />}
					</ListSection>
					<ListSection title={t("room.pastOccupants")} list={pastStays}>
						{(stay) => <StayRow key={stay.id} stay={stay} />}
					</ListSection>
					{billing && <NewBillMenu roomId={roomId} onClose={() => setBilling(false)} />}
				</ScrollScreen>
			)}
		</Loaded>
	);
}
