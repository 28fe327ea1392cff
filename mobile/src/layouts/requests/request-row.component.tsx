import type { RequestSummary } from "@purser/contract";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Inline, Row, Text } from "../../components";
import { formatAgo, formatMoment, joinParts } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";
import { StatusChip } from "./status-chip.component";
import { useRequestView } from "./use-request-view";

export const RequestRow = memo(function RequestRow({ request }: { request: RequestSummary }) {
	const view = useRequestView(request.kind);
	const open = useOpen();
	const when = request.startsAt ? formatMoment(request.startsAt) : formatAgo(request.createdAt);
	return (
		<Row
			icon={view.icon}
			title={view.title(request)}
			onPress={() => open(["Request", { id: request.id }])}
			subtitle={
				<View style={styles.lines}>
					<Text variant="caption">{joinParts(request.requesterName, when)}</Text>
					<Inline>
						<StatusChip request={request} />
						<Text variant="caption">{request.number}</Text>
					</Inline>
				</View>
			}
		/>
	);
});

const styles = StyleSheet.create({ lines: { gap: 8 } });
