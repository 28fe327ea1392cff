import type { Recording } from "../../services/trips/recording";

const silentAfterMs = 60_000;

export type Signal = "good" | "weak" | "searching" | "lost";

/** A registered task may be dead, so only the age of the last fix tells whether it records. */
export function signalOf({ heard, startAt }: Recording, now: number): Signal {
	if (now - (heard?.at ?? startAt) > silentAfterMs) return "lost";
	if (!heard) return "searching";
	return heard.accurate ? "good" : "weak";
}
