export * from "./core";
export * from "./auth";
export type { Home } from "./home";
export * from "./people";
export * from "./requests";
export * from "./routes";
export * from "./supplies";
