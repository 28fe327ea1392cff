import type { RequestSummary } from "@purser/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Inline, Row, Text } from "../../components";
import { formatAgo, joinParts } from "../../locales/format";
import { formatWhen } from "../../locales/format-schedule";
import { useOpen } from "../../navigation/stack-params";
import { useMembership } from "../../store/session";
import { StatusChip } from "./status-chip.component";
import { useRequestView } from "./use-request-view";

interface RequestRowProps {
	request: RequestSummary;
	/** Why something could not be done with it. */
	problem?: string;
	checked?: boolean;
	/** In place of opening the request. */
	onPress?: () => void;
}

export const RequestRow = memo(function RequestRow({
	request,
	problem,
	checked,
	onPress,
}: RequestRowProps) {
	const { t } = useTranslation("requests");
	const view = useRequestView(request.kind);
	const open = useOpen();
	const isOwnRequest = request.requesterId === useMembership().member.id;
	const requester = t("requester", { context: request.kind, name: request.requesterName });
	const when = request.startsAt ? formatWhen(request.startsAt) : formatAgo(request.createdAt);
	return (
		<Row
			icon={view.icon}
			title={view.title(request)}
			checked={checked}
			onPress={onPress ?? (() => open(["Request", { id: request.id }]))}
			subtitle={
				<View style={styles.lines}>
					<Text variant="caption">{joinParts(!isOwnRequest && requester, when)}</Text>
					<Inline>
						<StatusChip request={request} />
						<Text variant="caption">{request.number}</Text>
					</Inline>
					{!!problem && (
						<Text variant="caption" color="refused">
							{problem}
						</Text>
					)}
				</View>
			}
		/>
	);
});

const styles = StyleSheet.create({ lines: { gap: 8 } });
