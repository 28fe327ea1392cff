import type { QueryOf, Routes } from "@purser/contract";
import { t } from "i18next";

import type { Area } from "../../app/area";
import { ChangeLogScene } from "./change-log.component";
import { ConsoleScene } from "./console.component";
import { EditDepartmentScene, NewDepartmentScene } from "./department-form.component";
import { DepartmentMembersScene, DepartmentsScene } from "./departments.component";
import { InviteScene } from "./invite.component";
import { NewInviteScene } from "./invite-form.component";
import { InvitesScene, InviteUsesScene } from "./invites.component";
import { MemberScene } from "./member.component";
import { EditMemberScene, NewMemberScene } from "./member-form.component";
import { ImportMembersScene, MembersScene } from "./members.component";
import { setUpPrompts } from "./set-up-prompts";
import { SettingsScene } from "./settings.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		Admin: undefined;
		OrgSettings: undefined;
		ChangeLog: { subjectId: string } | undefined;
		Members: Pick<QueryOf<Routes["listMembers"]>, "status"> | undefined;
		NewMember: undefined;
		ImportMembers: undefined;
		Member: { id: string };
		EditMember: { id: string };
		Invites: undefined;
		NewInvite: undefined;
		MemberInvite: { id: string };
		InviteUses: { id: string };
		Departments: undefined;
		NewDepartment: undefined;
		EditDepartment: { id: string };
		DepartmentMembers: { id: string };
	}
}

export const adminArea: Area = {
	screens: {
		Admin: { component: ConsoleScene, path: "admin" },
		OrgSettings: { component: SettingsScene, path: "admin/settings" },
		ChangeLog: { component: ChangeLogScene, path: "admin/change-log" },
		Members: { component: MembersScene, path: "admin/members" },
		NewMember: { component: NewMemberScene, path: "admin/members/new" },
		ImportMembers: { component: ImportMembersScene, path: "admin/members/import" },
		Member: { component: MemberScene, path: "admin/members/:id" },
		EditMember: { component: EditMemberScene, path: "admin/members/:id/edit" },
		Invites: { component: InvitesScene, path: "admin/invites" },
		NewInvite: { component: NewInviteScene, path: "admin/invites/new" },
		MemberInvite: { component: InviteScene, path: "admin/invites/:id" },
		InviteUses: { component: InviteUsesScene, path: "admin/invites/:id/uses" },
		Departments: { component: DepartmentsScene, path: "admin/departments" },
		NewDepartment: { component: NewDepartmentScene, path: "admin/departments/new" },
		EditDepartment: { component: EditDepartmentScene, path: "admin/departments/:id" },
		DepartmentMembers: { component: DepartmentMembersScene, path: "admin/departments/:id/members" },
	},
	tiles: [
		{
			roles: ["admin"],
			icon: "shield-account-outline",
			label: () => t("admin:title"),
			to: ["Admin"],
		},
	],
	prompts: setUpPrompts,
};
