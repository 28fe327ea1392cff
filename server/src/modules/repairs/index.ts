import "./tables";

import { routes } from "@purser/contract";
import { sql } from "kysely";

import { handle, type MemberContext, Refusal, type ServerModule } from "../../platform";
import { readRequest, type RequestKind } from "../requests";
import { repairEffects } from "./effects";
import { readRepairsHome } from "./home";
import { listJobs } from "./jobs";
import { repairParties } from "./parties";
import { cancelUnpaidRepairsOf, payRepair } from "./payment";
import { repairRatable } from "./rating";
import { readRepair } from "./records";
import { reportRepair } from "./report";

const repairKind: RequestKind<"repair"> = {
	name: "repair",
	describe: ({ db }, request) => readRepair(db, request.id),
	effects: repairEffects,
	parties: repairParties,
};

async function maySeeRepair(context: MemberContext, id: string): Promise<boolean> {
	try {
		await readRequest(context, id);
		return true;
	} catch (error) {
		if (error instanceof Refusal) return false;
		throw error;
	}
}

export const repairsModule: ServerModule = {
	name: "repairs",
	handlers: [
		handle(routes.createRepair, (call) => reportRepair(call, call.body)),
		handle(routes.listRepairJobs, (call) => listJobs(call, call.query)),
		handle(routes.payRepair, (call) => payRepair(call, call.params.id)),
	],
	requestKinds: [repairKind],
	ratables: [repairRatable],
	fileReaders: { repair: maySeeRepair },
	home: readRepairsHome,
	onMemberLeft: cancelUnpaidRepairsOf,
	async hasRecordedMoney({ db }) {
		const quoted = db
			.selectFrom("repairs")
			.select("requestId")
			.where(sql<boolean>`quote <> '[]'`);
		return (await quoted.limit(1).executeTakeFirst()) !== undefined;
	},
};
