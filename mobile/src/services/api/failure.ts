import type { RefusalBody } from "@purser/contract";

/** Why a call came to nothing. Plain data, so that the store can hold it. */
export type Failure =
	| { kind: "unreachable" | "timeout" | "unexpected" }
	| ({ kind: "refused"; status: number } & RefusalBody);

export class ApiError extends Error {
	constructor(readonly failure: Failure) {
		super(failure.kind === "refused" ? failure.message : failure.kind);
	}
}

export const failureOf = (error: unknown): Failure =>
	error instanceof ApiError ? error.failure : { kind: "unexpected" };

/** Whether the same call could succeed if it were simply sent again. */
export const isPassing = (failure: Failure): boolean =>
	failure.kind !== "refused" || failure.status === 429 || failure.status >= 500;
