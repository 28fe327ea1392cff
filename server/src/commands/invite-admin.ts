import { parseArgs } from "node:util";

import { id } from "@purser/contract";
import { z } from "zod";

import { inviteAdmin } from "../modules/people";
import { parseOrExit } from "../platform/settings";
import { withDatabase } from "./with-database";

const { values } = parseArgs({ options: { org: { type: "string" } }, strict: false });
const { org } = parseOrExit(z.object({ org: id }), values);

await withDatabase(async (runTransaction) => {
	const code = await inviteAdmin(runTransaction, new Date(), org);
	console.log("A new admin signs in to the app and enters this invite, good once for 7 days:");
	console.log(code);
});
