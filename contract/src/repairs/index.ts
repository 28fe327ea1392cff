export { type QuoteLine, type RepairPayer, repairPayers } from "./repair-request";
export * from "./routes";
