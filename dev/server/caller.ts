import {
	type InputOf,
	type OptionalWhenEmpty,
	type RefusalBody,
	type ResponseOf,
	type Route,
	type Routes,
	routes,
	urlOf,
} from "@purser/contract";

type AnswerOf<R> = R extends { download: true } ? Buffer : ResponseOf<R>;
type Input<R extends Route> = InputOf<R> & { headers?: Record<string, string> };

export interface Reply<Body = unknown> {
	status: number;
	headers: Headers;
	body: Body & Partial<RefusalBody>;
}

/** Every route as a method. It throws on a refusal; under `attempt` it gives the whole reply. */
export type Caller = {
	[Name in keyof Routes]: (
		...input: OptionalWhenEmpty<Input<Routes[Name]>>
	) => Promise<AnswerOf<Routes[Name]>>;
} & {
	attempt: {
		[Name in keyof Routes]: (
			...input: OptionalWhenEmpty<Input<Routes[Name]>>
		) => Promise<Reply<AnswerOf<Routes[Name]>>>;
	};
};

interface AnyInput {
	params?: Record<string, string>;
	query?: unknown;
	/** A File or Blob goes as the multipart `file`. */
	body?: unknown;
	headers?: Record<string, string>;
}

export async function send(
	apiUrl: string,
	route: Route,
	input: AnyInput,
	accessToken?: string,
): Promise<Reply> {
	const headers = new Headers(input.headers);
	if (accessToken) headers.set("authorization", `Bearer ${accessToken}`);
	let body: FormData | string | undefined;
	if (input.body instanceof Blob) {
		body = new FormData();
		body.set("file", input.body);
	} else if (input.body !== undefined) {
		body = JSON.stringify(input.body);
		headers.set("content-type", "application/json");
	}

	const response = await fetch(apiUrl + urlOf(route, input), {
		method: route.method,
		headers,
		body,
	});
	const isJson =
		response.body && response.headers.get("content-type")?.startsWith("application/json");
	return {
		status: response.status,
		headers: response.headers,
		body: (isJson
			? await response.json()
			: Buffer.from(await response.arrayBuffer())) as Reply["body"],
	};
}

export function createCaller(deliver: (route: Route, input: AnyInput) => Promise<Reply>): Caller {
	const methods = (finish: (reply: Reply, name: string) => unknown) =>
		Object.fromEntries(
			Object.entries(routes).map(([name, route]) => [
				name,
				async (input: AnyInput = {}) => finish(await deliver(route, input), name),
			]),
		);
	const bodyOrThrow = ({ status, body }: Reply, name: string) => {
		if (status >= 400) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
		return body;
	};
	return { ...methods(bodyOrThrow), attempt: methods((reply) => reply) } as unknown as Caller;
}
