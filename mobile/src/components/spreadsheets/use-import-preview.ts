import {
	type ImportQuery,
	type ImportResult,
	type ImportRoute,
	type importing,
	maxUploadBytes,
} from "@purser/contract";
import { t } from "i18next";
import { useEffect, useState } from "react";

import { ApiError, type Failure, failureOf } from "../../services/api/failure";
import type { DeviceFile } from "../../services/documents/documents";
import { useServices } from "../../services/services-context";

export type ImportOptions = Partial<ImportQuery>;

/** Any import route, seen without the options of its own. */
export type AnyImportRoute = ImportRoute & typeof importing;

/** Each preview sends the file again, so one waits for typing to pause. */
const settleMs = 250;

/** A dry run of the file, repeated whenever an option changes. The last result stays meanwhile. */
export function useImportPreview(route: AnyImportRoute, file: DeviceFile, options: ImportOptions) {
	const { client } = useServices();
	const [attempt, setAttempt] = useState(0);
	const [sent, setSent] = useState(0);
	const [answer, setAnswer] = useState<{ to?: string; result?: ImportResult; failure?: Failure }>(
		{},
	);
	const question = JSON.stringify({ options, attempt });

	useEffect(() => {
		let wanted = true;
		async function ask() {
			if (file.size > maxUploadBytes) {
				const message = t("spreadsheets:tooLarge");
				throw new ApiError({ kind: "refused", status: 413, code: "too_large", message });
			}
			const asked = JSON.parse(question) as { options: ImportOptions };
			const input = { body: file.upload, query: { ...asked.options, dryRun: true } };
			return client.call(route, input, undefined, setSent);
		}
		const timer = setTimeout(() => {
			ask().then(
				(result) => wanted && setAnswer({ to: question, result }),
				(error: unknown) =>
					wanted &&
					setAnswer(({ result }) => ({ to: question, result, failure: failureOf(error) })),
			);
		}, settleMs);
		return () => {
			wanted = false;
			clearTimeout(timer);
		};
	}, [client, route, file, question]);

	const busy = answer.to !== question;
	return {
		result: answer.result,
		failure: busy ? undefined : answer.failure,
		busy,
		/** How much of the file has left the phone, from 0 to 1. */
		sent,
		reload: () => setAttempt((count) => count + 1),
	};
}
