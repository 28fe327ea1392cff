import type { RequestSummary } from "@purser/contract";
import type { ComponentProps } from "react";

import { Inline, Row, Text } from "../../components";
import { formatWhen } from "../../locales/format-schedule";
import { StatusChip } from "../requests/status-chip.component";
import { useRequestView } from "../requests/use-request-view";

interface LinkedRowProps extends Pick<ComponentProps<typeof Row>, "control" | "onPress"> {
	request: RequestSummary;
}

/** A car or room request that belongs to a visit. */
export function LinkedRow({ request, ...row }: LinkedRowProps) {
	const view = useRequestView(request.kind);
	return (
		<Row
			{...row}
			icon={view.icon}
			title={view.title(request)}
			subtitle={
				<Inline>
					{!!request.startsAt && <Text variant="caption">{formatWhen(request.startsAt)}</Text>}
					<StatusChip request={request} />
				</Inline>
			}
		/>
	);
}
