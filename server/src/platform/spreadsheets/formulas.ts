/**
 * Spreadsheet programs run text that starts like this as a formula, or show it as an error. Text
 * that already has apostrophes before it gets one more, so that reading it back is exact.
 */
export const needsEscape = /^'*(?:[=+\-@\t\r＝＋－＠]|#(?:N\/A|[A-Z/0]+[!?])$)/;

export const isEscaped = (text: string): boolean => text.startsWith("'") && needsEscape.test(text);

/** Also unwraps ="007", which is how other programs keep a code's leading zeros. */
export const unescapeFormula = (text: string): string =>
	isEscaped(text) ? text.slice(1) : (/^="([^"]*)"$/.exec(text)?.[1] ?? text);

export const isFormulaError = (text: string): boolean =>
	/^#(?:N\/A|NAME\?|(?:REF|VALUE|NUM|NULL|DIV\/0|SPILL|CALC|ERROR)!)$/.test(text);
