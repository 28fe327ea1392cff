import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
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

/** Whoever receives a shared file sees the name that it has on disk. */
const inCache = (name: string) => new File(Paths.cache, name.replace(/[\\/:*?"<>|#%]/g, "-"));

export const phoneDocuments: Documents = {
	async pick() {
		// Any type, since Android's file providers don't agree on that of a CSV file.
		const [picked] = (await getDocumentAsync()).assets ?? [];
		if (!picked) return undefined;
		const { uri, name, mimeType } = picked;
		return deviceFile(new File(uri), name, mimeType ?? "application/octet-stream");
	},

	async share({ name, type, bytes }) {
		const file = inCache(name);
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
		const file = inCache(name);
		await new File(uri).move(file, { overwrite: true });
		return deviceFile(file, name, "application/pdf");
	},
};
