import { serverForThisFile, staffedOrg } from "@purser/test";
import { expect, test } from "vitest";

const server = await serverForThisFile();

async function alertsOf({ address }) {
	await server.jobs.drain();
	return server.mailbox
		.sentTo(address)
		.flatMap(({ subject }) => (subject?.endsWith("running low") ? subject : []));
}

test("an item alerts once as it reaches its reorder level, and again only after restocking", async () => {
	const { admin, mei, daniel, tomas, addItem, ask } = await staffedOrg(server);
	const [gloves, tape] = [
		await addItem("Gloves", 7, { reorderLevel: 5 }),
		await addItem("Tape", 1, { reorderLevel: 0 }),
	];
	const take = async (...lines) => daniel.approveRequest({ params: await ask(mei, ...lines) });
	await take([gloves, 1]);
	expect(await alertsOf(tomas)).toEqual([]);
	await Promise.all([take([gloves, 1]), take([gloves, 1]), take([gloves, 1])]);
	expect(await alertsOf(tomas)).toEqual(["Gloves is running low"]);

	await tomas.receiveSupplyItem({ params: gloves, body: { qty: 3 } });
	await take([gloves, 1], [tape, 1]);
	expect(await alertsOf(tomas)).toEqual(["Gloves is running low", "2 items are running low"]);
	expect(await alertsOf(admin)).toEqual([]);
});

test("without a storekeeper the admins are told, even of their own count", async () => {
	const { admin } = await server.foundOrg();
	const params = await admin.createSupplyItem({
		body: { name: "Pens", category: "office", unit: "box", stock: 9, reorderLevel: 5 },
	});
	await admin.countSupplyItem({ params, body: { counted: 2, expected: 9, reason: "Stocktake" } });
	expect(await alertsOf(admin)).toEqual(["Pens is running low"]);
});

test("an archived item stays silent", async () => {
	const { tomas, addItem } = await staffedOrg(server);
	const params = await addItem("Fax rolls", 9, { reorderLevel: 5 });
	await tomas.archiveSupplyItem({ params });
	const { status } = await tomas.attempt.countSupplyItem({
		params,
		body: { counted: 0, expected: 9, reason: "Thrown out" },
	});
	expect([status, await alertsOf(tomas)]).toEqual([409, []]);
});
