import { z } from "zod";

import { id, pageOf, route, searchQuery, text } from "../core";

const department = z.object({
	id: z.string(),
	name: z.string(),
	approverId: z.string().nullable(),
	approverName: z.string().nullable(),
	/** False while requests go to the admins: the approver is unset, gone or yet to join. */
	approverCanAct: z.boolean(),
	memberCount: z.number(),
});
export type Department = z.infer<typeof department>;

const departmentInput = z.object({ name: text(100, "Enter a name."), approverId: id.nullish() });

export const departmentRoutes = {
	listDepartments: route({
		method: "GET",
		path: "/departments",
		summary: "List departments",
		access: "member",
		query: searchQuery,
		response: pageOf(department),
	}),
	createDepartment: route({
		method: "POST",
		path: "/departments",
		summary: "Create a department",
		access: ["admin"],
		body: departmentInput,
		response: department,
		creates: true,
	}),
	getDepartment: route({
		method: "GET",
		path: "/departments/:id",
		summary: "Read a department",
		access: "member",
		response: department,
	}),
	updateDepartment: route({
		method: "PATCH",
		path: "/departments/:id",
		summary: "Rename a department or change its approver",
		access: ["admin"],
		body: departmentInput.partial(),
		response: department,
	}),
	archiveDepartment: route({
		method: "DELETE",
		path: "/departments/:id",
		summary: "Archive a department that has no active members",
		access: ["admin"],
	}),
};
