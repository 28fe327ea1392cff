import { parseArgs } from "node:util";

import { orgInput } from "@purser/contract";
import { z } from "zod";

import { createOrg } from "../modules/people";
import { parseOrExit } from "../platform/settings";
import { withDatabase } from "./with-database";

const { values } = parseArgs({
	options: {
		name: { type: "string" },
		"time-zone": { type: "string" },
		currency: { type: "string" },
	},
	strict: false,
});
const { timeZone: timeZoneName, ...otherOptions } = orgInput.shape;
const options = parseOrExit(z.object({ ...otherOptions, "time-zone": timeZoneName }), values);
const { name, currency, "time-zone": timeZone } = options;

await withDatabase(async (runTransaction) => {
	const { id, inviteCode } = await createOrg(runTransaction, new Date(), {
		name,
		timeZone,
		currency,
	});
	console.log(`Created ${name} with the id ${id}.`);
	console.log("Its first admin signs in to the app and enters this invite, good once for 7 days:");
	console.log(inviteCode);
});
