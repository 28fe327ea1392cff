import { dayIn, daysAfter } from "@purser/contract";
import { serverForThisFile, staffedOrg, statusCounts } from "@purser/test";
import { describe, expect, test } from "vitest";

const server = await serverForThisFile();
const inDays = (days) => daysAfter(dayIn("Europe/London", Date.now()), days);
const soon = inDays(3);
const lunch = {
	date: soon,
	meal: "lunch",
	cutOff: "10:30",
	dishes: [
		{ name: "Katsu curry", price: "5,8" },
		{ name: "Crème brûlée", price: "2.00", note: "Contains egg" },
	],
};

async function canteen(details = {}, changes = {}) {
	const org = await staffedOrg(server, details);
	const cook = await org.hire({ name: "Elena Petrova", roles: ["service"] });
	const menu = await cook.createMenu({ body: { ...lunch, ...changes } });
	const totals = async () =>
		(await cook.getMenu({ params: menu })).dishes.map(({ total }) => total);
	return { ...org, cook, menu, curry: menu.dishes[0], dessert: menu.dishes[1], totals };
}

async function mailTo(person) {
	await server.jobs.drain();
	return server.mailbox
		.sentTo(person.address)
		.filter(({ code }) => !code)
		.map(({ text }) => text);
}

describe("reserving", () => {
	test("members see their own choice, and only the kitchen sees totals", async () => {
		const { mei, daniel, curry, dessert, totals } = await canteen();
		const taps = await Promise.all(
			[mei, mei, mei, daniel].map((diner) => diner.attempt.reserveDish({ params: curry })),
		);
		expect(statusCounts(taps)).toEqual({ 200: 4 });
		await daniel.reserveDish({ params: dessert });
		expect(await totals()).toEqual([2, 1]);
		expect((await mei.listMenus()).items[0].dishes).toMatchObject([
			{ name: "Katsu curry", price: "5.80", reserved: true, total: null },
			{ name: "Crème brûlée", reserved: false, total: null },
		]);
		expect((await daniel.getHome()).dishesReserved).toBe(2);
		await mei.cancelDishReservation({ params: curry });
		expect(await totals()).toEqual([1, 1]);
	});

	test.each([
		["Asia/Tokyo", "2031-06-10", 0, "2031-06-10T01:30:00.000Z"],
		["America/Los_Angeles", "2031-06-10", 1, "2031-06-09T17:30:00.000Z"],
		// The clocks go forward in the night before this meal.
		["Europe/Berlin", "2031-03-30", 0, "2031-03-30T08:30:00.000Z"],
		["Europe/Berlin", "2031-03-30", 1, "2031-03-29T09:30:00.000Z"],
	])(
		"in %s, the menu of %s that closes %i days before does so at %s",
		async (timeZone, date, cutOffDaysBefore, closesAt) => {
			server.clock.travelTo(Date.parse(closesAt) - 120_000);
			const { mei, menu, curry, dessert, totals } = await canteen(
				{ timeZone },
				{ date, cutOffDaysBefore },
			);
			expect(menu).toMatchObject({ closesAt, open: true });
			await mei.reserveDish({ params: curry });

			server.clock.travelTo(closesAt);
			expect((await mei.attempt.reserveDish({ params: dessert })).body.code).toBe("closed");
			expect((await mei.attempt.cancelDishReservation({ params: curry })).body.code).toBe("closed");
			expect(await totals()).toEqual([1, 0]);
		},
	);

	test("someone who leaves no longer counts for coming meals, but still for past ones", async () => {
		const { admin, cook, mei, curry, totals } = await canteen();
		const later = await cook.createMenu({ body: { ...lunch, date: inDays(8) } });
		await mei.reserveDish({ params: curry });
		await mei.reserveDish({ params: later.dishes[0] });
		server.clock.advance({ days: 5 });
		await admin.deactivateMember({ params: mei });
		expect(await totals()).toEqual([1, 0]);
		expect((await cook.getMenu({ params: later })).dishes[0].total).toBe(0);
	});

	test("a reservation that races a withdrawal is refused, or its diner is told", async () => {
		const { cook, mei, menu, curry } = await canteen();
		const [, reserving] = await server.race(
			"select from menus where id = $1 for update",
			[menu.id],
			[() => cook.withdrawMenu({ params: menu }), () => mei.attempt.reserveDish({ params: curry })],
		);
		expect([
			[200, 1],
			[404, 0],
		]).toContainEqual([reserving.status, (await mailTo(mei)).length]);
	});
});

describe("publishing", () => {
	test.each([
		["meal", {}],
		["date", { date: inDays(-2) }],
		["dishes", { meal: "dinner", dishes: [] }],
		["dishes.0.price", { meal: "dinner", dishes: [{ name: "Soup", price: "2.205" }] }],
	])("a menu is refused at the field %s", async (field, changes) => {
		const { cook } = await canteen();
		const { body } = await cook.attempt.createMenu({ body: { ...lunch, ...changes } });
		expect(Object.keys(body.fields)).toEqual([field]);
		expect((await cook.listMenus()).items).toHaveLength(1);
	});

	test("an edit keeps reservations, and tells only those whose dish changed or went", async () => {
		const { cook, mei, daniel, menu, curry, dessert, totals } = await canteen();
		await mei.reserveDish({ params: curry });
		await daniel.reserveDish({ params: dessert });
		await cook.updateMenu({
			params: menu,
			body: { dishes: [{ name: "Soup", price: "0" }, curry] },
		});
		expect(await totals()).toEqual([0, 1]);
		expect(await mailTo(mei)).toEqual([]);
		expect(await mailTo(daniel)).toEqual([
			expect.stringContaining("Crème brûlée is no longer offered"),
		]);

		await cook.updateMenu({ params: menu, body: { dishes: [{ ...curry, price: "6" }] } });
		expect(await mailTo(mei)).toEqual([expect.stringContaining("at 6.00 EUR")]);
	});

	test("changing a dish's note notifies those who reserved it", async () => {
		const { cook, mei, menu, curry } = await canteen();
		await mei.reserveDish({ params: curry });
		await cook.updateMenu({
			params: menu,
			body: { dishes: [{ ...curry, note: "Contains nuts" }] },
		});
		expect(await mailTo(mei)).toEqual([expect.stringContaining("Katsu curry (Contains nuts)")]);
	});

	test("a reserved menu can't move, a served one can't change, and none can take another's dish", async () => {
		const { cook, mei, menu, curry } = await canteen();
		await mei.reserveDish({ params: curry });
		expect(
			(await cook.attempt.updateMenu({ params: menu, body: { meal: "dinner" } })).body.code,
		).toBe("reserved");
		expect(
			(await cook.attempt.createMenu({ body: { ...lunch, meal: "dinner", dishes: [curry] } }))
				.status,
		).toBe(422);
		server.clock.advance({ days: 5 });
		expect((await cook.attempt.withdrawMenu({ params: menu })).body.code).toBe("served");
	});

	test("a past day is found by a dish and copied without its reservations, beside what is there", async () => {
		const { cook, mei, curry } = await canteen();
		const to = inDays(9);
		await cook.createMenu({ body: { ...lunch, meal: "breakfast" } });
		await cook.createMenu({
			body: { ...lunch, date: to, meal: "breakfast", dishes: [{ name: "Eggs", price: "2" }] },
		});
		await mei.reserveDish({ params: curry });
		server.clock.advance({ days: 5 });

		expect((await cook.listMenuDays({ query: { q: "CREME" } })).items).toMatchObject([
			{ id: soon },
		]);
		expect((await cook.copyMenus({ body: { from: soon, to } })).items).toMatchObject([
			{ meal: "breakfast", dishes: [{ name: "Eggs" }] },
			{
				meal: "lunch",
				date: to,
				cutOff: "10:30",
				dishes: [{ price: "5.80", total: 0 }, { note: "Contains egg" }],
			},
		]);
		expect((await cook.attempt.copyMenus({ body: { from: soon, to } })).status).toBe(409);
	});
});
