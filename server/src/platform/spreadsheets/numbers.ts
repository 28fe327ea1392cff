import type { ImportQuery } from "@purser/contract";

export type DecimalMark = NonNullable<ImportQuery["decimalMark"]>;

// Groups of two digits before the last group are the Indian way, as in 1,00,000.
const spelling = (decimal: string, thousands: string) =>
	new RegExp(
		`^(\\d*|[1-9]\\d{0,2}(?:[${thousands} '’]\\d{2,3})*[${thousands} '’]\\d{3})(?:[${decimal}](\\d+|-))?$`,
	);
const spellings = { point: spelling(".", ","), comma: spelling(",", ".") };

const longestNumber = 60;

/** The digits of “-€ 1.234,50”, apart from its sign and from whatever else stands around them. */
export function splitNumber(text: string) {
	if (text.length > longestNumber) return undefined;
	const parts = /^(\D*?)((?<!\p{L})[.,]\d+|\d(?:.*\d)?(?:[.,]-)?)(\D*)$/u.exec(
		text.normalize("NFKC"),
	);
	if (!parts) return undefined;
	const [, before = "", digits = "", after = ""] = parts;
	return {
		digits,
		negative: /[-−–(]/.test(before) || after.trim() === "-",
		label: (before + after).replace(/[-−–+().'\s]/g, ""),
	};
}

/** As a plain decimal such as 1234.50, or undefined if the digits can't be read with this mark. */
export function readDigits(digits: string, mark: DecimalMark): string | undefined {
	const [, whole, fraction = "-"] = spellings[mark].exec(digits) ?? [];
	if (whole === undefined) return undefined;
	return (whole.replace(/\D/g, "") || "0") + (fraction === "-" ? "" : `.${fraction}`);
}

/** The decimal mark that this number proves, as 12,50 does and 1,250 doesn't. */
export function decimalMarkOf(text: string): DecimalMark | undefined {
	if (!/[.,]/.test(text)) return undefined;
	const digits = splitNumber(text)?.digits ?? "";
	const withPoint = readDigits(digits, "point") !== undefined;
	if (withPoint === (readDigits(digits, "comma") !== undefined)) return undefined;
	return withPoint ? "point" : "comma";
}

const labelsByCurrency: Record<string, string[]> = {};

/** Whether a label such as € or EUR stands for this currency. */
export function meansCurrency(label: string, currency: string): boolean {
	labelsByCurrency[currency] ??= (["code", "symbol", "narrowSymbol"] as const).flatMap(
		(currencyDisplay) =>
			new Intl.NumberFormat("en", { style: "currency", currency, currencyDisplay })
				.formatToParts(0)
				.filter(({ type }) => type === "currency")
				.map(({ value }) => value.toUpperCase()),
	);
	return labelsByCurrency[currency].includes(label.toUpperCase());
}
