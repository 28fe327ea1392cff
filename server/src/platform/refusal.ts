import type { RefusalBody } from "@purser/contract";

/** An answer that says no. Throwing one rolls the call's transaction back. */
export class Refusal extends Error {
	constructor(
		readonly status: number,
		readonly code: string,
		message: string,
		readonly fields?: RefusalBody["fields"],
	) {
		super(message);
	}
}

export const signedOut = () => new Refusal(401, "signed_out", "Sign in again to continue.");

export const forbidden = (message = "Your role doesn't allow this.") =>
	new Refusal(403, "forbidden", message);

/** Also for a record that exists but isn't the caller's to see. */
export const notFound = (thing: string) =>
	new Refusal(404, "not_found", `That ${thing} can't be found.`);

export const conflict = (code: string, message: string, fields?: RefusalBody["fields"]) =>
	new Refusal(409, code, message, fields);

/** A value that another record already has. */
export const taken = (field: string, message: string) =>
	conflict("taken", message, { [field]: message });

export function invalid(fields: Record<string, string>): Refusal {
	const [only, ...others] = Object.values(fields);
	const message = only && others.length === 0 ? only : "Some fields need another look.";
	return new Refusal(422, "invalid", message, fields);
}

export function unavailable(message: string, cause: unknown): Refusal {
	return Object.assign(new Refusal(503, "unavailable", message), { cause });
}

export function found<Row>(row: Row | undefined, thing: string): Row {
	if (row === undefined) throw notFound(thing);
	return row;
}
