import type { CarRequestInput, Named } from "@purser/contract";

import { defineDraft } from "./drafts.slice";

interface CarDraft {
	/** Absent until something has been entered. */
	values?: CarRequestInput;
	/** The names of those who were picked as co-riders. */
	colleagues: Named[];
}

export const carDraft = defineDraft<CarDraft>("carRequest", { colleagues: [] });
