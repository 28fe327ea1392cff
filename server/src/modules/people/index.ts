import "./hooks";
import "./tables";

import { routes } from "@purser/contract";

import { handle, type ServerModule, taken } from "../../platform";
import { departmentHandlers } from "./departments";
import { createInvite } from "./invites";
import { alreadyJoined, joiningHandlers } from "./joining";
import { memberHandlers } from "./members";

export { createOrg, inviteAdmin } from "./orgs";
export { holdersOf } from "./role-holders";

export const peopleModule: ServerModule = {
	handlers: [
		...joiningHandlers,
		...memberHandlers,
		...departmentHandlers,
		handle(routes.createInvite, ({ db, now, body }) => createInvite(db, now, body)),
	],
	constraints: {
		department_name_taken: taken("name", "Another department has this name."),
		member_email_taken: taken("email", "Another member has this email address."),
		member_phone_taken: taken("phone", "Another member has this phone number."),
		member_card_taken: taken("cardId", "Another member has this card."),
		one_org_per_account: alreadyJoined(),
	},
};
