import "./tables";

import { actsAs, type RequestOf, routes } from "@purser/contract";
import { sql } from "kysely";

import { conflict, handle, paginate, type ServerModule, taken } from "../../platform";
import { readRequestDetail, type RequestKind, selectRequests } from "../requests";
import { describeCarRequest, isCoRider, needsCar, readCarRequest } from "./car-request";
import { assign, withdraw } from "./dispatch";
import { moveRide } from "./driving";
import { lockFleetFor } from "./fleet-lock";
import { readCarsHome } from "./home";
import { cancelLapsedRequests, freeRidesOf, refuseIfExpired } from "./lapses";
import { carpoolsFor, crewOptions, needOf } from "./options";
import { carRatables } from "./ratables";
import { listRides } from "./rides";
import { submitCarRequest } from "./submit";
import { vehicleHandlers } from "./vehicles";

const carKind: RequestKind<"car"> = {
	name: "car",
	describe: describeCarRequest,
	effects: {
		approve: async (context, { id }) =>
			refuseIfExpired(context, await readCarRequest(context.db, id)),
		assign,
		reject: withdraw,
		cancel: withdraw,
		"call-off": withdraw,
		release: withdraw,
		start: moveRide("start"),
		complete: moveRide("complete"),
	},
	lockFirst: {
		assign: lockFleetFor,
		cancel: lockFleetFor,
		"call-off": lockFleetFor,
		release: lockFleetFor,
		start: lockFleetFor,
		complete: lockFleetFor,
	},
	parties: {
		coRider: ({ actor }) => isCoRider(actor.id),
		rideDriver: ({ actor }) => sql`${sql.lit(actsAs(actor, "driver"))} and exists (
			select from car_requests join rides on rides.id = ride_id
			where request_id = r.id and driver_id = ${actor.id})`,
	},
};

export const carsModule: ServerModule = {
	name: "cars",
	handlers: [
		...vehicleHandlers,
		handle(routes.createCarRequest, (call) => submitCarRequest(call, call.body)),
		handle(routes.listCarRequestsToDispatch, ({ db, query }) =>
			paginate(selectRequests(db).where(needsCar), query, ["r.startsAt", "r.id"]),
		),
		handle(routes.getDispatchOptions, async (call) => {
			const request = await readCarRequest(call.db, call.params.id);
			return {
				request: (await readRequestDetail(call, request.id)) as RequestOf<"car">,
				...(await crewOptions(call, needOf(request, call.query.alone))),
				carpools: await carpoolsFor(call, request),
			};
		}),
		handle(routes.listRides, ({ db, query }) => listRides(db, query)),
		handle(routes.listDriverJobs, ({ db, query, actor }) => listRides(db, query, actor.id)),
	],
	requestKinds: [carKind],
	ratables: carRatables,
	constraints: {
		vehicle_plate_taken: taken("plate", "Another vehicle has this plate."),
		vehicle_double_booked: conflict("not_free", "The vehicle has another job at that time."),
		driver_double_booked: conflict("not_free", "The driver has another job at that time."),
		vehicle_still_out: conflict("not_free", "The vehicle is still out on another job."),
		driver_still_out: conflict("not_free", "End your other job first."),
	},
	home: readCarsHome,
	sweeps: [cancelLapsedRequests],
	onMemberLeft: freeRidesOf,
};
