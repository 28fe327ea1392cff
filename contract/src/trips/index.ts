export * from "./mileage";
export { maxOutlinePoints, type Trace, traceOf } from "./outline";
export * from "./routes";
export * from "./trip";
