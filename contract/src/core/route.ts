import type { z } from "zod";

import type { ModuleName } from "./modules";
import type { Role } from "./roles";

/** Anyone; anyone signed in; any member of an organisation; or members with one of these roles. */
export type Access = "public" | "account" | "member" | readonly Role[];

export interface Route {
	method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
	/** Every `:parameter` is an id, unless `params` says otherwise. */
	path: string;
	summary: string;
	access: Access;
	/** The route is refused while the organisation has this module switched off. */
	module?: ModuleName;
	params?: z.ZodType;
	query?: z.ZodType;
	body?: z.ZodType;
	/** Takes a multipart `file` in place of a JSON body. */
	upload?: true;
	/** Without a response or a download, the answer is 204. */
	response?: z.ZodType;
	download?: true;
	/** Answers 201. */
	creates?: true;
}

export const route = <const R extends Route>(definition: R): R => definition;

export const maxUploadBytes = 10 * 1024 * 1024;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
	? Name | ParamNames<Rest>
	: Path extends `${string}:${infer Name}`
		? Name
		: never;

type Parsed<R, Part extends string> =
	R extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export type ParamsOf<R extends Route> = Record<ParamNames<R["path"]>, string>;
export type QueryOf<R> = Parsed<R, "query">;
export type BodyOf<R> = Parsed<R, "body">;
export type ResponseOf<R> = Parsed<R, "response">;

/** What a caller passes to reach a route, apart from its body. */
export type AddressOf<R extends Route> = ([ParamNames<R["path"]>] extends [never]
	? { params?: undefined }
	: { params: ParamsOf<R> }) &
	(R extends { query: infer Query extends z.ZodType }
		? { query?: z.input<Query> }
		: { query?: undefined });

export type InputOf<R extends Route> = AddressOf<R> &
	(R extends { body: infer Body extends z.ZodType }
		? object extends z.input<Body>
			? { body?: z.input<Body> }
			: { body: z.input<Body> }
		: R extends { upload: true }
			? { body: object }
			: { body?: undefined });

/** An argument list in which the input may be left out when nothing in it is required. */
export type OptionalWhenEmpty<Input> = object extends Input ? [input?: Input] : [input: Input];

export function urlOf(
	{ path }: Pick<Route, "path">,
	{ params, query }: { params?: Record<string, string>; query?: unknown } = {},
): string {
	const filledPath = path.replace(/:(\w+)/g, (_, name: string) =>
		encodeURIComponent(params?.[name] ?? ""),
	);
	const pairs = Object.entries(query ?? {})
		.filter(([, value]) => value !== undefined && value !== null && value !== "")
		.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
	return pairs.length > 0 ? `${filledPath}?${pairs.join("&")}` : filledPath;
}
