/** Those who keep rooms and issue bills. */
export const dormitoryStaff = ["service", "admin"] as const;

export const forResidents = { access: "member", module: "dormitory" } as const;
export const forStaff = { access: dormitoryStaff, module: "dormitory" } as const;
