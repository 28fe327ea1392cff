import "./tables";

import { conflict, type ServerModule } from "../../platform";
import { ratingHandlers } from "./rating";
import { reportHandlers } from "./report";

export type { Ratable } from "./ratable";

export const ratingsModule: ServerModule = {
	handlers: [...ratingHandlers, ...reportHandlers],
	constraints: {
		rated_once: conflict("already_rated", "You have already rated this. Change that rating."),
	},
	async onAccountDeleted({ db }, memberId) {
		await db.updateTable("ratings").set({ comment: "" }).where("authorId", "=", memberId).execute();
	},
};
