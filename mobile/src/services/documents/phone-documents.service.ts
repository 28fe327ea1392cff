import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { type DeviceFile, type Documents, onA4 } from "./documents";

const a4InPoints = { width: 595, height: 842 };
const pointsPerMm = 72 / 25.4;

function deviceFile({ uri, size }: File, name: string, type: string): DeviceFile {
	const upload = new FormData();
	// React Native sends a part of this shape straight from disk. Android needs its type.
	upload.append("file", { uri, name, type } as unknown as Blob);
	return {
		name,
		size,
		upload,
		share: () => shareAsync(uri, { mimeType: type, dialogTitle: name }),
	};
}

const getCacheDirectory = () => new Directory(Paths.cache, "documents");

/** The recipient of a shared file sees its name on disk, so `name` is kept as far as possible. */
function getCacheFile(name: string): File {
	const directory = getCacheDirectory();
	directory.create({ idempotent: true });
	return new File(directory, name.replace(/[\\/:*?"<>|#%]/g, "-"));
}

async function moveToCache(uri: string, name: string): Promise<File> {
	const file = getCacheFile(name);
	await new File(uri).move(file, { overwrite: true });
	return file;
}

export const phoneDocuments: Documents = {
	async pick() {
		// Any type, since Android's file providers don't agree on that of a CSV file.
		const [picked] = (await getDocumentAsync()).assets ?? [];
		if (!picked) return undefined;
		const { uri, name, mimeType } = picked;
		// The picker's copy has a generated name, which is safe in the URI of an upload.
		const file = await moveToCache(uri, Paths.basename(uri));
		return deviceFile(file, name, mimeType ?? "application/octet-stream");
	},

	async share({ name, type, bytes }) {
		const file = getCacheFile(name);
		file.create({ overwrite: true });
		file.write(new Uint8Array(bytes));
		await deviceFile(file, name, type).share();
	},

	async shareText(message) {
		await Share.share({ message });
	},

	async print({ name, html, marginMm }) {
		// iOS takes its margins from this option, and Android from the page rule.
		const margin = marginMm * pointsPerMm;
		const { uri } = await printToFileAsync({
			...a4InPoints,
			html: onA4(html, marginMm),
			margins: { top: margin, right: margin, bottom: margin, left: margin },
		});
		return deviceFile(await moveToCache(uri, name), name, "application/pdf");
	},

	clearCache() {
		const directory = getCacheDirectory();
		if (directory.exists) directory.delete();
	},
};
