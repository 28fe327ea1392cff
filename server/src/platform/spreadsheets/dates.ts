import { day, type ImportQuery, month } from "@purser/contract";

export type DateOrder = NonNullable<ImportQuery["dateOrder"]>;

const monthNames = Array.from({ length: 12 }, (_, index) =>
	new Date(2000, index, 15).toLocaleString("en", { month: "long" }).toLowerCase(),
);

const longestDate = 60;

/** The numbers of a date without its time of day, and its month if that is spelled out. */
function partsOf(text: string) {
	const date = text
		.slice(0, longestDate)
		.toLowerCase()
		.replace(/[t ]\d{1,2}:\d\d.*/, "");
	const words = date.match(/[a-z]{3,}/g) ?? [];
	const namedMonth = monthNames.findIndex((name) => words.some((word) => name.startsWith(word)));
	const numbers: string[] = date.match(/\d+/g) ?? [];
	return { numbers, namedMonth: namedMonth < 0 ? undefined : String(namedMonth + 1) };
}

const spell = (year: string, ...rest: string[]) =>
	[year.length === 2 ? `20${year}` : year, ...rest.map((part) => part.padStart(2, "0"))].join("-");

/** A day as in 2027-01-07, or undefined if there is no such day when read in this order. */
export function readDay(text: string, order: DateOrder): string | undefined {
	const { numbers, namedMonth } = partsOf(text.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3"));
	const [first = "", second = "", third = ""] = numbers;
	if (numbers.length !== (namedMonth ? 2 : 3)) return undefined;
	const check = (year: string, ...rest: string[]) => day.safeParse(spell(year, ...rest)).data;

	if (first.length === 4) return check(first, namedMonth ?? second, namedMonth ? second : third);
	if (namedMonth) return check(second, namedMonth, first);
	// Nobody writes the month first with points.
	return order === "dayFirst" || /^\d+\./.test(text)
		? check(third, second, first)
		: check(third, first, second);
}

/** A month as in 2027-01, from a month or from any day in it. */
export function readMonth(text: string, order: DateOrder): string | undefined {
	const { numbers, namedMonth } = partsOf(text.replace(/^(\d{4})(\d\d)$/, "$1-$2"));
	const [first = "", second = ""] = numbers;
	if (numbers.length !== (namedMonth ? 1 : 2)) return readDay(text, order)?.slice(0, 7);
	if (namedMonth) return month.safeParse(spell(first, namedMonth)).data;
	if (first.length === 4) return month.safeParse(spell(first, second)).data;
	return second.length === 4 ? month.safeParse(spell(second, first)).data : undefined;
}

/** The order that this date proves, as 25/01/2027 does and 01/02/2027 doesn't. */
export function dateOrderOf(text: string): DateOrder | undefined {
	const dayFirst = readDay(text, "dayFirst") !== undefined;
	if (dayFirst === (readDay(text, "monthFirst") !== undefined)) return undefined;
	return dayFirst ? "dayFirst" : "monthFirst";
}
