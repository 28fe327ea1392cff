import { randomUUID } from "node:crypto";

import type { Dish, Menu, MenuInput } from "@purser/contract";
import { format, parseISO } from "date-fns";
import { sql } from "kysely";

import { exactAmount, invalid, type OrgContext } from "../../platform";
import { spellAmount } from "../accounts";
import { notify } from "../notifications";

type SavedMenu = Pick<Menu, "id" | "date" | "meal" | "dishes">;
type UpdatedDish = Pick<Dish, "id" | "name" | "price" | "note">;

function describeDish({ org }: OrgContext, { name, note, price }: UpdatedDish): string {
	return `${note ? `${name} (${note})` : name}, at ${spellAmount(org, price)}`;
}

/** Notifies those who reserved a dish that was removed, or whose name, price or note changed. */
async function notifyDiners(
	context: OrgContext,
	menu: SavedMenu,
	updatedDishes: readonly UpdatedDish[],
) {
	const meal = `${menu.meal} on ${format(parseISO(menu.date), "EEEE d MMMM")}`;
	for (const dish of menu.dishes) {
		const updatedDish = updatedDishes.find(({ id }) => id === dish.id);
		const description = updatedDish && describeDish(context, updatedDish);
		if (!dish.total || description === describeDish(context, dish)) continue;
		await notify(context, {
			topic: "yourRequests",
			to: context.db
				.selectFrom("dishReservations")
				.select("memberId")
				.where("dishId", "=", dish.id),
			subject: `Your ${meal} has changed`,
			text: description
				? `You reserved ${dish.name} for ${meal}. It is now ${description}.`
				: `${dish.name} is no longer offered for ${meal}, so your reservation is cancelled.`,
		});
	}
}

/** Makes these the menu's dishes. Those that it has already keep their reservations. */
export async function saveDishes(
	context: OrgContext,
	menu: SavedMenu,
	input: MenuInput["dishes"],
): Promise<void> {
	const { db, org } = context;
	const unclaimedIds = new Set(menu.dishes.map(({ id }) => id));
	const dishes = input.map(({ id, price, ...dish }, position) => {
		if (id && !unclaimedIds.delete(id)) {
			throw invalid({
				[`dishes.${position}.name`]:
					"This dish is no longer on the menu. Remove it and add it again.",
			});
		}
		return {
			...dish,
			id: id ?? randomUUID(),
			position,
			note: dish.note ?? null,
			price: exactAmount(org, price, `dishes.${position}.price`),
		};
	});

	await notifyDiners(context, menu, dishes);
	await db
		.deleteFrom("dishes")
		.where(sql<boolean>`id = any (${[...unclaimedIds]})`)
		.execute();
	await sql`
		insert into dishes (id, menu_id, position, name, note, price)
		select id, ${menu.id}, position, name, note, price
		from json_populate_recordset(null::dishes, ${JSON.stringify(dishes)})
		on conflict (org_id, id) do update
		set position = excluded.position, name = excluded.name, note = excluded.note, price = excluded.price
	`.execute(db);
}
