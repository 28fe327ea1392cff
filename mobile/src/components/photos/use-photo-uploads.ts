import { routes } from "@purser/contract";
import { useEffect, useState } from "react";

import { type Failure, failureOf } from "../../services/api/failure";
import type { PhotoSource } from "../../services/photos/photos";
import { photoDataUri } from "../../services/photos/stored-photos";
import { useServices } from "../../services/services-context";

/** A form's photos: the id of each stored one, and the URI of each that is still on the phone. */
interface PhotoList {
	read: () => string[];
	write: (photos: string[]) => void;
}

/**
 * Picks photos and uploads them at once. A URI is no valid id, so the form can't be sent, and lose
 * a photo, while one is still on its way.
 */
export function usePhotoUploads({ read, write }: PhotoList) {
	const { client, photos } = useServices();
	const [failures, setFailures] = useState<Record<string, Failure | undefined>>({});
	const [picker, setPicker] = useState<PhotoSource | "denied" | "failed">();
	const [copies] = useState(() => new Set<string>());
	useEffect(() => () => copies.forEach((uri) => photos.discard(uri)), [copies, photos]);

	async function upload(uri: string) {
		setFailures((others) => ({ ...others, [uri]: undefined }));
		try {
			const { id } = await client.call(routes.uploadPhoto, { body: await photos.toUpload(uri) });
			// With the thumbnail at hand the tile doesn't blink. Without it, the tile loads it itself.
			await photoDataUri(client, id, "thumbnail").catch(() => undefined);
			write(read().map((photo) => (photo === uri ? id : photo)));
		} catch (error) {
			setFailures((others) => ({ ...others, [uri]: failureOf(error) }));
		}
	}

	async function add(source: PhotoSource, most: number) {
		if (picker === "camera" || picker === "library") return;
		setPicker(source);
		const picked = await photos.pick(source, most).catch(() => "failed" as const);
		if (typeof picked === "string") return setPicker(picked);
		setPicker(undefined);
		if (picked.length === 0) return;
		for (const uri of picked) copies.add(uri);
		write([...read(), ...picked]);
		for (const uri of picked) await upload(uri);
	}

	return { add, upload, failures, picker };
}
