import { supplyCategories, type SupplyItem } from "@purser/contract";
import { isWeekend, subDays, subMinutes } from "date-fns";

import type { Person } from "../staff";
import { sampleCatalog, sampleDetails } from "./catalog";
import { historyDays, type Sample } from "./organisation";
import { storeroomWork } from "./storeroom";

const reasons = {
	office: [
		"Restocking the team cupboard",
		"Trade fair packs",
		"Desk for a new starter",
		"Quarterly customer mailing",
		"Workshop on Thursday",
	],
	production: [
		"Weekly top-up for line 1",
		"Planned maintenance",
		"Kit for the night shift",
		"Rush order for Nordmetall",
		"Replacing worn kit",
	],
};

async function stockShelves({ people, travel }: Sample) {
	travel(historyDays, 10);
	const items: SupplyItem[] = [];
	for (const category of supplyCategories) {
		for (const [index, entry] of sampleCatalog[category].entries()) {
			const [name, unit, stock, icon, unitCost] = entry;
			const code = `${category === "office" ? "OFF" : "PRD"}-${String(items.length + 1).padStart(4, "0")}`;
			const shelf = `${(category === "office" ? "ABC" : "DEF").charAt(index % 3)}${Math.floor(index / 3) + 1}`;
			const details = {
				shelf,
				unitCost,
				reorderLevel: Math.ceil(stock / 4),
				...sampleDetails[name],
			};
			items.push(
				await people.tomas.createSupplyItem({
					body: { name, code, category, unit, stock, icon, ...details },
				}),
			);
		}
	}
	return items;
}

async function addPastRequests(sample: Sample, items: SupplyItem[]) {
	const { server, people, travel, random } = sample;
	const workByDaysAgo = storeroomWork(sample, items);
	const { mei, jakub, sara, elena, daniel, ingrid, alex, tomas } = people;
	const teams = [
		{ requester: mei, approver: daniel, category: "production" },
		{ requester: jakub, approver: daniel, category: "production" },
		{ requester: sara, approver: ingrid, category: "office" },
		{ requester: elena, approver: alex, category: "office" },
	] as const;

	for (let daysAgo = historyDays - 1; daysAgo > 1; daysAgo--) {
		travel(daysAgo, 7.5);
		await workByDaysAgo[daysAgo]?.();
		if (isWeekend(subDays(new Date(), daysAgo))) continue;
		travel(daysAgo, random.number.float({ min: 8, max: 12 }));
		const { requester, approver, category } = random.helpers.arrayElement(teams);
		const plentiful = items.filter((item) => item.category === category && item.stock > 12);
		const lines = random.helpers.arrayElements(plentiful, { min: 1, max: 4 }).map((item) => {
			const qty = random.number.int({ min: 1, max: Math.ceil(item.stock / 6) });
			item.stock -= qty;
			return { itemId: item.id, qty };
		});
		const reason = random.helpers.arrayElement(reasons[category]);
		const params = await requester.createSupplyRequest({ body: { lines, reason } });

		server.clock.advance({ minutes: random.number.int({ min: 10, max: 150 }) });
		const fate = random.number.float();
		if (fate < 0.06) {
			await requester.cancelRequest({ params });
		} else if (fate < 0.14) {
			await approver.rejectRequest({
				params,
				body: { reason: "There is still plenty in the team cupboard." },
			});
		} else {
			await approver.approveRequest({ params });
			server.clock.advance({ minutes: random.number.int({ min: 20, max: 120 }) });
			await tomas.completeRequest({ params, body: {} });
		}
	}
}

/** Something for each role to do, including a request whose stock has dropped since. */
async function addOpenRequests(
	{ server, people: { mei, jakub, sara, daniel } }: Sample,
	items: SupplyItem[],
) {
	function request(
		person: Person,
		minutesAgo: number,
		reason: string,
		wanted: Record<string, number>,
	) {
		server.clock.travelTo(subMinutes(new Date(), minutesAgo));
		const lines = items.flatMap(({ id, name }) =>
			wanted[name] ? [{ itemId: id, qty: wanted[name] }] : [],
		);
		return person.createSupplyRequest({ body: { lines, reason } });
	}

	const glasses = await request(mei, 300, "Two apprentices start this week", {
		"Safety glasses": 2,
		"Hi-vis vest, L": 2,
		"Ear plugs": 1,
	});
	const gloves = await request(jakub, 200, "Paint shop clean-down", { "Nitrile gloves, M": 6 });
	await request(mei, 130, "Line 2 changeover on Monday", {
		"A4 paper, 80 g": 4,
		"Nitrile gloves, M": 3,
	});
	server.clock.advance({ minutes: 20 });
	for (const params of [glasses, gloves]) await daniel.approveRequest({ params });
	await request(jakub, 55, "Pallets for Friday's shipment", {
		"Stretch film": 6,
		"Packing tape, 48 mm": 10,
	});
	await request(sara, 25, "Customer day on the 20th", { "Notebooks, A5 ruled": 10 });
}

export async function addSupplies(sample: Sample): Promise<void> {
	const items = await stockShelves(sample);
	await addPastRequests(sample, items);
	await addOpenRequests(sample, items);
}
