import { z } from "zod";

import { day, id, instant, money, moneyInput, optionalText, text, timeOfDay } from "../core";

export const meals = ["breakfast", "lunch", "dinner"] as const;
export type Meal = (typeof meals)[number];

export const maxDishes = 20;
export const maxCutOffDaysBefore = 3;

const dish = z.object({
	id: z.string(),
	name: z.string(),
	note: z.string().nullable(),
	price: money,
	/** Whether the caller has reserved it. */
	reserved: z.boolean(),
	/** How many have. Null for anyone but service staff and admins. */
	total: z.number().nullable(),
});
export type Dish = z.infer<typeof dish>;

export const menu = z.object({
	id: z.string(),
	date: z.string(),
	meal: z.enum(meals),
	/** On the organisation's clocks, `cutOffDaysBefore` days before the meal. */
	cutOff: z.string(),
	cutOffDaysBefore: z.number(),
	closesAt: instant,
	open: z.boolean(),
	dishes: z.array(dish),
});
export type Menu = z.infer<typeof menu>;

const dishInput = z.object({
	/** Names a dish that the menu has already, which then keeps its reservations. */
	id: id.optional(),
	name: text(100, "Name the dish."),
	note: optionalText(200),
	price: moneyInput,
});

export const menuInput = z.object({
	date: day,
	meal: z.enum(meals),
	cutOff: timeOfDay,
	cutOffDaysBefore: z.int().min(0).max(maxCutOffDaysBefore).optional(),
	dishes: z.array(dishInput).min(1, "Add a dish.").max(maxDishes),
});
export type MenuInput = z.infer<typeof menuInput>;
