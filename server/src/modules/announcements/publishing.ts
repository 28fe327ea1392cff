import { isDeepStrictEqual } from "node:util";

import { routes } from "@purser/contract";

import { enqueue, handle, inOrg, invalid, type OrgDb, type System } from "../../platform";
import { notify } from "../notifications";
import { findAnnouncement, readAnnouncement, selectDepartments } from "./feed";
import { audienceOf } from "./reach";

async function requireDepartments(db: OrgDb, ids: string[]) {
	const departments = await selectDepartments(db, ids).where("archived", "is", false).execute();
	if (departments.length !== new Set(ids).size) {
		throw invalid({ audience: "Choose from your own departments." });
	}
}

/** A job of its own, so that publishing to 20,000 people takes no longer than to two. */
export function mailAnnouncement(
	system: System,
	{ orgId, id }: { orgId: string; id: string },
): Promise<void> {
	return inOrg(system, orgId, async (context) => {
		const announcement = await context.db
			.updateTable("announcements")
			.set({ mailed: true })
			.where((eb) => eb.and({ id, mailed: false, withdrawn: false }))
			.returning(["id", "title", "body", "audience", "authorId"])
			.executeTakeFirst();
		if (!announcement) return;
		await notify(context, {
			topic: "announcements",
			to: audienceOf(context.db, announcement)
				.select("m.id")
				.where("m.id", "!=", announcement.authorId),
			subject: announcement.title,
			text: announcement.body,
		});
	});
}

export const publishingHandlers = [
	handle(routes.publishAnnouncement, async (call) => {
		const { db, org, actor, now, body } = call;
		await requireDepartments(db, body.audience);
		const { id } = await db
			.insertInto("announcements")
			.values({ ...body, authorId: actor.id, publishedAt: now })
			.returning("id")
			.executeTakeFirstOrThrow();
		await enqueue(call, "mailAnnouncement", { orgId: org.id, id });
		return readAnnouncement(call, id);
	}),
	handle(routes.updateAnnouncement, async (call) => {
		const { db, now, body } = call;
		const { id, title, body: text, audience } = await findAnnouncement(call, call.params.id);
		// A department that was archived after publishing may stay in the audience.
		await requireDepartments(db, body.audience?.filter((added) => !audience.includes(added)) ?? []);
		const current = { title, body: text, audience };
		if (!isDeepStrictEqual({ ...current, ...body }, current)) {
			await db
				.updateTable("announcements")
				.set({ ...body, editedAt: now })
				.where("id", "=", id)
				.execute();
		}
		return readAnnouncement(call, id);
	}),
	handle(routes.withdrawAnnouncement, async (call) => {
		const { id } = await findAnnouncement(call, call.params.id);
		await call.db
			.updateTable("announcements")
			.set({ withdrawn: true })
			.where("id", "=", id)
			.execute();
	}),
];
