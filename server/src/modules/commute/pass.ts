import { timingSafeEqual } from "node:crypto";

import { type BoardingPass, daysAfter, passSlotMs } from "@purser/contract";

import {
	type OrgContext,
	randomCode,
	readableCharacters,
	tidyCode,
	getToday,
} from "../../platform";
import { type Booking, readBookings, selectBookings } from "./booking-records";

const prefixLength = 3;
const shortCodeLength = 8;
/** 132 bits. A longer signature would make the QR denser and slower to read. */
const signatureLength = 22;
const payloadShape = /^([\da-f-]{36})\.([\da-f-]{36})\.(\d{1,12})\.([\w-]{22})$/;
/** A typed code up to ten minutes old is called expired, and an older one unknown. */
const slotsRecognised = 20;

type Seat = Pick<Booking, "id" | "memberId">;

export interface ShownPass {
	booking: Booking;
	expired: boolean;
}

export const newCodePrefix = () => randomCode(prefixLength);

const slotAt = (now: Date) => Math.floor(now.getTime() / passSlotMs);
const hasExpired = (slot: number, now: Date) => slot !== slotAt(now) && slot !== slotAt(now) - 1;
const claimOf = ({ memberId, id }: Seat, slot: number) => `${memberId}.${id}.${slot}`;

const signatureOf = ({ secrets }: OrgContext, seat: Seat, slot: number) =>
	secrets.sign("boarding pass", claimOf(seat, slot)).slice(0, signatureLength);

function shortCodeOf(context: OrgContext, booking: Booking, slot: number) {
	const bytes = Buffer.from(signatureOf(context, booking, slot), "base64url");
	const spelled = Array.from(bytes, (byte) => readableCharacters[byte % readableCharacters.length]);
	return (booking.codePrefix + spelled.join("")).slice(0, shortCodeLength);
}

export function issuePass(context: OrgContext, booking: Booking): BoardingPass {
	const slot = slotAt(context.now);
	return {
		payload: `${claimOf(booking, slot)}.${signatureOf(context, booking, slot)}`,
		shortCode: shortCodeOf(context, booking, slot),
		issuedAt: context.now.toISOString(),
		expiresAt: new Date((slot + 1) * passSlotMs).toISOString(),
	};
}

async function findByPayload(context: OrgContext, code: string) {
	const [, memberId, id, digits, signature] = payloadShape.exec(code) ?? [];
	if (!memberId || !id || !signature) return undefined;
	const slot = Number(digits);
	const genuine = signatureOf(context, { memberId, id }, slot);
	if (!timingSafeEqual(Buffer.from(signature), Buffer.from(genuine))) return undefined;

	const [booking] = await readBookings(context, selectBookings(context.db).where("b.id", "=", id));
	return booking && { booking, expired: hasExpired(slot, context.now) };
}

async function findByShortCode(context: OrgContext, code: string) {
	if (code.length !== shortCodeLength) return undefined;
	const candidates = selectBookings(context.db)
		.where("b.codePrefix", "=", code.slice(0, prefixLength))
		.where("b.date", ">=", daysAfter(getToday(context), -1));
	const slots = Array.from({ length: slotsRecognised }, (_, age) => slotAt(context.now) - age);
	for (const booking of await readBookings(context, candidates)) {
		const slot = slots.find((each) => shortCodeOf(context, booking, each) === code);
		if (slot !== undefined) return { booking, expired: hasExpired(slot, context.now) };
	}
	return undefined;
}

/** The booking behind a scanned or typed pass, if this server signed it. */
export async function findPass(context: OrgContext, code: string): Promise<ShownPass | undefined> {
	return (await findByPayload(context, code)) ?? findByShortCode(context, tidyCode(code));
}
