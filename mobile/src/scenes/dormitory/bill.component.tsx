import { canPayFee, dormitoryStaff, type FeeBill, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
	Button,
	ButtonRow,
	Card,
	IconTile,
	Inline,
	Loaded,
	RemoveSheet,
	Row,
	RowCard,
	ScrollScreen,
	Text,
} from "../../components";
import { PayButton, useMoney } from "../../components/payment";
import { Facts } from "../../layouts/accounts/facts.component";
import { payableIcons } from "../../layouts/accounts/payable-icons";
import { billName, BillStatus, isOutstanding } from "../../layouts/dormitory/bill-row.component";
import { FormerMemberPayment } from "../../layouts/dormitory/former-member-payment.component";
import { formatDay } from "../../locales/format";
import { type SceneProps, useOpen } from "../../navigation/stack-params";
import { type Query, useRecord } from "../../store/queries";
import { isFor, useMembership } from "../../store/session";

function BillScreen({ bill, query }: { bill: FeeBill; query: Query<unknown> }) {
	const { t } = useTranslation(["dormitory", "accounts"]);
	const membership = useMembership();
	const money = useMoney();
	const open = useOpen();
	const [voiding, setVoiding] = useState(false);
	const { share } = bill;
	const params = { id: bill.id };
	const name = billName(bill);

	const canPay = isOutstanding(bill) && canPayFee(membership.member, bill);
	const pay =
		canPay &&
		(bill.memberActive ? (
			<PayButton route={routes.payFee} params={params} amount={bill.amount} onPaid={query.reload} />
		) : (
			<FormerMemberPayment bill={bill} />
		));
	const amend = isOutstanding(bill) && isFor(membership, { roles: dormitoryStaff }) && (
		<ButtonRow>
			<Button
				look="outline"
				danger
				label={t("bill.void")}
				needsServer
				onPress={() => setVoiding(true)}
			/>
			<Button
				look={pay ? "outline" : "filled"}
				label={t("bill.correct")}
				needsServer
				onPress={() => open(["EditFeeBill", params])}
			/>
		</ButtonRow>
	);

	return (
		<ScrollScreen title={t("bill.title")} query={query} footer={pay || amend}>
			<Card>
				<Inline centred>
					<IconTile name={payableIcons[bill.kind]} />
				</Inline>
				<Text variant="strong" centred>
					{name}
				</Text>
				<Inline centred>
					<Text variant="title">{money(bill.amount)}</Text>
					<BillStatus bill={bill} />
				</Inline>
			</Card>
			{isOutstanding(bill) && !bill.memberActive && (
				<RowCard>
					<Row
						icon="wallet-outline"
						title={t("formerMember.title")}
						subtitle={t(canPay ? "formerMember.adminHint" : "formerMember.hint")}
						onPress={canPay ? () => open(["StaffAccount", { id: bill.memberId }]) : undefined}
					/>
				</RowCard>
			)}
			<Card>
				<Facts
					facts={[
						[t("bill.resident"), bill.memberName],
						[t("room.title"), t("room.fullName", { ...bill, number: bill.roomNumber })],
						[t("split.total"), share && money(share.roomAmount)],
						[t("bill.share"), share && t("bill.shareOfNights", share)],
						[t("bill.issued"), formatDay(bill.issuedAt)],
						[t("bill.due"), isOutstanding(bill) && formatDay(bill.dueOn)],
						[t("bill.paidOn"), bill.paidAt && formatDay(bill.paidAt)],
						[t("accounts:entry.reference"), bill.paidRef],
					]}
				/>
			</Card>
			{pay && amend}
			{voiding && (
				<RemoveSheet
					route={routes.voidFee}
					params={params}
					title={t("bill.voidTitle", { name })}
					text={t("bill.voidText", { name: bill.memberName })}
					submitLabel={t("bill.voidSubmit")}
					doneText={t("bill.voided")}
					onRemoved={() => void query.reload()}
					onClose={() => setVoiding(false)}
				/>
			)}
		</ScrollScreen>
	);
}

export function FeeBillScene({ route: { params } }: SceneProps<"FeeBill">) {
	const { t } = useTranslation("dormitory");
	const query = useRecord(routes.getFee, { params });
	return (
		<Loaded query={query} title={t("bill.title")}>
			{(bill) => <BillScreen bill={bill} query={query} />}
		</Loaded>
	);
}
