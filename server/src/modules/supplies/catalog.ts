import {
	barcodeSpellings,
	type QueryOf,
	type Routes,
	routes,
	type SupplyItem,
} from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	found,
	handle,
	hasChanges,
	type MemberContext,
	type OrgDb,
	readCursor,
	Refusal,
	type Slots,
	statement,
	toPage,
} from "../../platform";
import { attachPhotos } from "../files";
import { exactCost, readItem, selectItem, selectListedItems } from "./items";
import { moveStock } from "./ledger";

interface SearchValues {
	searchText: string | null;
	category: string | null;
	ids: string[] | null;
	afterSearch: string | null;
	afterId: string | null;
	rowLimit: number;
}

const selectMatchingItems = statement(
	(_db, { searchText, category, ids, afterSearch, afterId, rowLimit }: Slots<SearchValues>) =>
		sql<SupplyItem & { search: string }>`
			select * from search_supply_items(
				search_patterns(${searchText}), ${category}, ${ids}, ${afterSearch}, ${afterId}, ${rowLimit})`,
);

async function searchItems(db: OrgDb, query: QueryOf<Routes["listSupplyItems"]>) {
	const { q, category = null, ids = null, cursor, limit } = query;
	const [afterSearch = null, afterId = null] = readCursor(cursor) ?? [];
	const rows = await selectMatchingItems(db, {
		searchText: q || null,
		category,
		ids,
		afterSearch,
		afterId,
		rowLimit: limit + 1,
	});
	return toPage(rows, limit, (item) => [item.search, item.id]);
}

/** A shelf label holds the item's code, so a code wins over another item's barcode. */
async function findItem(db: OrgDb, scanned: string): Promise<SupplyItem> {
	const listed = selectListedItems(db).selectAll();
	const codeKey = sql<string>`(select lower(${scanned}::text collate "und-x-icu")) collate "C"`;
	const item =
		(await listed.where("codeKey", "=", codeKey).executeTakeFirst()) ??
		(await listed
			.where("barcode", "=", sql<string>`any (${barcodeSpellings(scanned)})`)
			.executeTakeFirst());
	if (!item) throw new Refusal(404, "not_found", "No item has this code or barcode.");
	return item;
}

/** Reads an item that was just saved, and makes the photo that was sent with it its own. */
async function withPhoto(context: MemberContext, id: string, photoId: string | null | undefined) {
	const item = await readItem(context.db, id);
	if (photoId !== undefined) {
		await attachPhotos(context, { kind: "supplyItem", id }, photoId ? [photoId] : [], "photoId");
	}
	return item;
}

async function archiveItem(db: OrgDb, id: string) {
	// The full lock waits for any request that is being submitted with this item.
	const item = found(await selectItem(db, id).forUpdate().executeTakeFirst(), "item");
	const open = await db
		.selectFrom("supplyLines as line")
		.innerJoin("requests as r", "r.id", "line.requestId")
		.select("r.number")
		.where("line.itemId", "=", id)
		.where(sql<boolean>`r.waiting`)
		.limit(1)
		.executeTakeFirst();
	if (open) {
		throw conflict(
			"in_use",
			`${item.name} is on ${open.number}, which is still open. Finish that request first.`,
		);
	}
	await db.updateTable("supplyItems").set({ archived: true }).where("id", "=", id).execute();
}

export const catalogHandlers = [
	handle(routes.listSupplyItems, ({ db, query }) => searchItems(db, query)),
	handle(routes.findSupplyItem, ({ db, query }) => findItem(db, query.code)),
	handle(routes.createSupplyItem, async (call) => {
		const { stock, code, unitCost, ...details } = call.body;
		const { id } = await call.db
			.insertInto("supplyItems")
			.values({
				...details,
				unitCost: exactCost(call.org, unitCost),
				code: code ?? sql`next_item_code()`,
			})
			.returning("id")
			.executeTakeFirstOrThrow();
		await moveStock(call, { kind: "opening" }, [{ itemId: id, delta: stock }]);
		return withPhoto(call, id, details.photoId);
	}),
	handle(routes.getSupplyItem, ({ db, params }) => readItem(db, params.id)),
	handle(routes.updateSupplyItem, async (call) => {
		const { db, org, params, body } = call;
		// An item always has a code, so an emptied one stays as it was.
		const changes = {
			...body,
			code: body.code ?? undefined,
			unitCost: exactCost(org, body.unitCost),
		};
		if (hasChanges(changes)) {
			await db.updateTable("supplyItems").set(changes).where("id", "=", params.id).execute();
		}
		return withPhoto(call, params.id, body.photoId);
	}),
	handle(routes.archiveSupplyItem, ({ db, params }) => archiveItem(db, params.id)),
];
