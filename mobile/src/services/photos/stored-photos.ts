import { routes } from "@purser/contract";
import { fromByteArray } from "base64-js";

import type { ApiClient } from "../api/api-client.service";

export type PhotoSize = "full" | "thumbnail";

const thumbnailsKept = 300;
const thumbnailsByClient = new WeakMap<ApiClient, Map<string, string>>();

/** Thumbnails by id, oldest first. They are kept in memory alone, and only until sign-out. */
export function thumbnailsOf(client: ApiClient): Map<string, string> {
	const known = thumbnailsByClient.get(client);
	if (known) return known;
	const thumbnails = new Map<string, string>();
	thumbnailsByClient.set(client, thumbnails);
	client.events.on("signedOut", () => thumbnails.clear());
	return thumbnails;
}

/** A stored photo as a base64 data URI. It is an API call like any, so an old token is refreshed. */
export async function photoDataUri(
	client: ApiClient,
	id: string,
	size: PhotoSize = "full",
): Promise<string> {
	const bytes = await client.call(routes.getFile, { params: { id }, query: { size } });
	const uri = `data:image/jpeg;base64,${fromByteArray(new Uint8Array(bytes))}`;
	if (size === "thumbnail") {
		const thumbnails = thumbnailsOf(client).set(id, uri);
		const [oldest = id] = thumbnails.keys();
		if (thumbnails.size > thumbnailsKept) thumbnails.delete(oldest);
	}
	return uri;
}
