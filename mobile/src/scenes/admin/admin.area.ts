import { t } from "i18next";

import type { Area } from "../../app/area";
import { ConsoleScene } from "./console.component";
import { EditDepartmentScene, NewDepartmentScene } from "./department-form.component";
import { DepartmentsScene } from "./departments.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		Admin: undefined;
		Departments: undefined;
		NewDepartment: undefined;
		EditDepartment: { id: string };
	}
}

export const adminArea: Area = {
	screens: {
		Admin: { component: ConsoleScene, path: "admin" },
		Departments: { component: DepartmentsScene, path: "admin/departments" },
		NewDepartment: { component: NewDepartmentScene, path: "admin/departments/new" },
		EditDepartment: { component: EditDepartmentScene, path: "admin/departments/:id" },
	},
	tiles: [
		{
			roles: ["admin"],
			icon: "shield-account-outline",
			label: () => t("admin:title"),
			to: ["Admin"],
		},
	],
};
