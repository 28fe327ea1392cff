export * from "./mileage";
export * from "./outline";
export * from "./routes";
export * from "./trip";
