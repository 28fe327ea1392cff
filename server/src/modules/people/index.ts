import "./hooks";
import "./tables";

import { routes } from "@purser/contract";

import { handle, type ServerModule, taken } from "../../platform";
import { deleteAccount, sweepKeptNames } from "./account-deletion";
import { changeLogHandler } from "./change-log";
import { departmentHandlers } from "./departments";
import { inviteHandlers } from "./invites";
import { alreadyJoined, joiningHandlers } from "./joining";
import { addMember, changeMember } from "./member-changes";
import { memberImportHandler } from "./member-import";
import { memberExportHandler } from "./member-sheet";
import { listMembers, readMember } from "./members";
import { readSetUpProgress } from "./set-up";
import { settingsHandlers } from "./settings";

export { logChange } from "./change-log";
export { buildMemberSearch } from "./member-search";
export { createOrg, inviteAdmin } from "./orgs";
export { hasActiveRole, holdersOf } from "./role-holders";

export const peopleModule: ServerModule = {
	handlers: [
		...joiningHandlers,
		...settingsHandlers,
		...inviteHandlers,
		...departmentHandlers,
		changeLogHandler,
		memberImportHandler,
		memberExportHandler,
		handle(routes.listMembers, (call) => listMembers(call, call.query)),
		handle(routes.createMember, (call) => addMember(call, call.body)),
		handle(routes.getMember, ({ db, params }) => readMember(db, params.id)),
		handle(routes.updateMember, (call) => changeMember(call, call.params.id, call.body)),
		handle(routes.deactivateMember, (call) =>
			changeMember(call, call.params.id, { active: false }),
		),
		handle(routes.deleteMe, ({ system, account }) => deleteAccount(system, account)),
	],
	home: readSetUpProgress,
	sweeps: [sweepKeptNames],
	constraints: {
		department_name_taken: taken("name", "Another department has this name."),
		member_email_taken: taken("email", "Another member has this email address."),
		member_phone_taken: taken("phone", "Another member has this phone number."),
		member_card_taken: taken("cardId", "Another member has this card."),
		one_org_per_account: alreadyJoined(),
	},
};
