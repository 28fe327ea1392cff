import { type LiveBus, routes, type RunKey } from "@purser/contract";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useOwnPosition } from "../../components/maps";
import { type Failure, failureOf } from "../../services/api/failure";
import { useServices } from "../../services/services-context";

const publishEveryMs = 10_000;
/** In a tunnel, riders should see no position rather than an old one. */
const fixUsableForMs = 60_000;

interface Report {
	bus?: LiveBus;
	failure?: Failure;
}

/** Publishes the phone's position as the bus's while it is on, and erases it when it goes off. */
export function useBusBeacon({ routeId, date, departure }: RunKey, isOn: boolean) {
	const { client } = useServices();
	const { position, problem } = useOwnPosition(isOn);
	const [report, setReport] = useState<Report>({});

	const publish = useEffectEvent(async (): Promise<Report> => {
		if (!position || Date.now() - position.at > fixUsableForMs) return {};
		const body = { lat: position.lat, lng: position.lng, run: { date, departure } };
		try {
			return { bus: await client.call(routes.publishBusPosition, { params: { routeId }, body }) };
		} catch (error) {
			return { failure: failureOf(error) };
		}
	});

	const hasFix = position !== undefined;
	const sending = useRef<Promise<unknown>>(undefined);
	useEffect(() => {
		if (!hasFix) return;
		function send() {
			sending.current ??= publish()
				.then(setReport)
				.finally(() => (sending.current = undefined));
		}
		send();
		const timer = setInterval(send, publishEveryMs);
		return () => clearInterval(timer);
	}, [hasFix]);

	useEffect(() => {
		if (!isOn) return;
		return () => {
			// A position that is still on its way would otherwise arrive after its erasure.
			void Promise.resolve(sending.current)
				.then(() => setReport({}))
				.then(() => client.call(routes.withdrawBusPosition, { params: { routeId } }))
				// Offline, the position stops being shown by itself after two minutes.
				.catch(() => undefined);
		};
	}, [client, routeId, isOn]);

	return { ...(hasFix ? report : {}), problem };
}
