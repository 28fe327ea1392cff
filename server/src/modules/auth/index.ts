import "./tables";

import { routes } from "@purser/contract";

import { handle, type ServerModule } from "../../platform";
import { tidyIdentifier } from "./identifier";
import { endSession, openSession, rotateTokens, sweepSessions } from "./sessions";
import { redeemCode, sendCode, sweepCodes } from "./sign-in-codes";

export { tidyPhone } from "./identifier";
export { removeSignIn } from "./remove-sign-in";

export const authModule: ServerModule = {
	handlers: [
		handle(routes.sendSignInCode, async ({ system, body, ip }) => {
			const sentTo = tidyIdentifier(body.identifier);
			await sendCode(system, sentTo, ip);
			return { sentTo };
		}),
		handle(routes.signIn, async ({ system, body }) => {
			const identifier = tidyIdentifier(body.identifier);
			await redeemCode(system, identifier, body.code);
			return openSession(system, identifier);
		}),
		handle(routes.refreshTokens, ({ system, body }) => rotateTokens(system, body.refreshToken)),
		handle(routes.signOut, ({ system, body }) => endSession(system, body.refreshToken)),
	],
	sweeps: [sweepCodes, sweepSessions],
};
