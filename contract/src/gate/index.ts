import { z } from "zod";

import { runKey } from "../commute/run-key";
import { route, text } from "../core";

const scanResult = z.object({
	valid: z.boolean(),
	kind: z.enum(["boarding", "visitor", "unknown"]),
	/** Why it is invalid, in a few words, such as "Wrong bus". */
	reason: z.string().optional(),
	/** Whose pass or card it is. */
	name: z.string().optional(),
	/** One more line for the person at the gate. */
	detail: z.string().optional(),
	/** The booking or the visit. */
	recordId: z.string().optional(),
});
export type ScanResult = z.infer<typeof scanResult>;

const scanInput = z.object({
	/** A QR's content, a typed code or a card id. The largest QR holds 7,089 characters. */
	code: text(7089, "Enter a code."),
	/** The bus that is being boarded. */
	run: runKey.optional(),
});
export type ScanInput = z.infer<typeof scanInput>;

export const gateRoutes = {
	scanCode: route({
		method: "POST",
		path: "/scans",
		summary: "Check a boarding pass, a card or a visitor pass. A valid one boards its rider",
		access: ["guard", "driver"],
		body: scanInput,
		response: scanResult,
	}),
};
