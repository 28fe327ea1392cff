export { type RequestDetail, type RequestOf, workflows } from "./kinds";
export type { RequestBase, RequestSummary, TimelineEntry } from "./request";
export { requestRoutes, requestsHome } from "./routes";
export * from "./workflow";
export type { StandIn } from "./stand-in";
