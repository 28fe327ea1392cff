import { type Position, position } from "@purser/contract";

const decimal = String.raw`\d+(?:[.,]\d+)?`;
/** A sign, degrees, minutes, seconds and a compass letter. All but the degrees may be missing. */
const angle = (letters: string) =>
	String.raw`([-+−]?)(${decimal})(?:[°º](?: ?(${decimal})['′’](?: ?(${decimal})["″”])?)?)?(?: ?([${letters}]))?`;
const pair = new RegExp(String.raw`^\(?${angle("NS")}(?: ?[,;] ?| )${angle("EW")}\)?$`, "i");

function degreesOf([sign = "", ...parts]: (string | undefined)[]): number {
	const [degrees = 0, minutes = 0, seconds = 0] = parts
		.slice(0, 3)
		.map((part = "0") => Number(part.replace(",", ".")));
	if (minutes >= 60 || seconds >= 60) return NaN;
	const size = degrees + minutes / 60 + seconds / 3600;
	return /[-−SW]/i.test(sign + (parts[3] ?? "")) ? -size : size;
}

/** Reads latitude and longitude as map apps copy them, with decimal points or commas. */
export function parseCoordinates(typed: string): Position | undefined {
	const tidy = typed.trim().replace(/\s+/g, " ");
	// With commas alone, as in 53,5,9, nothing says which one parts the two numbers.
	const match = /[.; °º]/.test(tidy) && pair.exec(tidy);
	if (!match) return undefined;
	return position.safeParse({ lat: degreesOf(match.slice(1, 6)), lng: degreesOf(match.slice(6)) })
		.data;
}

/** To about a metre, in the form that every map app takes back. */
export const formatCoordinates = ({ lat, lng }: Position): string =>
	`${lat.toFixed(5)}, ${lng.toFixed(5)}`;
