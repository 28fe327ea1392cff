export type { AccountEntry, Payable, StaffAccount } from "./account";
export * from "./routes";
