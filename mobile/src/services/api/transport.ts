import { refusalBody } from "@purser/contract";
import { type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from "axios";

import { ApiError } from "./failure";

const timeoutMs = 15_000;

export type Send = (request: AxiosRequestConfig) => Promise<AxiosResponse<unknown>>;

/** Resolves with whatever the server answers, and throws an ApiError if it doesn't. */
export function createTransport(baseURL: string, onReachable: (reachable: boolean) => void): Send {
	const http = create({
		baseURL,
		timeout: timeoutMs,
		validateStatus: null,
		transitional: { clarifyTimeoutError: true },
	});
	return async (request) => {
		const response = await http.request<unknown>(request).catch((error: unknown) => {
			if (isAxiosError(error) && error.code === "ETIMEDOUT")
				throw new ApiError({ kind: "timeout" });
			onReachable(false);
			throw new ApiError({ kind: "unreachable" });
		});
		onReachable(true);
		return response;
	};
}

export function throwIfRefused({ status, data }: AxiosResponse<unknown>): void {
	if (status < 400) return;
	// The refusal of a download arrives as the bytes that were asked for.
	const body: unknown =
		data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
	const refusal = refusalBody.safeParse(body).data;
	throw new ApiError(refusal ? { kind: "refused", status, ...refusal } : { kind: "unexpected" });
}
