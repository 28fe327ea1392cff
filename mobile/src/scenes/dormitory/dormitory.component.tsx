import { dormitoryStaff, routes, sumMoney } from "@purser/contract";
import { useTranslation } from "react-i18next";

import {
	Button,
	EmptyState,
	Loaded,
	Pending,
	Row,
	RowCard,
	Screen,
	ScrollScreen,
	Section,
} from "../../components";
import { BillRow } from "../../layouts/dormitory/bill-row.component";
import { DueBill } from "../../layouts/dormitory/due-bill.component";
import { OwnRoom } from "../../layouts/dormitory/own-room.component";
import { formatMoney } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";
import { useList, useRecord } from "../../store/queries";
import { isFor, useMembership } from "../../store/session";

export function DormitoryScene({ navigation }: SceneProps<"Dormitory">) {
	const { t } = useTranslation(["dormitory", "accounts"]);
	const membership = useMembership();
	const { currency } = membership.org;
	const memberId = membership.member.id;
	const room = useRecord(routes.getMyDormRoom);
	const due = useList(routes.listFees, { query: { memberId, status: "outstanding", limit: 200 } });
	const paid = useList(routes.listFees, { query: { memberId, status: "paid", limit: 12 } });
	const owed = sumMoney(due.data?.map(({ amount }) => amount) ?? [], currency);

	const frame = {
		title: t("title"),
		query: { ...due, reload: () => Promise.all([room, due, paid].map((part) => part.reload())) },
		headerButtons: [
			{
				icon: "wallet-outline",
				label: t("accounts:title"),
				onPress: () => navigation.navigate("MyAccount"),
			},
		] as const,
	};
	const manage = isFor(membership, { roles: dormitoryStaff }) && {
		label: t("noRoom.manage"),
		onPress: () => navigation.navigate("DormOffice", { view: "rooms" }),
	};

	if (room.data?.stay === null && due.data?.length === 0 && paid.data?.length === 0) {
		return (
			<Screen {...frame}>
				<EmptyState
					icon="bed-outline"
					title={t("noRoom.title")}
					text={t("noRoom.text")}
					buttons={[manage]}
				/>
			</Screen>
		);
	}
	return (
		<Loaded query={room} title={frame.title}>
			{({ stay }) => (
				<ScrollScreen {...frame}>
					{stay && <OwnRoom stay={stay} />}
					{!due.data && <Pending query={due} />}
					{due.data?.length === 0 && (
						<RowCard>
							<Row icon="check-circle-outline" title={t("settled")} subtitle={t("settledHint")} />
						</RowCard>
					)}
					{!!due.data?.length && (
						<Section title={t("toPay", { total: formatMoney(owed, currency) })}>
							{due.data.map((bill) => (
								<DueBill key={bill.id} bill={bill} />
							))}
						</Section>
					)}
					{!!paid.data?.length && (
						<Section title={t("paidBills")}>
							<RowCard>
								{paid.data.map((bill) => (
									<BillRow key={bill.id} bill={bill} />
								))}
							</RowCard>
							{paid.loadMore && (
								<Button look="ghost" label={t("showMore")} needsServer onPress={paid.loadMore} />
							)}
						</Section>
					)}
				</ScrollScreen>
			)}
		</Loaded>
	);
}
