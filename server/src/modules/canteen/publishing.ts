import { type BodyOf, meals, type Menu, type MenuInput, type Routes } from "@purser/contract";

import {
	conflict,
	hasChanges,
	invalid,
	type MemberContext,
	type OrgContext,
	taken,
	getToday,
} from "../../platform";
import { saveDishes } from "./dishes";
import { listMenus, readMenu } from "./menus";

function requireUpcoming(context: OrgContext, date: string, field = "date") {
	if (date < getToday(context)) throw invalid({ [field]: "Pick today or a later day." });
}

export async function publishMenu(
	context: MemberContext,
	{ dishes, ...menu }: MenuInput,
): Promise<Menu> {
	requireUpcoming(context, menu.date);
	const { id } = await context.db
		.insertInto("menus")
		.values(menu)
		.returning("id")
		.executeTakeFirstOrThrow();
	await saveDishes(context, { ...menu, id, dishes: [] }, dishes);
	return readMenu(context, id);
}

async function lockUpcomingMenu(context: MemberContext, id: string) {
	await context.db.selectFrom("menus").select("id").where("id", "=", id).forUpdate().execute();
	const menu = await readMenu(context, id);
	if (menu.date < getToday(context))
		throw conflict("served", "This meal has been served, so its menu can't change.");
	return menu;
}

export async function changeMenu(
	context: MemberContext,
	id: string,
	{ dishes, ...changes }: Partial<MenuInput>,
): Promise<Menu> {
	const before = await lockUpcomingMenu(context, id);
	const { date = before.date, meal = before.meal } = changes;
	requireUpcoming(context, date);
	if ((date !== before.date || meal !== before.meal) && before.dishes.some(({ total }) => total)) {
		throw conflict(
			"reserved",
			"People have reserved for this day and meal. Publish another menu instead.",
		);
	}
	if (hasChanges(changes))
		await context.db.updateTable("menus").set(changes).where("id", "=", id).execute();
	if (dishes) await saveDishes(context, before, dishes);
	return readMenu(context, id);
}

export async function withdrawMenu(context: MemberContext, id: string): Promise<void> {
	await saveDishes(context, await lockUpcomingMenu(context, id), []);
	await context.db.deleteFrom("menus").where("id", "=", id).execute();
}

export async function copyMenus(context: MemberContext, { from, to }: BodyOf<Routes["copyMenus"]>) {
	requireUpcoming(context, to, "to");
	const menusOn = (day: string) => listMenus(context, { from: day, to: day, limit: meals.length });
	const { items: originals } = await menusOn(from);
	if (originals.length === 0) throw invalid({ from: "That day has no menu." });

	const { items: published } = await menusOn(to);
	const missing = originals.filter(({ meal }) => !published.some((menu) => menu.meal === meal));
	if (missing.length === 0)
		throw taken("to", "This day has a menu for each of those meals already.");
	for (const { meal, cutOff, cutOffDaysBefore, dishes } of missing) {
		const copies = dishes.map(({ name, note, price }) => ({ name, note, price }));
		await publishMenu(context, { date: to, meal, cutOff, cutOffDaysBefore, dishes: copies });
	}
	return menusOn(to);
}
