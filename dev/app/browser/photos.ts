import type { Photos } from "@purser/mobile/src/services/photos/photos";
import { photoPicker } from "@purser/mobile/src/services/photos/pick-photos";

const discard = (uri: string) => URL.revokeObjectURL(uri);

/** Picking and resizing are the phone's own code. Only the files are a browser's blobs. */
export const browserPhotos: Photos = {
	pick: photoPicker(discard),
	discard,
	async toUpload(uri) {
		const body = new FormData();
		body.append("file", await (await fetch(uri)).blob(), "photo.jpg");
		return body;
	},
};
