import { onShelf, type SupplyItem } from "@purser/contract";

import type { Sample } from "./organisation";

/** The storekeeper's month, by how many days ago each thing happened. It leaves no item with less. */
export function storeroomWork(
	{ server, people: { jakub, daniel, tomas } }: Sample,
	items: SupplyItem[],
): Record<number, () => Promise<unknown>> {
	const idOf = (name: string) => items.find((item) => item.name === name)?.id ?? "";
	const gloves = { id: idOf("Nitrile gloves, M") };

	async function approved(itemId: string, qty: number, reason: string) {
		const params = await jakub.createSupplyRequest({ body: { reason, lines: [{ itemId, qty }] } });
		server.clock.advance({ minutes: 10 });
		await daniel.approveRequest({ params });
		server.clock.advance({ minutes: 15 });
		return params;
	}
	const collectGloves = (qty: number) => async () =>
		tomas.completeRequest({ params: await approved(gloves.id, qty, "Gloves for the paint shop") });

	return {
		34: () =>
			tomas.receiveSupplyItem({ params: gloves, body: { qty: 21, reference: "Safeline 7731" } }),
		27: collectGloves(7),
		24: collectGloves(8),
		21: () =>
			tomas.receiveSupplyDelivery({
				body: {
					reference: "Safeline 7804",
					lines: [
						{ itemId: gloves.id, qty: 27, unitCost: "8.70" },
						{ itemId: idOf("Safety glasses"), qty: 20 },
						{ itemId: idOf("Ear plugs"), qty: 10 },
					],
				},
			}),
		17: collectGloves(9),
		async 15() {
			const params = await approved(idOf("Hard hat, white"), 3, "Site visit");
			await tomas.releaseSupplyRequest({ params, body: { reason: "The visit was called off." } });
		},
		12: collectGloves(12),
		async 10() {
			const params = { id: idOf("Sticky notes") };
			await tomas.receiveSupplyItem({ params, body: { qty: 240, reference: "Papyra 1182" } });
			const movementId = (await tomas.listStockMovements({ params })).items[0]?.id ?? "";
			await tomas.reverseStockMovement({
				params,
				body: { movementId, reason: "Typed 240 for 24" },
			});
			await tomas.receiveSupplyItem({ params, body: { qty: 24, reference: "Papyra 1182" } });
		},
		async 7() {
			const params = await collectGloves(12)();
			server.clock.advance({ hours: 7 });
			await tomas.returnSupplies({
				params,
				body: { lines: [{ itemId: gloves.id, qty: 2 }], reason: "Unopened" },
			});
		},
		async 3() {
			const expected = onShelf(await tomas.getSupplyItem({ params: gloves }));
			await tomas.countSupplyItem({
				params: gloves,
				body: { expected, counted: expected - 2, reason: "Two boxes damaged" },
			});
		},
	};
}
