import {
	type InputOf,
	type ResponseOf,
	type Route,
	routes,
	type Tokens,
	urlOf,
} from "@purser/contract";
import type { AxiosRequestConfig } from "axios";
import mitt from "mitt";

import { ApiError } from "./failure";
import type { TokenStore } from "./token-store";
import { createTransport, throwIfRefused } from "./transport";

export type AnswerOf<R extends Route> = R extends { download: true } ? ArrayBuffer : ResponseOf<R>;

export type ApiClient = ReturnType<typeof createApiClient>;

/** A timeout includes the sending, and 10 MB doesn't leave a phone in 15 seconds. */
const uploadTimeoutMs = 120_000;

/** One sign-in. A call belongs to the session it began in, and never finishes in another. */
interface Session {
	tokens: Tokens | null;
	refreshing?: Promise<void>;
}

/** Free of React and Redux, so that background tasks can use it too. */
export function createApiClient(apiUrl: string, tokenStore: TokenStore) {
	const events = mitt<{ reachable: boolean; signedOut: undefined; forbidden: undefined }>();
	const send = createTransport(apiUrl, (reachable) => events.emit("reachable", reachable));
	let current: Session | undefined;

	async function loadSession(): Promise<Session> {
		if (current) return current;
		const tokens = await tokenStore.read();
		return (current ??= { tokens });
	}

	async function replaceSession(tokens: Tokens | null) {
		current = { tokens };
		if (!tokens) events.emit("signedOut");
		await tokenStore.write(tokens);
	}

	const sendRefreshToken = ({ method, path }: Route, { tokens }: Session) =>
		send({ method, url: path, data: { refreshToken: tokens?.refreshToken } });

	async function refresh(session: Session) {
		const response = await sendRefreshToken(routes.refreshTokens, session);
		if (session !== current) return;
		if (response.status === 401) await replaceSession(null);
		throwIfRefused(response);
		// Stored before it is used, or a crash could leave the phone holding a spent token.
		await tokenStore.write(response.data as Tokens);
		session.tokens = response.data as Tokens;
	}

	async function sendAs(session: Session, request: AxiosRequestConfig) {
		const authorization = `Bearer ${session.tokens?.accessToken}`;
		const response =
			session === current &&
			(await send({ ...request, headers: { ...request.headers, authorization } }));
		if (!response || session !== current) throw new ApiError({ kind: "unexpected" });
		return response;
	}

	async function sendSignedIn(request: AxiosRequestConfig) {
		const session = await loadSession();
		const tokensUsed = session.tokens;
		if (!tokensUsed) throw new ApiError({ kind: "unexpected" });

		let response = await sendAs(session, request);
		if (response.status === 401) {
			// Calls that fail together share one refresh, and a late one just takes its result.
			if (session.tokens === tokensUsed) {
				await (session.refreshing ??= refresh(session).finally(() => delete session.refreshing));
			}
			response = await sendAs(session, request);
			if (response.status === 401) await replaceSession(null);
		}
		if (response.status === 403) events.emit("forbidden");
		return response;
	}

	return {
		events,
		hasSession: async () => (await loadSession()).tokens !== null,
		startSession: (tokens: Tokens) => replaceSession(tokens),

		/** Signs out on the phone at once, and on the server too if it can be reached. */
		async endSession() {
			const session = await loadSession();
			await replaceSession(null);
			await sendRefreshToken(routes.signOut, session).catch(() => undefined);
		},

		async call<R extends Route>(
			route: R,
			input: InputOf<R>,
			idempotencyKey?: string,
			onSent?: (fraction: number) => void,
		) {
			const response = await (route.access === "public" ? send : sendSignedIn)({
				method: route.method,
				url: urlOf(route, input),
				data: input.body ?? (route.method === "POST" ? {} : undefined),
				headers: { "idempotency-key": idempotencyKey },
				responseType: route.download ? "arraybuffer" : "json",
				onUploadProgress: onSent && (({ progress = 0 }) => onSent(progress)),
				...(route.upload && { timeout: uploadTimeoutMs }),
			});
			throwIfRefused(response);
			return response.data as AnswerOf<R>;
		},

		/** Reads an address, unless it still has the version with this ETag. */
		async readIfChanged(url: string, etag: string | undefined) {
			const response = await sendSignedIn({ url, headers: { "if-none-match": etag } });
			throwIfRefused(response);
			if (response.status === 304) return undefined;
			return { data: response.data, etag: response.headers.etag as string | undefined };
		},
	};
}
