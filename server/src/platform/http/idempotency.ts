import { createHash } from "node:crypto";

import { subHours } from "date-fns";
import type { FastifyRequest } from "fastify";

import type { OrgContext, System } from "../context";
import { Refusal } from "../refusal";
import type { FileContent } from "./handler";

const maxKeyLength = 200;
const keptForHours = 24;

interface Claim {
	accountId: string;
	request: FastifyRequest;
	file: FileContent | undefined;
}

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
	const claim = await db
		.insertInto("idempotencyKeys")
		.values({ ...identity, inputHash, createdAt: now })
		.onConflict((existing) => existing.doNothing())
		.executeTakeFirstOrThrow();

	if (!claim.numInsertedOrUpdatedRows) {
		const first = await db
			.selectFrom("idempotencyKeys")
			.select(["inputHash", (eb) => eb.cast<string>("answer", "text").as("answer")])
			.where((eb) => eb.and(identity))
			.executeTakeFirstOrThrow();
		if (first.inputHash === inputHash) return JSON.parse(first.answer) as Result;
		throw new Refusal(422, "key_reused", "This Idempotency-Key was used with different input.");
	}

	const answer = await work();
	await db
		.updateTable("idempotencyKeys")
		.set({ answer: JSON.stringify(answer ?? null) })
		.where((eb) => eb.and(identity))
		.execute();
	return answer;
}

export async function sweepIdempotencyKeys({ ownerDb, clock }: System): Promise<void> {
	await ownerDb
		.deleteFrom("idempotencyKeys")
		.where("createdAt", "<", subHours(clock(), keptForHours).toISOString())
		.execute();
}
