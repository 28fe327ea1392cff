import { createHash } from "node:crypto";

import { subHours } from "date-fns";
import type { FastifyRequest } from "fastify";

import type { OrgContext, System } from "../context";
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
	) =>
		db
			.insertInto("idempotencyKeys")
			.values({ accountId, key, path, inputHash, createdAt: now })
			.onConflict((existing) => existing.doNothing())
			.returning("key"),
);

const storeResponse = statement(
	(db, { accountId, key, path, responseJson }: Slots<KeyIdentity & { responseJson: string }>) =>
		db
			.updateTable("idempotencyKeys")
			.set({ answer: responseJson })
			.where((eb) => eb.and({ accountId, key, path })),
);

/**
 * Runs work once per Idempotency-Key. The key is claimed in the work's own transaction, so a repeat
 * waits for the first call to end, and a refusal frees the key again.
 */
export async function once<Result>(
	{ db, now }: OrgContext,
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
	const insertedRows = await insertKey(db, { ...identity, inputHash, now });

	if (insertedRows.length === 0) {
		const first = await db
			.selectFrom("idempotencyKeys")
			.select(["inputHash", (eb) => eb.cast<string>("answer", "text").as("answer")])
			.where((eb) => eb.and(identity))
			.executeTakeFirstOrThrow();
		if (first.inputHash === inputHash) return JSON.parse(first.answer) as Result;
		throw new Refusal(422, "key_reused", "This Idempotency-Key was used with different input.");
	}

	const answer = await work();
	await storeResponse(db, { ...identity, responseJson: JSON.stringify(answer ?? null) });
	return answer;
}

export async function sweepIdempotencyKeys({ ownerDb, clock }: System): Promise<void> {
	await ownerDb
		.deleteFrom("idempotencyKeys")
		.where("createdAt", "<", subHours(clock(), keptForHours).toISOString())
		.execute();
}
