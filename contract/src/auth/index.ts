import { z } from "zod";

import { route, text } from "../core";

export const signInCodeLength = 6;

const identifier = text(254, "Enter your email address or phone number.");
const code = z
	.string()
	.max(40)
	.overwrite((typed) => typed.replace(/\s/g, ""))
	.regex(new RegExp(`^\\d{${signInCodeLength}}$`), `Enter all ${signInCodeLength} digits.`);
const refreshBody = z.object({ refreshToken: text(200) });

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

export const authRoutes = {
	sendSignInCode: route({
		method: "POST",
		path: "/auth/code",
		summary: "Send a sign-in code to an email address or phone number",
		access: "public",
		body: z.object({ identifier }),
		response: z.object({ sentTo: z.string() }),
	}),
	signIn: route({
		method: "POST",
		path: "/auth/sign-in",
		summary: "Exchange a sign-in code for tokens",
		access: "public",
		body: z.object({ identifier, code }),
		response: tokens,
	}),
	refreshTokens: route({
		method: "POST",
		path: "/auth/refresh",
		summary: "Exchange a refresh token for new tokens",
		access: "public",
		body: refreshBody,
		response: tokens,
	}),
	signOut: route({
		method: "POST",
		path: "/auth/sign-out",
		summary: "End the session of a refresh token",
		access: "public",
		body: refreshBody,
	}),
};
