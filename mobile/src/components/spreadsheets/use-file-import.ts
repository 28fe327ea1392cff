import type { ImportResult } from "@purser/contract";
import { t } from "i18next";
import { useState } from "react";

import type { DeviceFile } from "../../services/documents/documents";
import { useAction } from "../../store/use-action";
import { showFailure } from "../feedback/flash.component";
import { type AnyImportRoute, type ImportOptions, useImportPreview } from "./use-import-preview";

export type FileImport = ReturnType<typeof useFileImport>;

/** One file on its way in: how it is read, what it would do, and doing it. */
export function useFileImport(route: AnyImportRoute, file: DeviceFile, areaOptions?: object) {
	const [options, setOptions] = useState<ImportOptions>({});
	const [finished, setFinished] = useState<ImportResult>();
	const [unconfirmed, setUnconfirmed] = useState<{ asked: string; retry: () => void }>();
	const query = { ...areaOptions, ...options };
	const asked = JSON.stringify(query);
	const preview = useImportPreview(route, file, query);

	const importing = useAction(route, {
		onDone(result) {
			if (result.applied) return setFinished(result);
			const message = t("spreadsheets:outdated");
			showFailure({ kind: "refused", status: 409, code: "outdated", message });
			setUnconfirmed(undefined);
			preview.reload();
		},
		onFailure(failure, retry) {
			showFailure(failure, retry);
			setUnconfirmed({ asked, retry });
		},
	});

	const change = (changed: ImportOptions) => setOptions({ ...options, ...changed });
	return {
		options,
		change,
		/** The server applies these in order, so the latest choice of a column wins. */
		match: (field: string, column: number | null) => {
			const others = options.columns?.split(",").filter((pair) => !pair.startsWith(`${field}:`));
			change({ columns: [...(others ?? []), `${field}:${column ?? ""}`].join() });
		},
		preview,
		// A try that seemed to fail may have arrived, so the next one goes under the same key.
		apply: () =>
			unconfirmed?.asked === asked
				? unconfirmed.retry()
				: importing.run({ body: file.upload, query }),
		applying: importing.busy,
		finished,
	};
}
