import { type CarLeg, legsAsDriven } from "@purser/contract";
import { sql } from "kysely";

import type { OrgContext } from "../../platform";
import { spellMoment } from "../../platform/spell-moment";
import { type Notification, notify } from "../notifications";
import type { CarRequestRecord } from "./car-request";
import type { RideRecord } from "./rides";

const itineraryOf = ({ org }: OrgContext, { legs }: Pick<RideRecord, "legs">) =>
	legs
		.map(({ from, to, at }) => `${spellMoment(org, at)}: ${from.label} to ${to.label}`)
		.join("\n");

/**
 * Notifies the drivers and co-riders. Requesters get the workflow's own mail, which has no times, so
 * they are notified here only when a carpool gains a request and its times can change.
 */
export async function tellOfAssignment(
	context: OrgContext,
	requestId: string,
	ride: RideRecord,
	before: RideRecord | undefined,
) {
	const wasJoined = ride.id !== before?.id;
	const includesRequesters = wasJoined && ride.requests.length > 1;
	const buildMessage = (subjectPrefix: string, legs: CarLeg[]) => ({
		subject: `${subjectPrefix} ${spellMoment(context.org, legs[0]?.at ?? ride.startsAt)}`,
		text: `${ride.vehicle.plate}, driven by ${ride.driver.name}\n\n${itineraryOf(context, { legs })}`,
	});
	const riderNotifications = ride.requests.map(({ id, legs }): Notification => ({
		topic: "yourRequests",
		to: sql`(
			select member_id from co_riders where request_id = ${id}
			union select requester_id from requests where id = ${id} and ${includesRequesters})`,
		...buildMessage("Your ride on", legsAsDriven(legs, ride.legs)),
	}));
	await notify(context, ...riderNotifications, {
		topic: "needsYou",
		to: [ride.driver.id],
		...buildMessage("Your job on", ride.legs),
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
