import type { z } from "zod";

import { instantInput } from "../core";

export const windowInput = { from: instantInput, to: instantInput };

/** For `superRefine`: the window ends after it starts, and within so many days. */
export const lastsAtMost =
	(days: number) =>
	({ from, to }: { from: string; to: string }, context: z.RefinementCtx): void => {
		const lengthMs = Date.parse(to) - Date.parse(from);
		const refuse = (message: string) => context.addIssue({ code: "custom", path: ["to"], message });
		if (lengthMs <= 0) refuse("Pick an end after the start.");
		if (lengthMs > days * 86_400_000) refuse(`Pick an end within ${days} days of the start.`);
	};
