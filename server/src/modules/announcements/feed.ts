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
	defineStatementVariants,
	found,
	matchesSearch,
	type MemberContext,
	type OrgDb,
	readCursor,
	selectPage,
	type Slots,
	statement,
	toPage,
} from "../../platform";
import { reachOf } from "./reach";

/** Older announcements keep their dot in the feed, but no longer ask for attention on Home. */
const daysOnHome = 30;

interface Reader {
	memberId: string;
	departmentId: string | null;
	isAdmin: boolean;
}

const isInAudience = ({ departmentId }: Slots<Reader>) =>
	sql<boolean>`in_audience(a.audience, ${departmentId})`;

const selectFeed = (db: OrgDb, reader: Slots<Reader>) =>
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
		.where("a.withdrawn", "is", false)
		.where(sql<boolean>`(${reader.isAdmin} or ${isInAudience(reader)})`);

const getReader = ({ actor }: MemberContext): Reader => ({
	memberId: actor.id,
	departmentId: actor.departmentId,
	isAdmin: actsAs(actor, "admin"),
});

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

interface PageValues extends Reader {
	searchText: string;
	afterPublishedAt: string;
	afterId: string;
	rowLimit: number;
}

const selectFeedPage = defineStatementVariants(
	({ db }, slots: Slots<PageValues>, variant: { hasSearch: boolean; hasCursor: boolean }) => {
		const searchText = variant.hasSearch ? slots.searchText : undefined;
		const matching = selectFeed(db, slots).where(matchesSearch("a.search", searchText));
		return selectPage(matching, ["a.publishedAt", "a.id"], {
			direction: "desc",
			after: variant.hasCursor ? [slots.afterPublishedAt, slots.afterId] : undefined,
			rowLimit: slots.rowLimit,
		});
	},
);

export async function listFeed(
	context: MemberContext,
	query: QueryOf<Routes["listAnnouncements"]>,
) {
	const { q: searchText = "", cursor, limit } = query;
	const [afterPublishedAt, afterId] = readCursor(cursor) ?? ["", ""];
	const rows = await selectFeedPage(
		context,
		{ searchText, afterPublishedAt, afterId, rowLimit: limit + 1, ...getReader(context) },
		{ hasSearch: searchText !== "", hasCursor: Boolean(cursor) },
	);
	const page = toPage(rows, limit, (row) => row.pagePosition);
	await recordDelivery(context, page.items);
	return page;
}

const selectAnnouncement = statement((db, slots: Slots<Reader & { id: string }>) =>
	selectFeed(db, slots).where("a.id", "=", slots.id),
);

export async function findAnnouncement(context: MemberContext, id: string) {
	const [announcement] = await selectAnnouncement(context.db, { ...getReader(context), id });
	return found(announcement, "announcement");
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
	selectFeed(db, slots)
		.select(sql<number>`count(*) over ()`.as("unreadCount"))
		.where(isInAudience(slots))
		.where("receipt.readAt", "is", null)
		.where("a.publishedAt", ">", slots.publishedAfter)
		.orderBy("a.publishedAt", "desc")
		.limit(1),
);

export async function readUnreadSummary(context: MemberContext): Promise<Home> {
	const publishedAfter = subDays(context.now, daysOnHome).toISOString();
	const [latest] = await selectLatestUnread(context.db, { publishedAfter, ...getReader(context) });
	if (!latest) return { unreadAnnouncements: 0, latestAnnouncement: null };
	await recordDelivery(context, [latest]);
	return { unreadAnnouncements: latest.unreadCount, latestAnnouncement: latest };
}
