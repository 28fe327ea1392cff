import { randomBytes } from "node:crypto";

import type { Tokens } from "@purser/contract";
import { addDays } from "date-fns";

import { signedOut, type System } from "../../platform";

const idleSessionDays = 90;
/** Reuse is noticed this many rotations back. Older tokens are simply unknown. */
const generationsKept = 200;

const hashOf = ({ secrets }: System, refreshToken: string) =>
	secrets.sign("stored refresh token", refreshToken);

export function openSession(system: System, identifier: string): Promise<Tokens> {
	const now = system.clock();
	const refreshToken = randomBytes(32).toString("base64url");
	return system.ownerDb.transaction().execute(async (db) => {
		const account = await db
			.insertInto("accounts")
			.values({ identifier })
			.onConflict((existing) => existing.column("identifier").doUpdateSet({ identifier }))
			.returning("id")
			.executeTakeFirstOrThrow();
		const session = await db
			.insertInto("sessions")
			.values({ accountId: account.id, expiresAt: addDays(now, idleSessionDays) })
			.returning("id")
			.executeTakeFirstOrThrow();
		await db
			.insertInto("refreshTokens")
			.values({ hash: hashOf(system, refreshToken), sessionId: session.id, generation: 0 })
			.execute();
		return { accessToken: await system.secrets.issueAccessToken(session.id, now), refreshToken };
	});
}

/**
 * Each refresh token is derived from its parent, so a phone that lost the reply gets the same one
 * again. Any older token can only be a copy, and ends the session.
 */
export async function rotateTokens(system: System, presented: string): Promise<Tokens> {
	const now = system.clock();
	const refreshToken = system.secrets.sign("next refresh token", presented);
	const sessionId = await system.ownerDb.transaction().execute(async (db) => {
		const session = await db
			.selectFrom("refreshTokens as token")
			.innerJoin("sessions", "sessions.id", "token.sessionId")
			.select(["sessions.id", "sessions.generation", "token.generation as tokenGeneration"])
			.where("token.hash", "=", hashOf(system, presented))
			.where("sessions.expiresAt", ">", now.toISOString())
			.forUpdate("sessions")
			.executeTakeFirst();
		if (!session) return undefined;

		const rotationsSince = session.generation - session.tokenGeneration;
		if (rotationsSince > 1) {
			await db.deleteFrom("sessions").where("id", "=", session.id).execute();
			return undefined;
		}
		if (rotationsSince === 0) {
			const generation = session.generation + 1;
			await db
				.updateTable("sessions")
				.set({ generation, expiresAt: addDays(now, idleSessionDays) })
				.where("id", "=", session.id)
				.execute();
			await db
				.insertInto("refreshTokens")
				.values({ hash: hashOf(system, refreshToken), sessionId: session.id, generation })
				.execute();
			await db
				.deleteFrom("refreshTokens")
				.where("sessionId", "=", session.id)
				.where("generation", "<", generation - generationsKept)
				.execute();
		}
		return session.id;
	});
	// Thrown after the commit, so that an ended session stays ended.
	if (!sessionId) throw signedOut();
	return { accessToken: await system.secrets.issueAccessToken(sessionId, now), refreshToken };
}

export async function endSession(system: System, refreshToken: string): Promise<void> {
	await system.ownerDb
		.deleteFrom("sessions")
		.using("refreshTokens as token")
		.whereRef("token.sessionId", "=", "sessions.id")
		.where("token.hash", "=", hashOf(system, refreshToken))
		.execute();
}

export async function sweepSessions({ ownerDb, clock }: System): Promise<void> {
	await ownerDb.deleteFrom("sessions").where("expiresAt", "<", clock().toISOString()).execute();
}
