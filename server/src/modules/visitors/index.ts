import "./tables";

import { routes } from "@purser/contract";

import {
	conflict,
	handle,
	matchesSearch,
	paginate,
	type ServerModule,
	taken,
} from "../../platform";
import type { RequestKind } from "../requests";
import { checkIn, checkOut, readPass } from "./gate";
import { readVisitorsHome } from "./home";
import { invite, registerWalkIn } from "./invite";
import { freePassesOf, settlePassedWindows } from "./lapses";
import { notLinkable, selectLinkable } from "./links";
import { closeVisit, dropVisit, issuePass } from "./pass";
import { requestRoom, roomKind } from "./room-requests";
import { roomHandlers } from "./rooms";
import { describeVisit, isHost, listGateVisits, listMyVisits } from "./visits";

const visitKind: RequestKind<"visit"> = {
	name: "visit",
	describe: describeVisit,
	offers({ onSite, passValid }, action) {
		if (action === "check-in") return passValid && !onSite;
		return action !== "check-out" || onSite;
	},
	effects: {
		approve: issuePass,
		reject: dropVisit,
		cancel: dropVisit,
		revoke: dropVisit,
		complete: closeVisit,
		"check-in": checkIn,
		"check-out": checkOut,
	},
	parties: { host: isHost },
};

export const visitorsModule: ServerModule = {
	name: "visitors",
	handlers: [
		...roomHandlers,
		handle(routes.createRoomRequest, (call) => requestRoom(call, call.body)),
		handle(routes.createVisit, (call) => invite(call, call.body)),
		handle(routes.registerWalkIn, (call) => registerWalkIn(call, call.body)),
		handle(routes.listMyVisits, (call) => listMyVisits(call, call.query)),
		handle(routes.listGateVisits, (call) => listGateVisits(call, call.query)),
		handle(routes.listLinkableRequests, (call) => {
			const matching = selectLinkable(call).where(matchesSearch("r.search", call.query.q));
			return paginate(matching, call.query, ["r.createdAt", "r.id"], "desc");
		}),
	],
	requestKinds: [visitKind, roomKind],
	readScan: readPass,
	constraints: {
		bookable_room_name_taken: taken("name", "Another room has this name."),
		room_double_booked: taken("roomId", "This room is taken at that time."),
		linked_to_one_visit: notLinkable(),
		pass_code_taken: conflict("busy", "The pass couldn't be made. Approve again."),
	},
	home: readVisitorsHome,
	sweeps: [settlePassedWindows],
	onMemberLeft: freePassesOf,
};
