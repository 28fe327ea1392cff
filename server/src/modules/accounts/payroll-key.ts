import { readDay, readMonth } from "../../platform/spreadsheets";
import { getCodeKey } from "./code-key";

const monthName = /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec/;
const datePart = `(\\d{1,4}|(${monthName.source})[a-z]*)`;
const datePattern = new RegExp(`^${datePart}([-/., ]+${datePart}){1,2}$`, "i");

/**
 * The same key for each way that a spreadsheet program saves `reference`, such as 2027-01 and Jan-27.
 * Undefined for a date whose day and month could be swapped.
 */
export function getPayrollKey(reference: string): string | undefined {
	if (!datePattern.test(reference)) return getCodeKey(reference);

	const dayFirst = readDay(reference, "dayFirst");
	const monthFirst = readDay(reference, "monthFirst");
	if (dayFirst && monthFirst && dayFirst !== monthFirst) return undefined;

	// A workbook stores a month as its first day.
	const month = readMonth(reference, "dayFirst");
	return dayFirst ?? monthFirst ?? (month ? `${month}-01` : getCodeKey(reference));
}
