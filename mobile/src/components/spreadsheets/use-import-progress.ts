import { routes } from "@purser/contract";
import { useEffect, useState } from "react";

import { useServices } from "../../services/services-context";

const pollMs = 600;

/** How much of the person's running import the server has written, from 0 to 1. */
export function useImportProgress(): number {
	const { client } = useServices();
	const [written, setWritten] = useState(0);
	useEffect(() => {
		const timer = setInterval(() => {
			client.call(routes.getImportProgress, {}).then(
				({ percent }) => setWritten((before) => Math.max(before, (percent ?? 0) / 100)),
				// The import's own call reports a lost connection.
				() => undefined,
			);
		}, pollMs);
		return () => clearInterval(timer);
	}, [client]);
	return written;
}
