import { sql } from "kysely";

import type { OrgContext } from "../../platform";

const lock = sql`pg_advisory_xact_lock(hashtextextended(current_org() || ' fleet', 0))`;

/**
 * Whatever changes a ride or a vehicle takes this first. One change can touch two rides and all
 * their requests, and a fleet sees few changes, so one lock per organisation serves.
 */
export const lockFleet = ({ db }: OrgContext) => sql`select ${lock}`.execute(db);

/** Does nothing for a request of another kind. */
export const lockFleetFor = ({ db }: OrgContext, requestId: string) =>
	sql`select ${lock} from car_requests where request_id = ${requestId}`.execute(db);
