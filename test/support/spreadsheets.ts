import { readFile } from "node:fs/promises";

/** Picks a file of this text, or these bytes, on an import screen. */
export async function chooseFile(page, name, content) {
	const chooser = page.waitForEvent("filechooser");
	await page.getByRole("button", { name: /Choose (a|another|the corrected) file/ }).click();
	const file = { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
	await (await chooser).setFiles(file);
}

/** Taps "CSV" or "Excel" where an export offers them, and gives the file's bytes. */
export async function exportAs(page, format) {
	const download = page.waitForEvent("download");
	await page.getByRole("button", { name: new RegExp(`^${format} `) }).click();
	return readFile(await (await download).path());
}
