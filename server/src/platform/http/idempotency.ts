import { createHash } from "node:crypto";

import { subHours } from "date-fns";
import type { FastifyRequest } from "fastify";
import pg from "pg";

import type { OrgContext, System } from "../context";
import { isolated } from "../isolation";
import { skipResult } from "../pipelined-transaction";
import { Refusal } from "../refusal";
import { type Slots, statement } from "../statement";
import type { FileContent } from "./handler";

const maxKeyLength = 200;
const keptForHours = 24;

interface Claim {
	accountId: string;
	request: FastifyRequest;
	file: FileContent | undefined;
}

interface KeyIdentity {
	accountId: string;
	key: string;
	path: string;
}

const insertKey = statement(
	(
		db,
		{ accountId, key, path, inputHash, now }: Slots<KeyIdentity & { inputHash: string; now: Date }>,
	) => db.insertInto("idempotencyKeys").values({ accountId, key, path, inputHash, createdAt: now }),
);

const storeResponse = statement(
	(db, { accountId, key, path, responseJson }: Slots<KeyIdentity & { responseJson: string }>) =>
		db
			.updateTable("idempotencyKeys")
			.set({ answer: responseJson })
			.where((eb) => eb.and({ accountId, key, path })),
);

/** Rolls back the transaction of a call whose key is taken. `replayIfRepeated` then answers it. */
class RepeatedCall extends Error {
	constructor(
		readonly orgId: string,
		readonly identity: KeyIdentity,
		readonly inputHash: string,
	) {
		super(`The Idempotency-Key of this call to ${identity.path} is taken.`);
	}
}

const isKeyConflict = (error: unknown) =>
	error instanceof pg.DatabaseError && error.constraint === "idempotency_keys_pkey";

/**
 * Runs work once per Idempotency-Key. The key is inserted ahead of the work's queries, in their
 * transaction. A repeat's insert waits for the first call to end and then fails, so that none of
 * its queries runs. A refusal frees the key again.
 */
export async function once<Result>(
	{ db, org, now }: OrgContext,
	{ accountId, request, file }: Claim,
	work: () => Promise<Result>,
): Promise<Result> {
	const key = request.headers["idempotency-key"];
	if (request.method !== "POST" || typeof key !== "string" || key === "") return work();
	if (key.length > maxKeyLength) {
		throw new Refusal(422, "invalid", `An Idempotency-Key has at most ${maxKeyLength} characters.`);
	}

	const identity = { accountId, key, path: request.url.replace(/\?.*/, "") };
	const inputHash = createHash("sha256")
		.update(JSON.stringify([request.query, request.body]))
		.update(file?.bytes ?? "")
		.digest("base64url");
	const [insertion, outcome] = await Promise.allSettled([
		insertKey(db, { inputHash, now, ...identity }),
		work(),
	]);
	if (insertion.status === "rejected") {
		const error: unknown = insertion.reason;
		throw isKeyConflict(error) ? new RepeatedCall(org.id, identity, inputHash) : error;
	}
	if (outcome.status === "rejected") throw outcome.reason;

	const responseJson = JSON.stringify(outcome.value ?? null);
	skipResult(storeResponse(db, { responseJson, ...identity }));
	return outcome.value;
}

/** Resolves with the first call's response if `error` says that a call is a repeat, or else throws it. */
export async function replayIfRepeated({ runTransaction }: System, error: unknown) {
	if (!(error instanceof RepeatedCall)) throw error;
	const firstCall = await isolated(runTransaction, error.orgId, (db) =>
		db
			.selectFrom("idempotencyKeys")
			.select(["inputHash", "answer"])
			.where((eb) => eb.and(error.identity))
			.executeTakeFirst(),
	);
	// The key is missing if a sweep has deleted it since the conflict.
	if (firstCall?.inputHash === error.inputHash) return firstCall.answer;
	throw new Refusal(422, "key_reused", "This Idempotency-Key was used with different input.");
}

export async function sweepIdempotencyKeys({ ownerDb, clock }: System): Promise<void> {
	await ownerDb
		.deleteFrom("idempotencyKeys")
		.where("createdAt", "<", subHours(clock(), keptForHours).toISOString())
		.execute();
}
