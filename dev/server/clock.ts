import { type Duration, milliseconds } from "date-fns";

/** A clock that keeps running, from wherever it is set. */
export function createTravelClock() {
	let offsetMs = 0;
	return {
		now: () => new Date(Date.now() + offsetMs),
		travelTo(moment: Date | string | number) {
			offsetMs = new Date(moment).getTime() - Date.now();
		},
		advance(duration: Duration) {
			offsetMs += milliseconds(duration);
		},
		reset() {
			offsetMs = 0;
		},
	};
}
