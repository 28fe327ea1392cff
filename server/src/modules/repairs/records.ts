import { fileUrl } from "@purser/contract";
import type { Updateable } from "kysely";

import type { OrgDb } from "../../platform";
import { ableTechnician } from "./parties";
import type { RepairsTable } from "./tables";

export async function readRepair(db: OrgDb, requestId: string) {
	const repair = await db
		.selectFrom("repairs as own")
		.innerJoin("areas as a", "a.id", "own.areaId")
		.innerJoin("buildings as b", "b.id", "a.buildingId")
		.selectAll("own")
		.select(["a.name as areaName", "b.name as buildingName"])
		.select(ableTechnician(db).clearSelect().select("holder.name").as("technicianName"))
		.where("own.requestId", "=", requestId)
		.executeTakeFirstOrThrow();
	const stands = repair.quoteTotal !== null;
	return {
		...repair,
		quote: stands ? repair.quote : [],
		declinedQuote: stands ? [] : repair.quote,
		photoUrls: repair.photoIds.map(fileUrl),
	};
}

export const changeRepair = (db: OrgDb, requestId: string, changes: Updateable<RepairsTable>) =>
	db.updateTable("repairs").set(changes).where("requestId", "=", requestId).execute();
