import { z } from "zod";

export const databaseSettings = z.object({
	DATABASE_URL: z
		.string()
		.regex(/^postgres(ql)?:\/\//, "Use an address that starts with postgres://."),
});

export const serverSettings = databaseSettings.extend({
	SECRET_KEY: z.string().min(32),
	SMTP_URL: z.url({
		protocol: /^smtps?$/,
		error: "Use an address like smtps://user:password@host.",
	}),
	MAIL_FROM: z.string().includes("@", "Use an email address."),
	PORT: z.coerce.number().int().min(0).max(65535).default(3000),
	HOST: z.string().default("127.0.0.1"),
	SMS_WEBHOOK_URL: z.url({ protocol: /^https?$/ }).optional(),
	TRUST_PROXY: z
		.union([z.stringbool({ truthy: ["true"], falsy: ["false", "0"] }), z.string()])
		.default(false),
});

/** Parses settings or arguments, or stops the program with the name of each one at fault. */
export function parseOrExit<Schema extends z.ZodType>(
	schema: Schema,
	values: Record<string, unknown>,
): z.output<Schema> {
	const given = Object.entries(values).filter(([, value]) => value !== "");
	const result = schema.safeParse(Object.fromEntries(given));
	if (result.success) return result.data;
	for (const { path, message } of result.error.issues)
		console.error(`${path.join(".")}: ${message}`);
	process.exit(1);
}
