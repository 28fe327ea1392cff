// Reads or writes one workbook and exits. It is JavaScript because Node starts it by itself,
// without the loader that the rest of the server has in development.
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

/** @import { WorkbookAnswer, WorkbookTask } from "./workbook" */

const maxUnpackedBytes = 80 * 1024 * 1024;

/**
 * The number of digits that each cell style pads to, as the format 00000 does.
 * @param {string} styles
 */
function paddingByStyle(styles) {
	const formats = [...styles.matchAll(/<numFmt [^<>]*>/g)].map(([tag]) => ({
		id: /numFmtId="(\d+)"/.exec(tag)?.[1],
		digits: /formatCode="(0{2,60})"/.exec(tag)?.[1]?.length,
	}));
	const cellStyles = styles.slice(styles.indexOf("<cellXfs"), styles.indexOf("</cellXfs>"));
	return [...cellStyles.matchAll(/<xf\b[^<>]*>/g)].map(
		([tag]) => formats.find(({ id }) => tag.includes(`numFmtId="${id}"`))?.digits,
	);
}

/**
 * Turns two kinds of cell into the text that the person sees. read-excel-file would give 42 for a
 * code shown as 00042, and nothing at all for #N/A.
 * @param {string} sheet
 * @param {(number | undefined)[]} padding
 */
const asShown = (sheet, padding) =>
	sheet.replace(
		/<c ([^<>]*)>(?:<f\b[^<>]*>(?:[^<]*<\/f>)?)?<v>(\d+|#[^<]*)<\/v>/g,
		/** @type {(cell: string, attributes: string, value: string) => string} */
		(cell, attributes, value) => {
			const type = /\bt="(\w+)"/.exec(attributes)?.[1] ?? "n";
			const digits = type === "n" && padding[Number(/\bs="(\d+)"/.exec(attributes)?.[1])];
			if (type !== "e" && !digits) return cell;
			return `<c ${attributes.replace(/\bt="\w+"/, "")} t="str"><v>${value.padStart(digits || 0, "0")}</v>`;
		},
	);

/** @param {unknown} value */
function toCell(value) {
	if (typeof value === "string" || typeof value === "number") return value;
	return value instanceof Date ? (value.toJSON() ?? "#NUM!") : String(value ?? "");
}

/** @param {string} digits Kept as text when a JavaScript number would lose some of them. */
const parseNumber = (digits) => (/^\d{15,}[1-9]0*$/.test(digits) ? digits : Number(digits));

/**
 * @param {Uint8Array} bytes
 * @param {number} maxRows
 * @returns {Promise<WorkbookAnswer>}
 */
async function read(bytes, maxRows) {
	let unpacked = 0;
	// No part grows past the size that it declares, so one that lies is cut off and fails to parse.
	const parts = unzipSync(bytes, {
		filter: ({ name, originalSize }) =>
			/\.(xml|rels)$/.test(name) && (unpacked += originalSize) <= maxUnpackedBytes,
	});
	if (unpacked > maxUnpackedBytes) return { problem: "tooLarge" };

	const padding = paddingByStyle(strFromU8(parts["xl/styles.xml"] ?? new Uint8Array()));
	for (const [name, part] of Object.entries(parts)) {
		if (!name.startsWith("xl/worksheets/")) continue;
		const sheet = strFromU8(part);
		const filledRows = sheet.split("</row>").filter((row) => /<v>[^<]|<is>/.test(row));
		if (filledRows.length > maxRows) return { problem: "tooManyRows" };
		if (padding.some(Boolean) || sheet.includes('t="e"')) {
			parts[name] = strToU8(asShown(sheet, padding));
		}
	}

	const { default: readWorkbook } = await import("read-excel-file/universal");
	const repacked = /** @type {ArrayBuffer} */ (zipSync(parts, { level: 0 }).buffer);
	const sheets = await readWorkbook(repacked, { parseNumber });
	return {
		sheets: sheets.map(({ sheet, data }) => ({
			name: sheet,
			rows: data.map((row) => row.map(toCell)),
		})),
	};
}

/**
 * @param {WorkbookTask} task
 * @returns {Promise<WorkbookAnswer>}
 */
async function perform(task) {
	if ("bytes" in task) return read(task.bytes, task.maxRows).catch(() => ({ problem: "damaged" }));
	const { default: writeWorkbook } = await import("write-excel-file/node");
	return { bytes: await writeWorkbook(task.rows, task.options).toBuffer() };
}

process.once("message", (/** @type {WorkbookTask} */ task) => {
	void perform(task).then((answer) => process.send?.(answer, () => process.disconnect()));
});
