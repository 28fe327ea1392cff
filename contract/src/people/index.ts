import { changeLogRoutes } from "./change-log";
import { departmentRoutes } from "./departments";
import { inviteRoutes } from "./invites";
import { joiningRoutes } from "./joining";
import { memberRoutes } from "./members";
import { orgRoutes } from "./org";

export type { FieldChange, LoggedChange } from "./change-log";
export type { Department } from "./departments";
export { defaultInviteDays, type Invite } from "./invites";
export type { Me } from "./joining";
export { maxCardIdLength, type Member, memberEmail, personName, roleList } from "./members";
export { type Org, type OrgInput, orgInput, peopleHome, timeZoneNamePattern } from "./org";

export const peopleRoutes = {
	...joiningRoutes,
	...orgRoutes,
	...inviteRoutes,
	...memberRoutes,
	...departmentRoutes,
	...changeLogRoutes,
};
