import type { SupplyItem } from "@purser/contract";
import escapeHtml from "escape-html";
import QRCode from "qrcode";

export const labelsPerSheet = 21;
export const sheetMarginMm = 10;

// Three across and seven down, with lines to cut along.
const style = `
	body { margin: 0; font: 9pt/1.25 "Open Sans", Helvetica, Roboto, sans-serif }
	section { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)) }
	section + section { break-before: page }
	article { box-sizing: border-box; height: 37mm; display: flex; align-items: center;
		padding-right: 2mm; overflow: hidden; border: 0.2mm dashed silver }
	svg { flex: none; width: 27mm; height: 27mm }
	div { min-width: 0; overflow-wrap: anywhere }
	h1, h2, p { margin: 0 }
	h1 { font-size: 13pt }
	h2 { font-size: 10pt; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 4; overflow: hidden }`;

async function labelHtml({ code, name, unit, shelf }: SupplyItem) {
	return `<article>${await QRCode.toString(code, { type: "svg" })}<div>
		<h1>${escapeHtml(shelf ?? "")}</h1><h2 dir="auto">${escapeHtml(name)}</h2>
		<p>${escapeHtml(code)}</p><p>${escapeHtml(unit)}</p>
	</div></article>`;
}

/** A4 sheets of labels. Each QR code holds the item's code, which the scanner looks up. */
export async function labelSheetsHtml(labels: readonly SupplyItem[]): Promise<string> {
	const drawn = await Promise.all(labels.map(labelHtml));
	const sheets = Array.from(
		{ length: Math.ceil(drawn.length / labelsPerSheet) },
		(_, n) =>
			`<section>${drawn.slice(n * labelsPerSheet, (n + 1) * labelsPerSheet).join("")}</section>`,
	);
	return `<!doctype html><meta charset="utf-8"><style>${style}</style>${sheets.join("")}`;
}
