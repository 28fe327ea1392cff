import type { RequestKindName } from "@purser/contract";

import { type RequestView, useAreas } from "../../app/area";

export function useRequestView<Kind extends RequestKindName>(kind: Kind): RequestView<Kind> {
	const view = useAreas().find((area) => area.requestViews?.[kind])?.requestViews?.[kind];
	if (!view) throw new Error(`No area draws ${kind} requests.`);
	return view;
}
