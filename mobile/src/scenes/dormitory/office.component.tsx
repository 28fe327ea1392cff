import { routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card, Figures, TopTabs } from "../../components";
import { useMoney } from "../../components/payment";
import { RecordListScreen } from "../../components/records";
import { BillRow } from "../../layouts/dormitory/bill-row.component";
import { NewBillMenu } from "../../layouts/dormitory/new-bill-menu.component";
import { RoomRow } from "../../layouts/dormitory/room-rows.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

const views = ["outstanding", "bills", "rooms"] as const;
export type OfficeView = (typeof views)[number];

function OutstandingTotals() {
	const { t } = useTranslation("dormitory");
	const money = useMoney();
	const sums = useRecord(routes.getOutstandingFees).data;
	if (!sums) return null;
	return (
		<Card>
			<Figures
				figures={[
					{ value: money(sums.total), label: t("bills.outstanding", { count: sums.count }) },
					{
						value: money(sums.overdueTotal),
						label: t("bills.overdue", { count: sums.overdueCount }),
					},
				]}
			/>
		</Card>
	);
}

/** Where service staff keep the rooms and their bills. */
export function OfficeScene({ route, navigation }: SceneProps<"DormOffice">) {
	const { t } = useTranslation("dormitory");
	const view = views.find((known) => known === route.params?.view) ?? "outstanding";
	const [choosing, setChoosing] = useState(false);
	const frame = {
		title: t("office.title"),
		top: (
			<TopTabs
				tabs={views.map((value) => ({ value, label: t(`office.${value}`) }))}
				value={view}
				onChange={(picked) => navigation.setParams({ view: picked })}
			/>
		),
	};

	if (view === "rooms") {
		const importRooms = {
			label: t("rooms.import"),
			onPress: () => navigation.navigate("ImportDormRooms"),
		};
		return (
			<RecordListScreen
				key="rooms"
				{...frame}
				route={routes.listDormRooms}
				searchLabel={t("office.search")}
				create={{ label: t("room.create"), onPress: () => navigation.navigate("NewDormRoom") }}
				renderItem={(room) => <RoomRow room={room} />}
				empty={{
					icon: "bed-outline",
					title: t("rooms.empty"),
					text: t("rooms.emptyHint"),
					buttons: [importRooms],
				}}
				headerButtons={[{ icon: "tray-arrow-down", ...importRooms }]}
			/>
		);
	}
	const showsAll = view === "bills";
	return (
		<RecordListScreen
			key={view}
			{...frame}
			route={routes.listFees}
			address={{ query: { status: showsAll ? undefined : "outstanding" } }}
			searchLabel={t("office.search")}
			create={{ label: t("bills.create"), onPress: () => setChoosing(true) }}
			header={!showsAll && <OutstandingTotals />}
			renderItem={(bill) => <BillRow bill={bill} named />}
			empty={{
				icon: "receipt-text-outline",
				title: t(showsAll ? "bills.empty" : "bills.noneOutstanding"),
				text: t("bills.emptyHint"),
			}}
		>
			{choosing && <NewBillMenu onClose={() => setChoosing(false)} />}
		</RecordListScreen>
	);
}
