import type { Role } from "@purser/contract";

/** The roles in whose To do list other members' requests can appear. */
export const todoRoles: readonly Role[] = ["approver", "storekeeper", "dispatcher", "service"];
