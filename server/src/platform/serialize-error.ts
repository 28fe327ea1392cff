type SerializedError = {
	type: string;
	code: unknown;
	message: string;
	stack: string;
	cause: SerializedError | undefined;
};

/**
 * The fields of `error` that may be logged. Libraries attach others that hold callers' data, such as
 * the failing row from PostgreSQL and the URL with its query from the response serializer.
 */
export function serializeError(error: Error & { code?: unknown }): SerializedError {
	const { name, code, message, stack = "", cause } = error;
	return {
		type: name,
		code,
		message,
		stack,
		cause: cause instanceof Error ? serializeError(cause) : undefined,
	};
}
