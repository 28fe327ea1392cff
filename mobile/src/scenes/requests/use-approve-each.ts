import { type RequestSummary, routes } from "@purser/contract";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { type Failure, failureOf } from "../../services/api/failure";
import { useServices } from "../../services/services-context";
import { serverDataChanged } from "../../store/connection.slice";
import { useAppDispatch } from "../../store/store";

export interface Outcome {
	request: RequestSummary;
	failure?: Failure;
}

/** Approves requests one call each, oldest first, so that the oldest gets stock that runs short. */
export function useApproveEach() {
	const { client } = useServices();
	const dispatch = useAppDispatch();
	const [batchKey] = useState(randomUUID);
	const [outcomes, setOutcomes] = useState<Outcome[]>();
	const [busy, setBusy] = useState(false);
	const [requestCount, setRequestCount] = useState(0);

	const approve = (request: RequestSummary): Promise<Outcome> =>
		client.call(routes.approveRequest, { params: { id: request.id } }, batchKey).then(
			(approved) => ({ request: approved }),
			(error: unknown) => ({ request, failure: failureOf(error) }),
		);

	/** Safe to run again: a request that was approved gives its first answer. */
	async function run(requests: readonly RequestSummary[]) {
		setBusy(true);
		setRequestCount(requests.length);
		const finished: Outcome[] = [];
		for (const request of [...requests].sort(
			(one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt),
		)) {
			finished.push(await approve(request));
			setOutcomes([...finished]);
		}
		setBusy(false);
		dispatch(serverDataChanged());
	}

	return { run, busy, requestCount, outcomes };
}
