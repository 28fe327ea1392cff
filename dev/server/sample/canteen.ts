import { dayIn, daysAfter, type MenuInput } from "@purser/contract";

import type { Sample } from "./organisation";

const dish = (name: string, price: string, note?: string) => ({ name, price, note });

const lunches = [
	[
		dish("Chicken katsu curry", "5.80", "With rice"),
		dish("Red lentil dal", "4.60", "Vegan"),
		dish("Miso soup", "2.20", "Contains soya"),
	],
	[
		dish("Fish and chips", "6.20", "With mushy peas"),
		dish("Halloumi wrap", "4.90", "Vegetarian"),
		dish("Apple crumble", "2.00"),
	],
	[dish("Beef lasagne", "5.90"), dish("Mushroom risotto", "5.20", "Vegetarian")],
	[
		dish("Roast chicken", "6.00", "With potatoes"),
		dish("Falafel bowl", "4.80", "Vegan, contains sesame"),
		dish("Tomato soup", "2.20", "Vegan"),
	],
	[dish("Jollof rice", "5.40", "With chicken"), dish("Pad thai", "5.20", "Contains peanuts")],
];

const breakfast = [dish("Porridge with berries", "1.80", "Vegan"), dish("Eggs on toast", "2.60")];

const daysBack = 3;
const daysAhead = 5;
/** People seldom reserve further ahead than this. */
const daysReservedAhead = 1;

/** Lunch on each day around today, and a breakfast tomorrow for the early shift. */
export async function addCanteen({ people, random, travel }: Sample): Promise<void> {
	const today = dayIn((await people.alex.getOrg()).timeZone, Date.now());
	travel(daysBack + 2, 12);

	async function publish(offset: number, menu: Omit<MenuInput, "date">) {
		const { dishes } = await people.elena.createMenu({
			body: { ...menu, date: daysAfter(today, offset) },
		});
		if (offset > daysReservedAhead) return;
		const diners = random.helpers.arrayElements(Object.values(people), { min: 7, max: 11 });
		await Promise.all(
			diners.map((diner) =>
				diner.reserveDish({ params: { id: random.helpers.arrayElement(dishes).id } }),
			),
		);
	}

	const rota = [...lunches, ...lunches].slice(0, daysBack + daysAhead);
	for (const [index, dishes] of rota.entries())
		await publish(index - daysBack, { meal: "lunch", cutOff: "10:30", dishes });
	await publish(1, { meal: "breakfast", cutOff: "22:00", cutOffDaysBefore: 1, dishes: breakfast });
}
