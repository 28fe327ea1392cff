import type { Announcement, AnnouncementReach, QueryOf, Routes } from "@purser/contract";
import { sql } from "kysely";

import { type OrgDb, paginate } from "../../platform";
import { buildMemberSearch } from "../people";

type Addressed = Pick<Announcement, "id" | "audience">;

export const audienceOf = (db: OrgDb, { audience }: Addressed) =>
	db
		.selectFrom("members as m")
		.where(sql<boolean>`m.active`)
		.$if(audience.length > 0, (all) =>
			all.where(sql<boolean>`m.department_id = any (${audience})`),
		);

export async function reachOf(db: OrgDb, announcement: Addressed): Promise<AnnouncementReach> {
	const audience = audienceOf(db, announcement);
	// For an audience of everyone, excluding the deactivated is cheaper than joining all members.
	const isFromAudience =
		announcement.audience.length === 0
			? sql<boolean>`member_id not in (select id from members where not active)`
			: sql<boolean>`member_id in ${audience.select("m.id")}`;
	const counts = await db
		.selectFrom("announcementReceipts")
		.select(({ fn }) => [
			audience.select(fn.countAll<number>().as("count")).$asScalar().as("audienceSize"),
			fn.countAll<number>().as("deliveredCount"),
			fn.count<number>("readAt").as("readCount"),
		])
		.where("announcementId", "=", announcement.id)
		.where(isFromAudience)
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
	const nonReaders = audienceOf(db, announcement)
		.leftJoin("announcementReceipts as receipt", (join) =>
			join
				.onRef("receipt.memberId", "=", "m.id")
				.on("receipt.announcementId", "=", announcement.id),
		)
		.leftJoin("departments as d", "d.id", "m.departmentId")
		.select(["m.id", "m.name", "d.name as departmentName"])
		.select(sql<boolean>`receipt.delivered_at is not null`.as("delivered"))
		.where("receipt.readAt", "is", null)
		.where(await buildMemberSearch(db, "m.search", query.q));
	return paginate(nonReaders, query, ["m.search", "m.id"]);
}
