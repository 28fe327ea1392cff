import {
	actsAs,
	type AnnouncementDetail,
	type Home,
	type QueryOf,
	type Routes,
} from "@purser/contract";
import { subDays } from "date-fns";
import { sql } from "kysely";

import { found, matchesSearch, type MemberContext, paginate } from "../../platform";
import { reachOf } from "./reach";

/** Older announcements keep their dot in the feed, but no longer ask for attention on Home. */
const daysOnHome = 30;

const isForCaller = ({ actor }: MemberContext) =>
	sql<boolean>`in_audience(a.audience, ${actor.departmentId})`;

const selectFeed = (context: MemberContext) =>
	context.db
		.selectFrom("announcements as a")
		.innerJoin("members as author", "author.id", "a.authorId")
		.leftJoin("announcementReceipts as receipt", (join) =>
			join
				.onRef("receipt.announcementId", "=", "a.id")
				.on("receipt.memberId", "=", context.actor.id),
		)
		.select(["a.id", "a.title", "a.body", "a.audience", "a.publishedAt", "a.editedAt"])
		.select(["a.authorId", "author.name as authorName"])
		.select(sql<boolean>`${isForCaller(context)} and receipt.read_at is null`.as("unread"))
		.select(
			sql<boolean>`${isForCaller(context)} and receipt.delivered_at is null`.as("undelivered"),
		)
		.where("a.withdrawn", "is", false)
		.$if(!actsAs(context.actor, "admin"), (all) => all.where(isForCaller(context)));

/** Writes nothing once they are delivered, so that a poll stays a read. */
async function recordDelivery(
	{ db, actor, now }: MemberContext,
	fetched: { id: string; undelivered: boolean }[],
) {
	const ids = fetched.filter(({ undelivered }) => undelivered).map(({ id }) => id);
	if (ids.length === 0) return;
	await sql`
		insert into announcement_receipts (announcement_id, member_id, delivered_at)
		select unnest(${ids}::uuid[]), ${actor.id}, ${now} on conflict do nothing
	`.execute(db);
}

export async function listFeed(
	context: MemberContext,
	query: QueryOf<Routes["listAnnouncements"]>,
) {
	const matching = selectFeed(context).where(matchesSearch("a.search", query.q));
	const page = await paginate(matching, query, ["a.publishedAt", "a.id"], "desc");
	await recordDelivery(context, page.items);
	return page;
}

export async function findAnnouncement(context: MemberContext, id: string) {
	return found(await selectFeed(context).where("a.id", "=", id).executeTakeFirst(), "announcement");
}

export const departmentsAmong = ({ db }: MemberContext, ids: string[]) =>
	db
		.selectFrom("departments")
		.select(["id", "name"])
		.where(sql<boolean>`id = any (${ids})`)
		.orderBy("search")
		.execute();

export async function readAnnouncement(
	context: MemberContext,
	id: string,
): Promise<AnnouncementDetail> {
	const announcement = await findAnnouncement(context, id);
	await recordDelivery(context, [announcement]);
	return {
		...announcement,
		departments: await departmentsAmong(context, announcement.audience),
		...(actsAs(context.actor, "admin") && (await reachOf(context.db, announcement))),
	};
}

export async function markRead(context: MemberContext, id: string): Promise<AnnouncementDetail> {
	const { db, actor, now } = context;
	if ((await findAnnouncement(context, id)).unread) {
		await db
			.insertInto("announcementReceipts")
			.values({ announcementId: id, memberId: actor.id, deliveredAt: now, readAt: now })
			.onConflict((existing) =>
				existing.constraint("announcement_receipts_pkey").doUpdateSet({ readAt: now }),
			)
			.execute();
	}
	return readAnnouncement(context, id);
}

export async function unreadOnHome(context: MemberContext): Promise<Home> {
	const latest = await selectFeed(context)
		.select(sql<number>`count(*) over ()`.as("total"))
		.where(isForCaller(context))
		.where("receipt.readAt", "is", null)
		.where("a.publishedAt", ">", subDays(context.now, daysOnHome).toISOString())
		.orderBy("a.publishedAt", "desc")
		.limit(1)
		.execute();
	await recordDelivery(context, latest);
	return { unreadAnnouncements: latest[0]?.total ?? 0, latestAnnouncement: latest[0] ?? null };
}
