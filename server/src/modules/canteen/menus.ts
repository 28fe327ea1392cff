import {
	actsAs,
	daysAfter,
	type Dish,
	kitchenRoles,
	type Menu,
	type QueryOf,
	type Routes,
} from "@purser/contract";
import { sql } from "kysely";

import {
	found,
	instantAt,
	matchesSearch,
	type MemberContext,
	type OrgContext,
	paginate,
	getToday,
} from "../../platform";

const selectMenus = ({ db, actor }: MemberContext) =>
	db
		.selectFrom("menus as m")
		.select(["m.id", "m.date", "m.meal", "m.cutOff", "m.cutOffDaysBefore"])
		.select(
			sql<Dish[]>`(
				select json_agg(json_build_object(
					'id', d.id, 'name', d.name, 'note', d.note, 'price', d.price::text,
					'reserved', (select count(*) > 0 from dish_reservations where dish_id = d.id and member_id = ${actor.id}),
					'total', case when ${actsAs(actor, ...kitchenRoles)} then d.reservation_count end
				) order by d.position)
				from dishes d where d.menu_id = m.id)`.as("dishes"),
		);

function withCutOff({ org, now }: OrgContext, menu: Omit<Menu, "closesAt" | "open">): Menu {
	const closesAt = instantAt(org, daysAfter(menu.date, -menu.cutOffDaysBefore), menu.cutOff);
	return { ...menu, closesAt: closesAt.toISOString(), open: now < closesAt };
}

export async function readMenu(context: MemberContext, id: string): Promise<Menu> {
	const menu = await selectMenus(context).where("m.id", "=", id).executeTakeFirst();
	return withCutOff(context, found(menu, "menu"));
}

export async function listMenus(context: MemberContext, query: QueryOf<Routes["listMenus"]>) {
	const { from = getToday(context), to = daysAfter(from, 6) } = query;
	const matching = selectMenus(context).where("m.date", ">=", from).where("m.date", "<=", to);
	const page = await paginate(matching, query, ["m.date", "m.mealOrder"]);
	return { ...page, items: page.items.map((menu) => withCutOff(context, menu)) };
}

export function listMenuDays({ db }: OrgContext, query: QueryOf<Routes["listMenuDays"]>) {
	const days = db
		.selectFrom("menus as m")
		.innerJoin("dishes as d", "d.menuId", "m.id")
		.select([
			"m.date as id",
			sql<string[]>`array_agg(d.name order by m.meal_order, d.position)`.as("dishNames"),
		])
		.groupBy("m.date")
		.having(sql<boolean>`bool_or(${matchesSearch("d.search", query.q)})`);
	return paginate(days, query, ["m.date", "m.date"], "desc");
}
