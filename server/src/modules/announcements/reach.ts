import type { Announcement, AnnouncementReach, QueryOf, Routes } from "@purser/contract";
import { sql } from "kysely";

import { type OrgDb, paginate } from "../../platform";
import { buildMemberSearch } from "../people";

type Addressed = Pick<Announcement, "id" | "audience">;

export const audienceOf = (db: OrgDb, { audience }: Addressed) =>
	db
		.selectFrom("members as m")
		.where(sql<boolean>`m.active and in_audience(${audience}, m.department_id)`);

/** Counting starts from the audience and not the receipts, so the rate can't pass 100%. */
const audienceWithReceipts = (db: OrgDb, announcement: Addressed) =>
	audienceOf(db, announcement).leftJoin("announcementReceipts as receipt", (join) =>
		join.onRef("receipt.memberId", "=", "m.id").on("receipt.announcementId", "=", announcement.id),
	);

export async function reachOf(db: OrgDb, announcement: Addressed): Promise<AnnouncementReach> {
	const counts = await audienceWithReceipts(db, announcement)
		.select(({ fn }) => [
			fn.countAll<number>().as("audienceSize"),
			fn.count<number>("receipt.deliveredAt").as("deliveredCount"),
			fn.count<number>("receipt.readAt").as("readCount"),
		])
		.executeTakeFirstOrThrow();
	// Rounded down, so that 100% means everyone.
	return {
		...counts,
		readRatePct: Math.floor((1000 * counts.readCount) / (counts.audienceSize || 1)) / 10,
	};
}

export async function listNonReaders(
	db: OrgDb,
	announcement: Addressed,
	query: QueryOf<Routes["listAnnouncementNonReaders"]>,
) {
	const nonReaders = audienceWithReceipts(db, announcement)
		.leftJoin("departments as d", "d.id", "m.departmentId")
		.select(["m.id", "m.name", "d.name as departmentName"])
		.select(sql<boolean>`receipt.delivered_at is not null`.as("delivered"))
		.where("receipt.readAt", "is", null)
		.where(await buildMemberSearch(db, "m.search", query.q));
	return paginate(nonReaders, query, ["m.search", "m.id"]);
}
