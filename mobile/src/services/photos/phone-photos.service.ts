import { File } from "expo-file-system";

import type { Photos } from "./photos";
import { photoPicker } from "./pick-photos";

function discard(uri: string) {
	const file = new File(uri);
	if (file.exists) file.delete();
}

export const phonePhotos: Photos = {
	pick: photoPicker(discard),
	discard,
	toUpload(uri) {
		const body = new FormData();
		// React Native's XMLHttpRequest, which axios uses, streams a part with a `uri` from disk.
		body.append("file", { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob);
		return Promise.resolve(body);
	},
};
