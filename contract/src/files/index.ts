import { z } from "zod";

import { route, urlOf } from "../core";

/** The longer side of a stored photo, in pixels: enough to read a receipt. */
export const maxPhotoSide = 1600;

/** What `uploadPhoto` answered with. Until then a form holds the photo's place on the phone. */
export const photoId = z
	.uuid("A photo hasn't been uploaded yet. Wait for it, or remove it.")
	.toLowerCase();

export const fileRoutes = {
	uploadPhoto: route({
		method: "POST",
		path: "/files",
		summary: "Upload a JPEG, PNG or WebP photo, to attach to a record within a day",
		access: "member",
		upload: true,
		response: z.object({ id: z.string(), url: z.string() }),
		creates: true,
	}),
	getFile: route({
		method: "GET",
		path: "/files/:id",
		summary: "Download one's own upload, or a file of a record that one may read",
		access: "member",
		query: z.object({ size: z.enum(["full", "thumbnail"]).default("full") }),
		download: true,
	}),
};

/** A file's address on the API. Reading it takes the same bearer token as any call. */
export const fileUrl = (id: string): string => urlOf(fileRoutes.getFile, { params: { id } });
