import {
	type AddressOf,
	type OptionalWhenEmpty,
	type Page,
	type ResponseOf,
	type Route,
	urlOf,
} from "@purser/contract";
import { useMemo } from "react";

import { type Failure, isPassing } from "../services/api/failure";
import { serverCache } from "./server-cache";
import { usePolling } from "./use-polling";

export interface Query<Data> {
	/** Undefined until first loaded. It stays through outages, but not through a refusal. */
	data: Data | undefined;
	failure: Failure | undefined;
	/** When the data was loaded, given only while a failure keeps it from being current. */
	staleSince: number | undefined;
	reload: () => Promise<unknown>;
}

export interface ListQuery<Item> extends Query<Item[]> {
	/** Undefined after the last page. */
	loadMore: (() => void) | undefined;
}

export type Read = Route & { method: "GET" };
type Options<R extends Read> = OptionalWhenEmpty<AddressOf<R> & { skip?: boolean }>;
export type ItemOf<R> = ResponseOf<R> extends Page<infer Item> ? Item : never;

/** Reloading a list fetches each of its pages, so one that is scrolled far isn't polled. */
const mostPagesPolled = 3;

/** Leaves out what changes on every poll, so that an unchanged answer redraws nothing. */
function essentials<Data>(
	result: { error?: unknown; fulfilledTimeStamp?: number },
	data: Data | undefined,
) {
	const failure = result.error as Failure | undefined;
	return {
		data: failure && !isPassing(failure) ? undefined : data,
		failure,
		staleSince: failure && result.fulfilledTimeStamp,
	};
}

export function useRecord<R extends Read>(
	route: R,
	...[options]: Options<R>
): Query<ResponseOf<R>> {
	const { data, failure, staleSince, refetch } = serverCache.useRecordQuery(urlOf(route, options), {
		skip: options?.skip,
		selectFromResult: (result) => essentials(result, result.currentData as ResponseOf<R>),
	});
	const reload = async () => options?.skip || refetch();
	usePolling(reload, true);
	return { data, failure, staleSince, reload };
}

export function useList<R extends Read>(route: R, ...[options]: Options<R>): ListQuery<ItemOf<R>> {
	const url = urlOf(route, options);
	const { data, failure, staleSince, refetch, fetchNextPage } = serverCache.useListInfiniteQuery(
		url,
		{
			skip: options?.skip,
			// While a search is typed, the previous results stay until the next arrive.
			selectFromResult: (result) =>
				essentials(result, /[?&]q=/.test(url) && !result.error ? result.data : result.currentData),
		},
	);
	const pages = data?.pages;
	const reload = async () => options?.skip || refetch();
	usePolling(reload, (pages?.length ?? 0) <= mostPagesPolled);
	return {
		data: useMemo(() => pages?.flatMap((page) => page.items as ItemOf<R>[]), [pages]),
		failure,
		staleSince,
		reload,
		loadMore: pages?.at(-1)?.nextCursor ? () => void fetchNextPage() : undefined,
	};
}

/** Puts a record that a write answered with into the cache, so that its screen needs no wait. */
export const recordArrived = <R extends Read>(
	route: R,
	address: AddressOf<R>,
	value: ResponseOf<R>,
) =>
	serverCache.util.upsertQueryEntries([
		{ endpointName: "record", arg: urlOf(route, address), value },
	]);
