import type { Page } from "@purser/contract";
import { type BaseQueryFn, createApi } from "@reduxjs/toolkit/query/react";
import { REHYDRATE } from "redux-persist";

import type { ApiClient } from "../services/api/api-client.service";
import { type Failure, failureOf } from "../services/api/failure";
import { selectRevision } from "./connection.slice";

export const cacheKey = "cache";
const keepUnusedSeconds = 24 * 60 * 60;
const versionsKept = 50;

/** The last answer for recent addresses, so that an unchanged poll needs no body. */
export const knownVersions = new Map<string, { data: unknown; etag: string | undefined }>();

async function read(client: ApiClient, url: string) {
	const known = knownVersions.get(url);
	const version = (await client.readIfChanged(url, known?.etag)) ?? known;
	if (knownVersions.size >= versionsKept) knownVersions.clear();
	if (version) knownVersions.set(url, version);
	return version?.data;
}

const baseQuery: BaseQueryFn<string, unknown, Failure> = async (url, { extra, getState }) => {
	const revision = () => selectRevision(getState() as Parameters<typeof selectRevision>[0]);
	try {
		for (;;) {
			const before = revision();
			const data = await read(extra as ApiClient, url);
			// An answer that was under way during a write may not show that write.
			if (revision() === before) return { data };
		}
	} catch (error) {
		return { error: failureOf(error) };
	}
};

/** Everything read from the server, by address. The contract gives each address its type. */
export const serverCache = createApi({
	reducerPath: cacheKey,
	baseQuery,
	keepUnusedDataFor: keepUnusedSeconds,
	refetchOnMountOrArgChange: true,
	extractRehydrationInfo: (action) =>
		action.type === REHYDRATE && action.key === cacheKey && action.payload
			? ({ mutations: {}, provided: { tags: {}, keys: {} }, ...action.payload } as never)
			: undefined,
	endpoints: (build) => ({
		record: build.query<unknown, string>({ query: (url) => url }),
		list: build.infiniteQuery<Page<unknown>, string, string>({
			infiniteQueryOptions: { initialPageParam: "", getNextPageParam: (page) => page.nextCursor },
			query: ({ queryArg: url, pageParam: cursor }) =>
				cursor ? `${url}${url.includes("?") ? "&" : "?"}cursor=${cursor}` : url,
		}),
	}),
});
