import { nameKey } from "../../platform/spreadsheets";

/**
 * A comparison key for a code, such as a payroll reference or a room number, that is unchanged
 * when a spreadsheet program saves the code as a number: "0071", "71" and "71.0" share one key.
 */
export const getCodeKey = (code: string): string =>
	nameKey(code.normalize("NFKC")).replace(/^0*(\d+)(?:\.0)?$/, "$1");
