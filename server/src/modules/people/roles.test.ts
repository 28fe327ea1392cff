import { randomUUID } from "node:crypto";

import { roles, routes } from "@purser/contract";
import { serverForThisFile } from "@purser/test";
import { exampleInput } from "@purser/test/support/example-input";
import { describe, expect, test } from "vitest";

const server = await serverForThisFile();
const { admin, hire } = await server.foundOrg();
const department = await admin.createDepartment({ body: { name: "Assembly" } });
const staff = { admin };
for (const role of roles)
	staff[role] ??= await hire({ name: role, roles: [role], departmentId: department.id });
await admin.updateDepartment({ params: department, body: { approverId: staff.approver.id } });

// Written out rather than read from the contract, so that a wrong `access` there fails here.
describe("work routes", () => {
	const approverRoutes = ["approveRequest", "rejectRequest", "setMyStandIn"];
	const storekeeperRoutes = ["createSupplyItem", "receiveSupplyItem", "listSupplyPickups"];
	const expectedRoutesByRole = {
		employee: [],
		approver: approverRoutes,
		storekeeper: storekeeperRoutes,
		dispatcher: ["listCarRequestsToDispatch", "assignCar"],
		driver: ["listDriverJobs", "startRide", "publishBusPosition", "scanCode"],
		service: ["listRepairJobs", "quoteRepair", "createFee", "createMenu"],
		guard: ["scanCode", "checkVisitorIn", "registerWalkIn"],
		admin: [
			...approverRoutes,
			...storekeeperRoutes,
			"updateOrg",
			"getMember",
			"exportMembers",
			"createInvite",
			"listLoggedChanges",
			"createVehicle",
			"createBusRoute",
			"createFee",
			"createMenu",
			"publishAnnouncement",
		],
	};
	const workRoutes = new Set(Object.values(expectedRoutesByRole).flat());

	test.each(roles)("the %s role reaches its own and no others", async (role) => {
		const allowedRoutes = new Set();
		for (const name of workRoutes) {
			const { status } = await staff[role].attempt[name](exampleInput(routes[name], randomUUID()));
			if (status !== 403) allowedRoutes.add(name);
		}
		expect(allowedRoutes).toEqual(new Set(expectedRoutesByRole[role]));
	});
});

describe("a supply request's actions", () => {
	async function submitRequest() {
		const item = await admin.createSupplyItem({
			body: { name: randomUUID(), category: "office", unit: "box", stock: 1 },
		});
		return staff.employee.createSupplyRequest({
			body: { reason: "First day", lines: [{ itemId: item.id, qty: 1 }] },
		});
	}

	/** Omits the roles that can't read the request. */
	async function getActionsByRole(request) {
		const actionsByRole = {};
		for (const role of roles) {
			const { status, body } = await staff[role].attempt.getRequest({ params: request });
			if (status !== 404) actionsByRole[role] = body.actions;
		}
		return actionsByRole;
	}

	test("before approval, the requester can cancel and the approver or an admin decide", async () => {
		expect(await getActionsByRole(await submitRequest())).toEqual({
			employee: ["cancel"],
			approver: ["approve", "reject"],
			storekeeper: [],
			admin: ["approve", "reject"],
		});
	});

	test("after approval, only the storekeeper or an admin can act", async () => {
		const approved = await staff.approver.approveRequest({ params: await submitRequest() });
		expect(await getActionsByRole(approved)).toEqual({
			employee: [],
			approver: [],
			storekeeper: ["complete", "release"],
			admin: ["complete", "release"],
		});
	});
});
