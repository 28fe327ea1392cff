import { z } from "zod";

import { day, pageOf, pageQuery, route, searchQuery } from "../core";
import { menu, menuInput } from "./menu";

export const kitchenRoles = ["service", "admin"] as const;

const forMembers = { module: "canteen", access: "member" } as const;
const forKitchen = { module: "canteen", access: kitchenRoles } as const;

export const canteenRoutes = {
	listMenus: route({
		...forMembers,
		method: "GET",
		path: "/menus",
		summary: "List the menus of some days: a week from today, unless told otherwise",
		query: pageQuery.extend({ from: day.optional(), to: day.optional() }),
		response: pageOf(menu),
	}),
	createMenu: route({
		...forKitchen,
		method: "POST",
		path: "/menus",
		summary: "Publish the menu of a meal",
		body: menuInput,
		response: menu,
		creates: true,
	}),
	getMenu: route({
		...forMembers,
		method: "GET",
		path: "/menus/:id",
		summary: "Read a menu",
		response: menu,
	}),
	updateMenu: route({
		...forKitchen,
		method: "PATCH",
		path: "/menus/:id",
		summary: "Change a menu. Those whose dish changes or goes are told",
		body: menuInput.partial(),
		response: menu,
	}),
	withdrawMenu: route({
		...forKitchen,
		method: "DELETE",
		path: "/menus/:id",
		summary: "Withdraw a menu. Those who reserved are told",
	}),
	listMenuDays: route({
		...forKitchen,
		method: "GET",
		path: "/menu-days",
		summary:
			"Search the days that have a menu by their dishes, latest first. A day's id is its date",
		query: searchQuery,
		response: pageOf(z.object({ id: z.string(), dishNames: z.array(z.string()) })),
	}),
	copyMenus: route({
		...forKitchen,
		method: "POST",
		path: "/menus/copy",
		summary: "Publish one day's menus on another, for the meals that it doesn't have yet",
		body: z.object({ from: day, to: day }),
		response: pageOf(menu),
		creates: true,
	}),
	reserveDish: route({
		...forMembers,
		method: "POST",
		path: "/dishes/:id/reserve",
		summary: "Reserve a portion, until the menu's cut-off",
		response: menu,
	}),
	cancelDishReservation: route({
		...forMembers,
		method: "POST",
		path: "/dishes/:id/cancel",
		summary: "Cancel the caller's reservation, until the menu's cut-off",
		response: menu,
	}),
};
