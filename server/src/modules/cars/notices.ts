import { sql } from "kysely";

import type { OrgContext } from "../../platform";
import { spellMoment } from "../../platform/spell-moment";
import { notify } from "../notifications";
import type { CarRequestRecord } from "./car-request";
import type { RideRecord } from "./rides";

const itineraryOf = ({ org }: OrgContext, { legs }: Pick<RideRecord, "legs">) =>
	legs
		.map(({ from, to, at }) => `${spellMoment(org, at)}: ${from.label} to ${to.label}`)
		.join("\n");

/** Tells drivers and riders, but not the requesters whom the workflow tells of their own step. */
export async function tellOfAssignment(
	context: OrgContext,
	requestId: string,
	ride: RideRecord,
	before: RideRecord | undefined,
) {
	const when = spellMoment(context.org, ride.startsAt);
	const text = `${ride.vehicle.plate}, driven by ${ride.driver.name}\n\n${itineraryOf(context, ride)}`;
	const wasJoined = ride.id !== before?.id;
	await notify(context, {
		topic: "yourRequests",
		to: sql`(
			select member_id from co_riders join car_requests using (request_id) where ride_id = ${ride.id}
			union select requester_id from car_requests join requests on id = request_id
			where ride_id = ${ride.id} and id <> ${requestId} and ${wasJoined})`,
		subject: `Your ride on ${when}`,
		text,
	});
	await notify(context, {
		topic: "needsYou",
		to: [ride.driver.id],
		subject: `Your job on ${when}`,
		text,
	});

	if (!before || before.driver.id === ride.driver.id) return;
	const moved = before.requests.filter(({ id }) => !wasJoined || id === requestId);
	await notify(context, {
		topic: "needsYou",
		to: [before.driver.id],
		subject: `${moved.map(({ number }) => number).join(", ")} went to another driver`,
		text: `It was on your job of ${spellMoment(context.org, before.startsAt)}.`,
	});
}

export async function tellOfWithdrawal(
	context: OrgContext,
	request: CarRequestRecord & { number: string },
	reason: string | null | undefined,
) {
	const { number, coRiders, ride } = request;
	const text = [reason, itineraryOf(context, request)].filter(Boolean).join("\n\n");
	await notify(context, {
		topic: "yourRequests",
		to: coRiders.map(({ id }) => id),
		subject: `No car for ${number}`,
		text,
	});
	if (!ride) return;
	await notify(context, {
		topic: "needsYou",
		to: [ride.driver.id],
		subject: `${number} is off your jobs`,
		text,
	});
}
