import type { Home, Menu } from "@purser/contract";
import { sql } from "kysely";

import { conflict, found, type MemberContext, type OrgContext, todayIn } from "../../platform";
import { readMenu } from "./menus";

/** Reserves or cancels. Doing either twice is the same as doing it once. */
export async function setReserved(
	context: MemberContext,
	dishId: string,
	reserved: boolean,
): Promise<Menu> {
	const { db, actor } = context;
	// Shared, so that diners wait only for the kitchen's edits and never for each other.
	const locked = await db
		.selectFrom("dishes")
		.innerJoin("menus", "menus.id", "dishes.menuId")
		.select("menus.id")
		.where("dishes.id", "=", dishId)
		.forShare("menus")
		.executeTakeFirst();
	const menu = await readMenu(context, found(locked, "dish").id);
	const dish = found(
		menu.dishes.find(({ id }) => id === dishId),
		"dish",
	);
	if (dish.reserved === reserved) return menu;
	if (!menu.open)
		throw conflict("closed", "The cut-off for this meal has passed. Ask at the counter.");

	const reservation = { dishId, memberId: actor.id };
	if (reserved) {
		await db
			.insertInto("dishReservations")
			.values(reservation)
			.onConflict((existing) => existing.doNothing())
			.execute();
	} else {
		await db
			.deleteFrom("dishReservations")
			.where((eb) => eb.and(reservation))
			.execute();
	}
	return readMenu(context, menu.id);
}

const isUpcomingFor = (context: OrgContext, memberId: string) =>
	sql<boolean>`member_id = ${memberId} and dish_id = any (array(
		select d.id from menus m join dishes d on d.menu_id = m.id where m.date >= ${todayIn(context)}))`;

export const countReservations = (context: MemberContext): Promise<Home> =>
	context.db
		.selectFrom("dishReservations")
		.select(sql<number>`count(*)`.as("dishesReserved"))
		.where(isUpcomingFor(context, context.actor.id))
		.executeTakeFirstOrThrow();

export async function releaseReservations(context: OrgContext, memberId: string): Promise<void> {
	await context.db.deleteFrom("dishReservations").where(isUpcomingFor(context, memberId)).execute();
}
