import sharp from "sharp";

/** A drawn photo of a till receipt. */
export async function receiptPhoto(shop: string, amount: string): Promise<File> {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="640"
			font-family="monospace" font-size="20" text-anchor="middle" fill="#333">
		<rect width="480" height="640" fill="#7a6a58"/>
		<g transform="rotate(-2 240 320)">
			<rect x="70" y="40" width="340" height="560" fill="#fbfaf5"/>
			<text x="240" y="120" font-size="26" font-weight="bold">${shop.toUpperCase()}</text>
			<text x="240" y="155">Customer copy</text>
			<path d="M100 200h280M100 400h280" stroke="#333" stroke-dasharray="6 4"/>
			<text x="240" y="270">TOTAL</text>
			<text x="240" y="330" font-size="40" font-weight="bold">EUR ${amount}</text>
			<text x="240" y="460">Paid by card</text>
			<text x="240" y="540">Thank you</text>
		</g>
	</svg>`;
	const jpeg = await sharp(Buffer.from(svg)).jpeg().toBuffer();
	return new File([new Uint8Array(jpeg)], "receipt.jpg", { type: "image/jpeg" });
}
