import { z } from "zod";

export const refusalBody = z.object({
	code: z.string(),
	message: z.string(),
	/** Keyed by the path of the field at fault, such as `lines.1.qty`. */
	fields: z.record(z.string(), z.string()).optional(),
});
export type RefusalBody = z.infer<typeof refusalBody>;
