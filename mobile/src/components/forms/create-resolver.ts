import { toNestErrors } from "@hookform/resolvers";
import type { FieldError, FieldValues, Resolver } from "react-hook-form";
import type { z } from "zod";

/**
 * Validates a form against `schema`, and submits its values untransformed. Metro resolves
 * `@hookform/resolvers/zod` to CommonJS, which would bundle a second copy of react-hook-form.
 */
export function createResolver<Values extends FieldValues>(
	schema: z.ZodType<unknown, Values>,
): Resolver<Values> {
	return (values, _context, options) => {
		const { error } = schema.safeParse(values);
		if (!error) return { values, errors: {} };

		const errorsByPath: Record<string, FieldError> = {};
		for (const { path, code, message } of error.issues) {
			errorsByPath[path.join(".")] ??= { type: code, message };
		}
		return { values: {}, errors: toNestErrors(errorsByPath, options) };
	};
}
