import type { OrgContext } from "../../platform";
import type { RequestRecord } from "../requests";
import { moveStock } from "./ledger";
import { lockLines } from "./lines";

/** The goods leave the shelf. Stock stays as it is, since approval already took them. */
export async function handOver(context: OrgContext, request: RequestRecord): Promise<void> {
	const lines = await lockLines(context.db, request.id);
	await moveStock(
		context,
		{ kind: "handover", requestId: request.id },
		lines.map(({ itemId, approvedQty }) => ({
			itemId,
			delta: 0,
			pickupDelta: -(approvedQty ?? 0),
		})),
	);
}
