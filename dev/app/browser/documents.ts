import {
	type DeviceFile,
	type Documents,
	onA4,
} from "@purser/mobile/src/services/documents/documents";

import { apiUrl } from "../api-url";

function download(file: File): Promise<void> {
	const href = URL.createObjectURL(file);
	Object.assign(document.createElement("a"), { href, download: file.name }).click();
	URL.revokeObjectURL(href);
	return Promise.resolve();
}

function deviceFile(file: File): DeviceFile {
	const upload = new FormData();
	upload.append("file", file);
	return { name: file.name, size: file.size, upload, share: () => download(file) };
}

const chooseFile = () =>
	new Promise<File | undefined>((resolve) => {
		const input = Object.assign(document.createElement("input"), { type: "file" });
		input.onchange = input.oncancel = () => resolve(input.files?.[0]);
		input.click();
	});

/** Sharing is a download. A page can't make a PDF by itself, so the dev server prints it. */
export const browserDocuments: Documents = {
	async pick() {
		const file = await chooseFile();
		// A copy, as on a phone: a browser won't upload a file that has been saved again since.
		return file && deviceFile(new File([await file.arrayBuffer()], file.name, { type: file.type }));
	},

	share: ({ name, type, bytes }) => download(new File([bytes], name, { type })),

	shareText: (text) => download(new File([text], "message.txt", { type: "text/plain" })),

	async print({ name, html, marginMm }) {
		const response = await fetch(`${apiUrl}/dev/print`, {
			method: "POST",
			body: onA4(html, marginMm),
		});
		if (!response.ok) throw new Error(`The dev server couldn't print: ${await response.text()}`);
		return deviceFile(new File([await response.blob()], name, { type: "application/pdf" }));
	},

	// The browser holds these files in memory only.
	clearCache: () => undefined,
};
