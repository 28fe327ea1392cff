import "./tables";

import { type ServerModule, taken } from "../../platform";
import { areaHandlers, areasLeftIn } from "./areas";
import { knownPlaceHandlers } from "./known-places";

export { findArea } from "./areas";
export { nearestPlace, requireBuilding } from "./known-places";

export const placesModule: ServerModule = {
	handlers: [...knownPlaceHandlers, ...areaHandlers],
	constraints: {
		building_name_taken: taken("name", "Another building has this name."),
		saved_place_name_taken: taken("name", "Another saved place has this name."),
		area_name_taken: taken("name", "This building already has an area with this name."),
	},
	usesBuilding: areasLeftIn,
	async onMemberLeft({ db }, memberId) {
		await db
			.updateTable("areas")
			.set({ technicianId: null })
			.where("technicianId", "=", memberId)
			.execute();
	},
};
