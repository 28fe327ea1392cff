import { type InputOf, type Routes, routes } from "@purser/contract";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
	Avatar,
	Button,
	ButtonRow,
	Card,
	Notice,
	ScrollScreen,
	showDone,
	Text,
} from "../../components";
import type { Query } from "../../store/queries";
import { useAction } from "../../store/use-action";
import { StatusChip } from "./status-chip.component";
import { CancelSheet, RejectSheet } from "./step-sheets.component";
import { Timeline, type TimelineProps } from "./timeline.component";
import { useShowRequest } from "./use-show-request";

interface Approval {
	label?: string;
	body?: InputOf<Routes["approveRequest"]>["body"];
	disabled?: boolean;
}

interface RequestFrameProps extends TimelineProps {
	query: Query<unknown>;
	/** The requester's own words: a reason, a purpose or a description. */
	summary?: string;
	/** What the kind adds to Approve. */
	approval?: Approval;
	/** The buttons of the kind's own steps, or nothing if none is open. */
	buttons?: ReactNode;
}

/** The detail screen of every kind of request. Its children are the kind's own cards and sheets. */
export function RequestFrame({
	query,
	summary,
	approval,
	buttons,
	children,
	...timeline
}: PropsWithChildren<RequestFrameProps>) {
	const { t } = useTranslation("requests");
	const { request } = timeline;
	const [sheet, setSheet] = useState<"reject" | "cancel">();
	const closeSheet = () => setSheet(undefined);
	const approve = useAction(routes.approveRequest, {
		onDone: useShowRequest(() => showDone(t("approved", { number: request.number }))),
	});

	const mayDecide = request.actions.includes("approve");
	const mayCancel = request.actions.includes("cancel");
	const footer = (mayDecide || mayCancel || !!buttons) && (
		<ButtonRow>
			{mayCancel && (
				<Button
					look="outline"
					danger
					label={t("cancel.button")}
					needsServer
					onPress={() => setSheet("cancel")}
				/>
			)}
			{mayDecide && (
				<>
					<Button
						look="outline"
						danger
						label={t("reject.button")}
						needsServer
						onPress={() => setSheet("reject")}
					/>
					<Button
						label={approval?.label ?? t("approve")}
						disabled={approval?.disabled}
						action={approve}
						onPress={() => approve.run({ params: { id: request.id }, body: approval?.body })}
					/>
				</>
			)}
			{buttons}
		</ButtonRow>
	);

	return (
		<ScrollScreen title={request.number} query={query} footer={footer}>
			<Card>
				<View style={styles.heading}>
					<Avatar name={request.requesterName} />
					<View style={styles.requester}>
						<Text variant="strong">{request.requesterName}</Text>
						{!!request.departmentName && <Text variant="caption">{request.departmentName}</Text>}
					</View>
					<StatusChip request={request} />
				</View>
				{!!summary && <Text selectable>{summary}</Text>}
			</Card>
			{!!request.rejectReason && (
				<Notice tone="refused" title={t("reject.why")} text={request.rejectReason} />
			)}
			{children}
			<Timeline {...timeline} />
			{sheet === "reject" && <RejectSheet request={request} onClose={closeSheet} />}
			{sheet === "cancel" && <CancelSheet request={request} onClose={closeSheet} />}
		</ScrollScreen>
	);
}

const styles = StyleSheet.create({
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: 12,
		rowGap: 8,
	},
	requester: { flexGrow: 1, flexBasis: 112 },
});
