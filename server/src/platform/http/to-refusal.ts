import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import pg from "pg";

import { isDatabaseTimeout, isDatabaseUnavailable } from "../database-errors";
import { conflict, invalid, notFound, Refusal, unavailable } from "../refusal";

const maxFieldsNamed = 100;
const databaseAway = "The server can't reach its database. Try again in a moment.";
const serverBusy = "The server is busy. Try again in a moment.";

function fromDatabase(error: pg.DatabaseError, constraints: Record<string, Refusal>) {
	const named = constraints[error.constraint ?? ""];
	if (named) return named;
	if (isDatabaseTimeout(error)) return unavailable(serverBusy, error);
	if (isDatabaseUnavailable(error)) return unavailable(databaseAway, error);
	// The first two characters of an SQLSTATE are its class.
	switch (error.code?.slice(0, 2)) {
		case "22":
			return new Refusal(422, "invalid", "A value is out of range or can't be read.");
		case "40":
			return conflict("busy", "Someone else changed this at the same moment. Try again.");
		default:
			return undefined;
	}
}

/** The multipart parser's errors have no status code. */
const isMalformedUpload = ({ code, message }: NodeJS.ErrnoException) =>
	code === "ERR_STREAM_PREMATURE_CLOSE" || /multipart/i.test(message);

/** The answer for an error that is no fault of ours, or undefined for a bug. */
export function toRefusal(
	error: unknown,
	constraints: Record<string, Refusal>,
): Refusal | undefined {
	if (error instanceof Refusal) return error;
	if (error instanceof pg.DatabaseError) return fromDatabase(error, constraints);
	if (hasZodFastifySchemaValidationErrors(error)) {
		if (error.validationContext === "params") return notFound("record");
		const fields: Record<string, string> = {};
		for (const { instancePath, message = "" } of error.validation.slice(0, maxFieldsNamed)) {
			fields[instancePath.slice(1).replaceAll("/", ".") || "body"] ??= message;
		}
		return invalid(fields);
	}
	if (!(error instanceof Error)) return undefined;
	if ("statusCode" in error && typeof error.statusCode === "number" && error.statusCode < 500) {
		return error.statusCode === 413
			? new Refusal(413, "too_large", "That is too large. A file may have 10 MB, other input 1 MB.")
			: new Refusal(error.statusCode, "bad_request", error.message);
	}
	if (isMalformedUpload(error)) {
		return new Refusal(400, "bad_request", "The file did not arrive complete. Send it again.");
	}
	return isDatabaseUnavailable(error) ? unavailable(databaseAway, error) : undefined;
}
