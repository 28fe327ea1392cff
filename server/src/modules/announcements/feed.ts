import {
	actsAs,
	type AnnouncementDetail,
	type Home,
	type QueryOf,
	type Routes,
} from "@purser/contract";
import { subDays } from "date-fns";
import { sql } from "kysely";

import {
	found,
	matchesSearch,
	type MemberContext,
	type OrgDb,
	paginate,
	type Slots,
	statement,
} from "../../platform";
import { reachOf } from "./reach";

/** Older announcements keep their dot in the feed, but no longer ask for attention on Home. */
const daysOnHome = 30;

interface Reader {
	memberId: string;
	departmentId: string | null;
}

const isInAudience = ({ departmentId }: Slots<Reader>) =>
	sql<boolean>`in_audience(a.audience, ${departmentId})`;

const selectAnnouncements = (db: OrgDb, reader: Slots<Reader>) =>
	db
		.selectFrom("announcements as a")
		.innerJoin("members as author", "author.id", "a.authorId")
		.leftJoin("announcementReceipts as receipt", (join) =>
			join
				.onRef("receipt.announcementId", "=", "a.id")
				.on("receipt.memberId", "=", reader.memberId),
		)
		.select(["a.id", "a.title", "a.body", "a.audience", "a.publishedAt", "a.editedAt"])
		.select(["a.authorId", "author.name as authorName"])
		.select([
			sql<boolean>`${isInAudience(reader)} and receipt.read_at is null`.as("unread"),
			sql<boolean>`${isInAudience(reader)} and receipt.delivered_at is null`.as("undelivered"),
		])
		.where("a.withdrawn", "is", false);

function selectFeed({ db, actor }: MemberContext) {
	const reader = { memberId: sql.val(actor.id), departmentId: sql.val(actor.departmentId) };
	const announcements = selectAnnouncements(db, reader);
	return actsAs(actor, "admin") ? announcements : announcements.where(isInAudience(reader));
}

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

export const selectDepartments = (db: OrgDb, ids: string[]) =>
	db
		.selectFrom("departments")
		.select(["id", "name"])
		.where(sql<boolean>`id = any (${ids})`)
		.orderBy("search");

export async function readAnnouncement(
	context: MemberContext,
	id: string,
): Promise<AnnouncementDetail> {
	const announcement = await findAnnouncement(context, id);
	await recordDelivery(context, [announcement]);
	return {
		...announcement,
		departments: await selectDepartments(context.db, announcement.audience).execute(),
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

const selectLatestUnread = statement((db, slots: Slots<Reader & { publishedAfter: string }>) =>
	selectAnnouncements(db, slots)
		.select(sql<number>`count(*) over ()`.as("unreadCount"))
		.where(isInAudience(slots))
		.where("receipt.readAt", "is", null)
		.where("a.publishedAt", ">", slots.publishedAfter)
		.orderBy("a.publishedAt", "desc")
		.limit(1),
);

export async function readUnreadSummary(context: MemberContext): Promise<Home> {
	const { db, actor, now } = context;
	const [latest] = await selectLatestUnread(db, {
		memberId: actor.id,
		departmentId: actor.departmentId,
		publishedAfter: subDays(now, daysOnHome).toISOString(),
	});
	if (!latest) return { unreadAnnouncements: 0, latestAnnouncement: null };
	await recordDelivery(context, [latest]);
	return { unreadAnnouncements: latest.unreadCount, latestAnnouncement: latest };
}
