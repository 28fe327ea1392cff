import { departmentRoutes } from "./departments";
import { joiningRoutes } from "./joining";
import { memberRoutes } from "./members";

export type { Department } from "./departments";
export type { Me } from "./joining";
export type { Member } from "./members";
export { type Org, type OrgInput, orgInput } from "./org";

export const peopleRoutes = { ...joiningRoutes, ...memberRoutes, ...departmentRoutes };
