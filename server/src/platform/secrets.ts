import { createHmac, randomInt, subtle } from "node:crypto";

import { addMinutes, fromUnixTime } from "date-fns";
import { type JWTPayload, jwtVerify, SignJWT } from "jose";
import { LruMap } from "toad-cache";

const accessTokenMinutes = 15;
const maxCachedTokens = 20_000;

export interface Secrets {
	/** A keyed hash. The purpose keeps one use's hashes worthless in another. */
	sign: (purpose: string, value: string) => string;
	issueAccessToken: (sessionId: string, now: Date) => Promise<string>;
	/** The token's session id, or null if it is forged or has expired. */
	readAccessToken: (token: string, now: Date) => Promise<string | null>;
}

export async function createSecrets(secretKey: string): Promise<Secrets> {
	const sign = (purpose: string, value: string) =>
		createHmac("sha256", secretKey).update(`${purpose}\0${value}`).digest("base64url");
	const tokenKey = await subtle.importKey(
		"raw",
		Buffer.from(sign("access token key", "")),
		{ name: "HMAC", hash: "SHA-256" },
		false,
		["sign", "verify"],
	);

	// Only the signature check is cached. Expiry and the session are checked on every call.
	const verifiedClaims = new LruMap<JWTPayload>(maxCachedTokens);
	async function verifyToken(token: string, now: Date): Promise<JWTPayload | null> {
		try {
			const { payload } = await jwtVerify(token, tokenKey, {
				algorithms: ["HS256"],
				currentDate: now,
			});
			verifiedClaims.set(token, payload);
			return payload;
		} catch {
			return null;
		}
	}

	return {
		sign,
		issueAccessToken: (sessionId, now) =>
			new SignJWT()
				.setProtectedHeader({ alg: "HS256" })
				.setSubject(sessionId)
				.setIssuedAt(now)
				.setExpirationTime(addMinutes(now, accessTokenMinutes))
				.sign(tokenKey),
		async readAccessToken(token, now) {
			const claims = verifiedClaims.get(token) ?? (await verifyToken(token, now));
			const isUnexpired = claims?.exp !== undefined && now < fromUnixTime(claims.exp);
			return isUnexpired ? (claims.sub ?? null) : null;
		},
	};
}

/** Without 0, O, 1, I and L, which people misread. */
export const readableCharacters = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export const randomCode = (length: number, characters = readableCharacters): string =>
	Array.from({ length }, () => characters[randomInt(characters.length)]).join("");

/** A code as it is stored, whichever case, spaces and dashes it was typed with. */
export const tidyCode = (typed: string): string => typed.replace(/[\s-]/g, "").toUpperCase();
