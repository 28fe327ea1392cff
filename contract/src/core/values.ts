import { z } from "zod";

export const id = z.uuid().toLowerCase();

/** An instant as a caller sends it: ISO 8601 with any offset. */
export const instantInput = z.iso.datetime({ offset: true });
/** An instant as the server answers it: ISO 8601 in UTC. */
export const instant = z.string().meta({ format: "date-time" });

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const unstorable = /[\0\p{Surrogate}]/u;

/** Trimmed text that may be empty. */
export const anyText = (maxLength: number) =>
	z
		.string()
		.trim()
		.max(maxLength)
		.refine((value) => !unstorable.test(value), "Remove the characters that can't be shown.");

export const text = (maxLength: number, whenEmpty?: string) => anyText(maxLength).min(1, whenEmpty);

/** A field that can be cleared: left empty in a form, it becomes null. */
export const clearable = <Schema extends z.ZodType<unknown, string>>(schema: Schema) =>
	z
		.string()
		.nullable()
		.transform((value) => value?.trim() || null)
		.pipe(schema.nullable() as z.ZodType<z.output<Schema> | null, string | null>)
		.optional();

export const optionalText = (maxLength: number) => clearable(anyText(maxLength));

/** Another record, with the name to show for it. */
export const named = z.object({ id: z.string(), name: z.string() });
export type Named = z.infer<typeof named>;
