import { serverForThisFile, staffedOrg } from "@purser/test";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const { mei, tomas, addItem } = await staffedOrg(server);

async function addArchivedItem(name, details) {
	const item = await addItem(name, 5, details);
	await tomas.archiveSupplyItem({ params: item });
	return item;
}

test("the archive lists archived items only", async () => {
	const archivedItem = await addArchivedItem("Fax rolls");
	await addArchivedItem("Floppy disks");
	await addItem("Fax toner", 1);
	const { items } = await tomas.listArchivedSupplyItems({ query: { q: "fax" } });
	expect(items).toEqual([{ ...archivedItem, archived: true }]);
});

test("a restored item is in the catalog again with its stock", async () => {
	const item = await addArchivedItem("Chalk");
	await tomas.restoreSupplyItem({ params: item });
	expect((await mei.listSupplyItems({ query: { q: "chalk" } })).items).toEqual([item]);
});

test.each(["code", "barcode"])("restoring names the item that now has the %s", async (field) => {
	const item = await addArchivedItem("Old tape", { [field]: "4711" });
	const { code } = await addItem("New tape", 1, { [field]: "4711" });
	expect(await tomas.attempt.restoreSupplyItem({ params: item })).toMatchObject({
		status: 409,
		body: { message: `New tape (${code}) now has this ${field}. Change it there first.` },
	});
});
