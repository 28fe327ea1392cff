import sharp from "sharp";

const drawings = {
	tap: `
		<pattern id="tile" width="80" height="80" patternUnits="userSpaceOnUse">
			<rect width="80" height="80" fill="#cfe3e6" stroke="#f4f8f8" stroke-width="6"/></pattern>
		<rect width="640" height="480" fill="url(#tile)"/>
		<path d="M400 380V170a60 60 0 0 0-120 0v25" fill="none" stroke="#7d8894" stroke-width="30"/>
		<path d="M400 320h70" stroke="#5f6a76" stroke-width="18" stroke-linecap="round"/>
		<path d="M280 220q26 44 0 48q-26-4 0-48m0 76q20 34 0 38q-20-4 0-38" fill="#3c8fd6"/>
		<path d="M90 380h460q-10 100-110 100H200q-100 0-110-100" fill="#fff" stroke="#b4bec8" stroke-width="6"/>`,
	door: `
		<pattern id="slat" width="10" height="30" patternUnits="userSpaceOnUse">
			<rect width="10" height="30" fill="#51729c"/><rect width="10" height="5" fill="#3a5578"/></pattern>
		<rect width="640" height="480" fill="#c9c4ba"/><rect y="420" width="640" height="60" fill="#8a8a88"/>
		<rect x="130" y="50" width="380" height="370" fill="#23262b"/>
		<path d="M130 50h380v230l-380 40z" fill="url(#slat)"/>
		<path d="M130 320l380-40M118 420V300M522 420V300" stroke="#e8b71f" stroke-width="16"/>`,
};
export type Drawing = keyof typeof drawings;

export async function drawnPhoto(drawing: Drawing): Promise<File> {
	const svg = `<svg width="640" height="480">${drawings[drawing]}</svg>`;
	const bytes = await sharp(Buffer.from(svg)).jpeg().toBuffer();
	return new File([new Uint8Array(bytes)], `${drawing}.jpg`);
}
