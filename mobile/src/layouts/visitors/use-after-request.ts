import type { RequestDetail } from "@purser/contract";

import { useStackNavigation } from "../../navigation/stack-params";
import { useOpenSubmitted, useShowRequest } from "../requests/use-show-request";

/** Among a request form's params when the invite form has opened it. */
export interface ForVisit {
	forVisit?: true;
}

/** For a car or room form's `onDone`: on to the new request, or back to the invite with it. */
export function useAfterRequest(params: ForVisit | undefined): (request: RequestDetail) => void {
	const navigation = useStackNavigation();
	const openSubmitted = useOpenSubmitted();
	const showRequest = useShowRequest();
	if (!params?.forVisit) return openSubmitted;
	return (request) => {
		showRequest(request);
		navigation.popTo("NewVisit", { madeRequestId: request.id });
	};
}
