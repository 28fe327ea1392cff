export { cells, nameKey, tidyText } from "./cells";
export { type ExportColumn, exportSheet } from "./export-sheet";
export type { Columns } from "./headers";
export { importSheet, repeats, type Verdict } from "./import-sheet";
export { inTurns } from "./in-turns";
export { importProgressHandler } from "./progress";
export type { SheetRow } from "./rows";
export { readDay, readMonth } from "./dates";
