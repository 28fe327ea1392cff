import { z } from "zod";

export {
	type Dish,
	maxCutOffDaysBefore,
	maxDishes,
	type Meal,
	meals,
	type Menu,
	type MenuInput,
} from "./menu";
export { canteenRoutes, kitchenRoles } from "./routes";

export const canteenHome = z.object({
	/** The caller's reservations from today on. */
	dishesReserved: z.number(),
});
