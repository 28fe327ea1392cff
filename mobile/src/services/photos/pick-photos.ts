import { maxPhotoSide } from "@purser/contract";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { Photos } from "./photos";

/** Saving as JPEG also turns an iPhone's HEIC into something that the server takes. */
async function resizedCopyOf(uri: string): Promise<string> {
	const context = ImageManipulator.manipulate(uri);
	// Measured once upright, as the picker may give a size of 0, or the one before rotation.
	const original = await context.renderAsync();
	const scale = maxPhotoSide / Math.max(original.width, original.height);
	if (scale < 1) context.resize({ width: Math.ceil(original.width * scale) });
	const resized = await context.renderAsync();
	const copy = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
	for (const bitmap of [original, resized, context]) bitmap.release();
	return copy.uri;
}

/** The picker hands over full-size copies with their location tags, which `discard` then deletes. */
export const photoPicker =
	(discard: Photos["discard"]): Photos["pick"] =>
	async (source, most) => {
		// The library needs no permission: the system's own picker shows it.
		if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return "denied";
		const { assets } = await (source === "camera"
			? launchCameraAsync()
			: launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most }));
		const originals = (assets ?? []).map(({ uri }) => uri);

		const copies: string[] = [];
		try {
			// One at a time, since a decoded photo takes some 50 MB. Older pickers ignore the limit.
			for (const uri of originals.slice(0, most)) copies.push(await resizedCopyOf(uri));
			return copies;
		} catch (error) {
			copies.forEach(discard);
			throw error;
		} finally {
			originals.forEach(discard);
		}
	};
