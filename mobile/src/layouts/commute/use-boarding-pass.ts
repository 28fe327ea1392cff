import { type BoardingPass, routes } from "@purser/contract";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useServices } from "../../services/services-context";
import { selectForeground } from "../../store/connection.slice";
import { useAppSelector } from "../../store/store";

const retryAfterMs = 3000;

interface PassState {
	/** `renewsAt` is on the phone's clock, which may be far from the server's. */
	pass?: BoardingPass & { renewsAt: number };
	failed?: boolean;
}

/** Fetches each code as the last one expires. It bypasses the cache, so no code is kept on disk. */
export function useBoardingPass(id: string): PassState {
	const { client } = useServices();
	const focused = useIsFocused();
	const inView = useAppSelector(selectForeground) && focused;
	const [state, setState] = useState<PassState>({});

	useEffect(() => {
		if (!inView) return;
		let wanted = true;
		let timer: ReturnType<typeof setTimeout>;
		async function renew() {
			let waitMs = retryAfterMs;
			try {
				const pass = await client.call(routes.getBoardingPass, { params: { id } });
				waitMs = Date.parse(pass.expiresAt) - Date.parse(pass.issuedAt);
				if (wanted) setState({ pass: { ...pass, renewsAt: Date.now() + waitMs } });
			} catch {
				if (wanted) setState((last) => ({ ...last, failed: true }));
			}
			if (wanted) timer = setTimeout(() => void renew(), waitMs);
		}
		void renew();
		return () => {
			wanted = false;
			clearTimeout(timer);
		};
	}, [client, id, inView]);

	return state;
}
