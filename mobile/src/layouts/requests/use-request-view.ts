import type { RequestKindName, RequestSummary } from "@purser/contract";

import { type RequestView, useAreas } from "../../app/area";

export function useRequestView<Kind extends RequestKindName>(kind: Kind): RequestView<Kind> {
	const view = useAreas().find((area) => area.requestViews?.[kind])?.requestViews?.[kind];
	if (!view) throw new Error(`No area draws ${kind} requests.`);
	return view;
}

/** Those of the caller's To do list that can be approved together. */
export function useApprovableTogether(todo: RequestSummary[] | undefined) {
	const areas = useAreas();
	return todo?.filter(
		({ kind, status }) =>
			status === "submitted" && !areas.some((area) => area.requestViews?.[kind]?.decidedAlone),
	);
}
