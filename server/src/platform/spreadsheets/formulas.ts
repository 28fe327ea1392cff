/**
 * Text that a spreadsheet program evaluates as a formula or shows as an error, or digits that an
 * apostrophe marks as text. Existing leading apostrophes match too, so that escaping is reversible.
 */
const escapePattern = /^'*(?:[=+\-@\t\r＝＋－＠]|(?:#(?:N\/A|[A-Z/0]+[!?])|'\d+)$)/;

export const isFormulaError = (text: string): boolean =>
	/^#(?:N\/A|NAME\?|(?:REF|VALUE|NUM|NULL|DIV\/0|SPILL|CALC|ERROR)!)$/.test(text);

/** Also unwraps ="007", which is how other programs keep a code's leading zeros. */
export function unescapeFormula(text: string): string {
	if (text.startsWith("'") && escapePattern.test(text)) return text.slice(1);
	return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}

export const escapeCsvText = (text: string): string =>
	escapePattern.test(text) ? `'${text}` : text;

/**
 * A workbook cell is typed, so its text is never evaluated. It is escaped only if an import would
 * otherwise change or reject it.
 */
export const escapeWorkbookText = (text: string): string =>
	unescapeFormula(text) !== text || isFormulaError(text) ? `'${text}` : text;
