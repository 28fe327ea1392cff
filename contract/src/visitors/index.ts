export { type BookableRoom, type RoomUse, roomUses } from "./rooms";
export * from "./routes";
export { maxVisitDays, type VisitInput, type VisitSummary } from "./visit-request";
