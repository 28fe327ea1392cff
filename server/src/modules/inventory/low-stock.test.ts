import { serverForThisFile, staffedOrg } from "@purser/test";
import { expect, test } from "vitest";

const server = await serverForThisFile();

test("low items come with days of cover and an order, those that run out soonest first", async () => {
	server.clock.travelTo("2025-12-10T12:00Z");
	const { addItem, ask, mei, daniel, tomas } = await staffedOrg(server);
	const use = async (...lines) => daniel.approveRequest({ params: await ask(mei, ...lines) });
	const paper = await addItem("Paper", 700, { reorderLevel: 25, unitCost: "4.00" });
	await addItem("Fuses", 4, { reorderLevel: 4 });
	await addItem("Toner", 0, { reorderLevel: 0 });
	await addItem("Pens", 6, { reorderLevel: 5 });
	await addItem("Chalk", 0);
	await tomas.archiveSupplyItem({ params: await addItem("Fax rolls", 1, { reorderLevel: 5 }) });
	await use([paper, 500]);

	server.clock.travelTo("2026-01-15T12:00Z");
	await use([paper, 180]);
	await server.jobs.sweep();
	server.clock.travelTo("2026-03-12T12:00Z");
	await use([await addItem("Gloves", 70, { reorderLevel: 10 }), 60]);

	// Paper: 180 in the 90 days since 1 January. Gloves: 60 in the 20 days since they were stocked.
	server.clock.travelTo("2026-03-31T12:00Z");
	const first = await tomas.listLowStock({ query: { limit: 3 } });
	const rest = await tomas.listLowStock({ query: { cursor: first.nextCursor } });
	expect([...first.items, ...rest.items]).toMatchObject([
		{ name: "Toner", stock: 0, daysOfCover: 0, suggestedQty: 1 },
		{ name: "Gloves", stock: 10, daysOfCover: 3, suggestedQty: 90, suggestedCost: null },
		{ name: "Paper", stock: 20, daysOfCover: 10, suggestedQty: 65, suggestedCost: "260.00" },
		{ name: "Fuses", stock: 4, daysOfCover: null, suggestedQty: 4 },
	]);
	expect((await tomas.getHome()).lowStockCount).toBe(4);
	expect((await mei.getHome()).lowStockCount).toBeUndefined();
	expect(String(await tomas.exportLowStock())).toContain("Paper,box,20,25,10,65,4.00,260.00");
});
