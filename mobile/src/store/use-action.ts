import type { InputOf, Route } from "@purser/contract";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";

import { showFailure } from "../components/feedback/flash.component";
import type { AnswerOf } from "../services/api/api-client.service";
import { type Failure, failureOf } from "../services/api/failure";
import { useServices } from "../services/services-context";
import { serverDataChanged } from "./connection.slice";
import { useAppDispatch } from "./store";

export interface ActionOptions<R extends Route> {
	onDone?: (answer: AnswerOf<R>) => unknown;
	/** Without it, a failure is flashed at the top of the screen, with Retry where that can help. */
	onFailure?: (failure: Failure, retry: () => void) => void;
}

export interface Action<R extends Route> {
	run: (input: InputOf<R>) => void;
	busy: boolean;
	worksOffline: boolean;
}

/** A write that the person sets off. It can't fire twice, and a retry has its effect only once. */
export function useAction<R extends Route>(route: R, options: ActionOptions<R> = {}): Action<R> {
	const { onDone, onFailure = showFailure } = options;
	const { client } = useServices();
	const dispatch = useAppDispatch();
	const [busy, setBusy] = useState(false);
	const running = useRef(false);
	// A call that seemed to fail may have arrived, so the same input keeps its key until it succeeds.
	const unconfirmedKeys = useRef<Record<string, string>>({});

	async function attempt(input: InputOf<R>, fingerprint: string, key: string) {
		if (running.current) return;
		running.current = true;
		setBusy(true);
		try {
			const answer = await client.call(route, input, key);
			delete unconfirmedKeys.current[fingerprint];
			await onDone?.(answer);
		} catch (error) {
			onFailure(failureOf(error), () => void attempt(input, fingerprint, key));
		}
		running.current = false;
		setBusy(false);
		// Also after a refusal, which often means that the screen is out of date.
		dispatch(serverDataChanged());
	}

	function run(input: InputOf<R>) {
		// Two uploads can't be told apart by their JSON, so each is an action of its own.
		const fingerprint = route.upload ? randomUUID() : JSON.stringify(input);
		void attempt(input, fingerprint, (unconfirmedKeys.current[fingerprint] ??= randomUUID()));
	}

	// Before sign-in nothing probes the server, so the person must be free to try again.
	return { run, busy, worksOffline: route.access === "public" };
}
