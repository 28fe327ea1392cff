export * from "./item";
export * from "./lines";
export { reversibleKinds, type StockMovement } from "./movement";
export type { SupplyPickup } from "./pickup-routes";
export * from "./routes";
export * from "./stock";
export { stockHistoryDays } from "./stock-routes";
export { maxSupplyLines, recentUseDays, type SupplyLine } from "./supply-request";
