export * from "./item";
export * from "./lines";
export type { StockMovement } from "./movement";
export * from "./routes";
export { maxSupplyLines, type SupplyLine } from "./supply-request";
