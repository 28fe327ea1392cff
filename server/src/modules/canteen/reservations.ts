import type { Home, Menu } from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	found,
	type MemberContext,
	type OrgContext,
	type Slots,
	statement,
	getToday,
} from "../../platform";
import { readMenu } from "./menus";

/** Reserves or cancels. Doing either twice is the same as doing it once. */
export async function setReserved(
	context: MemberContext,
	dishId: string,
	reserved: boolean,
): Promise<Menu> {
	const { db, actor } = context;
	// The share lock blocks menu edits until this transaction ends, but not other reservations.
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
			.values({ ...reservation, date: menu.date })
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

const selectReservationCount = statement(
	(db, { memberId, today }: Slots<{ memberId: string; today: string }>) =>
		db
			.selectFrom("dishReservations")
			.select(sql<number>`count(*)`.as("dishesReserved"))
			.where("memberId", "=", memberId)
			.where("date", ">=", today),
);

export async function countReservations(context: MemberContext): Promise<Home> {
	const values = { memberId: context.actor.id, today: getToday(context) };
	const [home = {}] = await selectReservationCount(context.db, values);
	return home;
}

export async function releaseReservations(context: OrgContext, memberId: string): Promise<void> {
	const { db } = context;
	const today = getToday(context);
	// Deleting updates the dishes' counts, and dishes are locked only after their menu.
	await db
		.selectFrom("menus")
		.select("id")
		.where("date", ">=", today)
		.orderBy("id")
		.forShare()
		.execute();
	await db
		.deleteFrom("dishReservations")
		.where("memberId", "=", memberId)
		.where("date", ">=", today)
		.execute();
}
