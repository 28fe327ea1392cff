import "./tables";

import { routes } from "@purser/contract";

import { handle, type ServerModule, taken } from "../../platform";
import { listMenuDays, listMenus, readMenu } from "./menus";
import { changeMenu, copyMenus, publishMenu, withdrawMenu } from "./publishing";
import { countReservations, releaseReservations, setReserved } from "./reservations";

export const canteenModule: ServerModule = {
	name: "canteen",
	handlers: [
		handle(routes.listMenus, (call) => listMenus(call, call.query)),
		handle(routes.createMenu, (call) => publishMenu(call, call.body)),
		handle(routes.getMenu, (call) => readMenu(call, call.params.id)),
		handle(routes.updateMenu, (call) => changeMenu(call, call.params.id, call.body)),
		handle(routes.withdrawMenu, (call) => withdrawMenu(call, call.params.id)),
		handle(routes.listMenuDays, (call) => listMenuDays(call, call.query)),
		handle(routes.copyMenus, (call) => copyMenus(call, call.body)),
		handle(routes.reserveDish, (call) => setReserved(call, call.params.id, true)),
		handle(routes.cancelDishReservation, (call) => setReserved(call, call.params.id, false)),
	],
	constraints: { one_menu_per_meal: taken("meal", "This day has a menu for this meal already.") },
	home: countReservations,
	onMemberLeft: releaseReservations,
	hasRecordedMoney: async ({ db }) =>
		!!(await db.selectFrom("dishes").select("id").limit(1).executeTakeFirst()),
};
