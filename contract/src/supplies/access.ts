export const forMembers = { access: "member", module: "supplies" } as const;
export const forStorekeepers = { access: ["storekeeper"], module: "supplies" } as const;
