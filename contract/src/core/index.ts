import "./validation-messages";

export * from "./lists";
export * from "./modules";
export * from "./refusal";
export * from "./roles";
export * from "./route";
export * from "./values";
export * from "./calendar";
export * from "./money";
