import { type DormStay, monthsAfter } from "@purser/contract";
import { millisecondsInDay } from "date-fns/constants";

import { conflict, invalid, type Refusal } from "../../platform";
import { spellDay } from "./spelling";

type Dates = Pick<DormStay, "moveIn" | "moveOut">;
export type Stay = DormStay & { roomNumber: string };

const covers = ({ moveIn, moveOut }: Dates, night: string) =>
	moveIn <= night && (moveOut === null || night < moveOut);

const overlap = (one: Dates, other: Dates) =>
	covers(one, other.moveIn) || covers(other, one.moveIn);

const sleepers = (stays: readonly Dates[], night: string) =>
	stays.filter((stay) => covers(stay, night)).length;

/** How many of a stay's nights fall in a month. An open stay lasts to the month's end. */
export function nightsIn(period: string, { moveIn, moveOut }: Dates): number {
	const nextPeriod = monthsAfter(period, 1);
	const from = Math.max(Date.parse(moveIn), Date.parse(period));
	const until = Math.min(Date.parse(moveOut ?? nextPeriod), Date.parse(nextPeriod));
	return Math.max(0, (until - from) / millisecondsInDay);
}

/** Who slept in a room in a month. The order is fixed, since it settles who pays an odd cent. */
export function residentsIn(period: string, stays: readonly Stay[]) {
	const residents = new Map<string, { memberId: string; name: string; nights: number }>();
	for (const { memberId, memberName: name, ...dates } of stays) {
		const nights = (residents.get(memberId)?.nights ?? 0) + nightsIn(period, dates);
		if (nights > 0) residents.set(memberId, { memberId, name, nights });
	}
	return [...residents.values()].sort(
		(one, other) =>
			one.name.localeCompare(other.name, "en") || one.memberId.localeCompare(other.memberId, "en"),
	);
}

/** Why a room with these stays can't do with so few beds from today on, if it can't. */
export function bedsProblem(beds: number, stays: readonly Dates[], today: string) {
	// A room gets fuller only when someone moves in.
	const moveIns = stays.map(({ moveIn }) => moveIn).filter((moveIn) => moveIn > today);
	const needed = Math.max(...[today, ...moveIns].map((night) => sleepers(stays, night)));
	return needed > beds ? `${needed} people need a bed here. Move someone out first.` : undefined;
}

/**
 * Why a new or changed stay can't be, if it can't. `known` holds at least the stays of its room and
 * of its person, and so also this one as it was before a change.
 */
export function refusalOf(stay: Stay, beds: number, known: readonly Stay[]): Refusal | undefined {
	if (!covers(stay, stay.moveIn)) return invalid({ moveOut: "Move-out must be after move-in." });
	const before = known.find(({ id }) => id === stay.id);
	const others = known.filter((other) => other.id !== stay.id && overlap(other, stay));

	const elsewhere = others.find(({ memberId }) => memberId === stay.memberId);
	if (elsewhere) {
		return conflict(
			"already_housed",
			`${stay.memberName} lives in room ${elsewhere.roomNumber} at that time. Move them out first.`,
		);
	}

	// Nights that the stay already had need no bed: the room may have had more of them back then.
	const roommates = others.filter(({ roomId }) => roomId === stay.roomId);
	const [fullNight] = [stay.moveIn, before?.moveOut, ...roommates.map(({ moveIn }) => moveIn)]
		.filter((night) => night && covers(stay, night) && !(before && covers(before, night)))
		.filter((night) => night && sleepers(roommates, night) >= beds)
		.sort();
	if (!fullNight) return undefined;
	return conflict(
		"room_full",
		`Room ${stay.roomNumber} has no free bed on ${spellDay(fullNight)}.`,
	);
}
