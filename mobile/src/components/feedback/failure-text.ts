import { t } from "i18next";

import type { Failure } from "../../services/api/failure";

/** Messages from the server and the contract are their own keys, so a locale can translate them. */
export const translateMessage = (message: string): string =>
	t(message, {
		defaultValue: message,
		nsSeparator: false,
		keySeparator: false,
		skipInterpolation: true,
	});

export const failureText = (failure: Failure): string =>
	failure.kind === "refused" ? translateMessage(failure.message) : t(`failure.${failure.kind}`);
