import { serverForThisFile, staffedOrg } from "@purser/test";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const { tomas, addItem } = await staffedOrg(server);
for (const shelf of [null, "A10", "A2"]) await addItem("Screws", 1, { shelf });
await addItem("Bolts", 1, { shelf: "A1" });
await addItem("Washers", 1, { shelf: "B1" });

const listShelves = async (query) =>
	(await tomas.listSupplyItemsByShelf({ query })).items.map(({ shelf }) => shelf);

test("pages continue in shelf order, with items without a shelf last", async () => {
	const { nextCursor } = await tomas.listSupplyItemsByShelf({ query: { limit: 2 } });
	expect(await listShelves({ cursor: nextCursor })).toEqual(["A10", "B1", null]);
});

test("a search for an aisle excludes items that only have its letter in their name", async () => {
	expect(await listShelves({ q: "a" })).toEqual(["A1", "A2", "A10"]);
	expect(await listShelves({ q: "B" })).toEqual(["B1"]);
});

test("a search for shelf A1 excludes A10", async () => {
	expect(await listShelves({ q: "a1" })).toEqual(["A1"]);
});

test("a search that matches no shelf matches names", async () => {
	expect(await listShelves({ q: "screw" })).toEqual(["A2", "A10", null]);
});
