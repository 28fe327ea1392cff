import type { Fix } from "@purser/contract";

/** A fix, and how far the phone's clock was ahead of its stamp when it arrived. */
interface Heard {
	fix: Fix;
	lag: number;
}

/**
 * Start and End are read from the phone's clock, while Android stamps fixes with the satellites'
 * time. This moves fixes onto the phone's clock, holding them back until the difference is known.
 */
export interface FixClock {
	offset?: number;
	/** The lag at which the offset was taken. */
	lag: number;
	held: Heard[];
	/** The time of the last fix let through. */
	latestAt: number;
}

export const newFixClock: FixClock = { lag: 0, held: [], latestAt: 0 };

const jitterMs = 2000;
const paceOverMs = 5000;
/** A fix can arrive late, but one that is this much early has a wrong stamp. */
const tooEarlyMs = 30_000;
/** More than a phone hands over from its cache. */
const mostHeld = 10;

/** An earlier fix, since which stamps have advanced as the phone's clock has. Cached ones don't. */
const pacedSince = (held: Heard[], newest: Heard) =>
	held.find(
		({ fix, lag }) =>
			newest.fix.at - fix.at >= paceOverMs && Math.abs(lag - newest.lag) <= jitterMs,
	);

function firstOffset(held: Heard[], newest: Heard) {
	// The first fix may be days old, so only one that advances says anything about the clock.
	if (newest.fix.at <= (held.at(-2)?.fix.at ?? Infinity)) return undefined;
	if (Math.abs(newest.lag) <= jitterMs) return 0;
	return pacedSince(held, newest) || held.length >= mostHeld ? newest.lag : undefined;
}

/** Stamps that don't fit and yet keep pace mean that a clock was set. The trip goes on from there. */
function laterOffset({ latestAt }: FixClock, held: Heard[], newest: Heard) {
	const since = pacedSince(held, newest);
	return since && Math.max(newest.lag, latestAt + jitterMs - since.fix.at);
}

/** Lets the held fixes through, apart from those that repeat a time or come too late. */
export function releaseFixes({ offset = 0, lag, held, latestAt }: FixClock) {
	const fixes = held
		.map(({ fix }) => ({ ...fix, at: fix.at + offset }))
		.sort((one, other) => one.at - other.at)
		.filter(({ at }, index, all) => at > latestAt && at !== all[index - 1]?.at);
	const clock: FixClock = { offset, lag, held: [], latestAt: fixes.at(-1)?.at ?? latestAt };
	return { clock, fixes };
}

/** Takes one delivery, and gives the fixes that are now ready, in order and on the phone's clock. */
export function hearFixes(clock: FixClock, delivery: Fix[], now: number) {
	const arrived = delivery
		.filter(({ at }) => !clock.held.some(({ fix }) => fix.at === at))
		.sort((one, other) => one.at - other.at)
		.map((fix) => ({ fix, lag: now - fix.at }));
	const newest = arrived.at(-1);
	if (!newest) return { clock, fixes: [] };

	const held = [...clock.held, ...arrived];
	const ready = { ...clock, held: held.filter(({ fix }) => fix.at <= newest.fix.at) };
	const known = clock.offset;
	const fits = known !== undefined && newest.fix.at + known > clock.latestAt;
	if (fits && newest.lag > clock.lag - tooEarlyMs) return releaseFixes(ready);

	const offset = known === undefined ? firstOffset(held, newest) : laterOffset(clock, held, newest);
	return offset === undefined
		? { clock: { ...clock, held: held.slice(-mostHeld) }, fixes: [] }
		: releaseFixes({ ...ready, offset, lag: newest.lag });
}
