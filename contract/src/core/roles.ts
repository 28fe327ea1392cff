export const roles = [
	"employee",
	"approver",
	"dispatcher",
	"driver",
	"service",
	"guard",
	"storekeeper",
	"admin",
] as const;
export type Role = (typeof roles)[number];

const rolesOfAnAdmin: readonly Role[] = ["approver", "storekeeper"];

/** Everyone is an employee, and an admin can act as approver and storekeeper. */
export function actsAs(member: { roles: readonly Role[] }, ...anyOf: readonly Role[]): boolean {
	return anyOf.some(
		(role) =>
			role === "employee" ||
			member.roles.includes(role) ||
			(member.roles.includes("admin") && rolesOfAnAdmin.includes(role)),
	);
}
