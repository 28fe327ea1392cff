import type { RequestStatus, RequestSummary } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Chip, type Tone } from "../../components";
import { useRequestView } from "./use-request-view";

const statusTones: Partial<Record<RequestStatus, Tone>> = {
	submitted: "waiting",
	quoted: "waiting",
	done: "done",
	completed: "done",
	rejected: "refused",
	cancelled: "neutral",
};

export function StatusChip({
	request: { kind, status },
}: {
	request: Pick<RequestSummary, "kind" | "status">;
}) {
	const { t } = useTranslation("requests");
	const label = useRequestView(kind).statusLabel?.(status) ?? t(`status.${status}`);
	return <Chip label={label} tone={statusTones[status] ?? "info"} />;
}
