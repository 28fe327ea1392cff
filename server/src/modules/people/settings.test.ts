import { randomUUID } from "node:crypto";

import { moduleNames, roles, routes } from "@purser/contract";
import { loadSample } from "@purser/dev/server/sample";
import { serverForThisFile } from "@purser/test";
import { exampleInput } from "@purser/test/support/example-input";
import { everyRow } from "@purser/test/support/every-row";
import { describe, expect, test } from "vitest";

const server = await serverForThisFile();

describe("a module that is switched off", async () => {
	const { alex } = (await loadSample(server)).people;
	await alex.updateMember({ params: alex, body: { roles } });
	const enable = (enabledModules) => alex.updateOrg({ body: { enabledModules } });
	const records = () => everyRow(server, { except: ["change_log"] });

	test.each(moduleNames)("%s is refused, and keeps its data", async (module) => {
		const recordsBefore = await records();
		await enable(moduleNames.filter((name) => name !== module));

		const itsRoutes = Object.entries(routes).filter(([, route]) => route.module === module);
		expect(itsRoutes).not.toEqual([]);
		for (const [name, route] of itsRoutes) {
			const { status, body } = await alex.attempt[name](exampleInput(route, randomUUID()));
			expect([status, body.code], name).toEqual([403, "module_off"]);
		}

		await enable(moduleNames);
		expect(await records()).toEqual(recordsBefore);
	});

	test("with all of them off, Home and the request lists hold nothing of theirs", async () => {
		const {
			items: [waiting],
		} = await alex.listRequests({ query: { view: "todo" } });
		await enable([]);
		expect(await alex.getHome()).toEqual({ todo: { count: 0, oldestAt: null }, openRequests: {} });
		expect((await alex.listRequests({ query: { view: "todo" } })).items).toEqual([]);
		expect((await alex.attempt.getRequest({ params: waiting })).body.code).toBe("module_off");
	});
});

describe("settings", () => {
	test("they hold from the next call, and the rate can be cleared", async () => {
		const { admin } = await server.foundOrg();
		const body = { name: "Nordmetall", timeZone: "Asia/Kolkata", currency: "INR" };
		await admin.updateOrg({ body: { ...body, ratePerKm: "0,345" } });
		expect((await admin.getMe()).org).toMatchObject({ ...body, ratePerKm: "0.345" });
		expect((await admin.updateOrg({ body: { ratePerKm: "" } })).ratePerKm).toBeNull();
	});

	test.each([
		{ timeZone: "Mars/Olympus" },
		{ timeZone: "+02:00" },
		{ timeZone: "US/Eastern" },
		{ ratePerKm: "0" },
		{ ratePerKm: "3,500" },
		{ name: " " },
	])("%o is refused at its field", async (body) => {
		const { admin } = await server.foundOrg();
		expect(Object.keys((await admin.attempt.updateOrg({ body })).body.fields)).toEqual(
			Object.keys(body),
		);
	});

	test("the currency is fixed once an amount is recorded, even in a module that is off", async () => {
		const { admin } = await server.foundOrg();
		expect((await admin.getOrg()).currencyIsFixed).toBe(false);
		await admin.createMenu({
			body: {
				date: "2099-01-01",
				meal: "lunch",
				cutOff: "10:00",
				dishes: [{ name: "Soup", price: "2" }],
			},
		});
		await admin.updateOrg({ body: { enabledModules: [], currency: "EUR" } });
		expect((await admin.attempt.updateOrg({ body: { currency: "JPY" } })).body.code).toBe(
			"currency_fixed",
		);
		expect(await admin.getOrg()).toMatchObject({ currency: "EUR", currencyIsFixed: true });
	});

	test("time zones and currencies are found as people write them", async () => {
		const { admin } = await server.foundOrg();
		const zones = async (q) => (await admin.listTimeZones({ query: { q } })).items;
		expect(await zones("kolkata")).toEqual([{ id: "Asia/Kolkata", utcOffset: "+05:30" }]);
		expect(await zones("são paulo")).toEqual([{ id: "America/Sao_Paulo", utcOffset: "-03:00" }]);
		expect((await admin.listCurrencies({ query: { q: "swiss" } })).items).toEqual([
			{ id: "CHF", name: "Swiss Franc" },
		]);
	});
});
