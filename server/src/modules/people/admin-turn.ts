import type { OrgDb } from "../../platform";

/**
 * Lets one change to members, departments or settings run at a time in an organisation. Otherwise
 * two admins could each remove the other, and the log could name the wrong earlier value.
 */
export const takeAdminTurn = (db: OrgDb) =>
	db.selectFrom("orgs").selectAll().forNoKeyUpdate().executeTakeFirstOrThrow();
