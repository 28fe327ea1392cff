export { ExportChoices, ExportSheet } from "./export-sheet.component";
export { ImportFlow } from "./import-flow.component";
