import type { Meal } from "@purser/contract";
import type { Generated, GeneratedAlways } from "kysely";

declare module "../../platform/database" {
	interface Tables {
		menus: {
			id: Generated<string>;
			date: string;
			meal: Meal;
			mealOrder: GeneratedAlways<number>;
			cutOff: string;
			cutOffDaysBefore: Generated<number>;
		};
		dishes: {
			id: Generated<string>;
			menuId: string;
			position: number;
			name: string;
			note: string | null;
			price: string;
		};
		dishReservations: { dishId: string; memberId: string; date: string };
	}
}
