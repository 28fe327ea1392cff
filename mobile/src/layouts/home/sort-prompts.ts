import { milliseconds } from "date-fns/milliseconds";

import type { Prompt } from "../../app/area";

const imminentWindowMs = milliseconds({ hours: 2 });
const ranks = { imminent: 0, high: 1, normal: 2, low: 3 };

const getStartMs = ({ startsAt }: Prompt) =>
	startsAt ? Date.parse(startsAt) : Number.MAX_SAFE_INTEGER;

const getRank = (prompt: Prompt, nowMs: number) =>
	getStartMs(prompt) - nowMs <= imminentWindowMs ? ranks.imminent : ranks[prompt.priority];

/** Imminent appointments first, then by `priority`, then by `startsAt`. Ties keep their order. */
export const sortPrompts = (prompts: readonly Prompt[], nowMs: number): Prompt[] =>
	[...prompts].sort(
		(a, b) => getRank(a, nowMs) - getRank(b, nowMs) || getStartMs(a) - getStartMs(b),
	);
