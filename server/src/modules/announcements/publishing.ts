import { routes } from "@purser/contract";

import {
	enqueue,
	handle,
	hasChanges,
	inOrg,
	invalid,
	type MemberContext,
	type System,
} from "../../platform";
import { notify } from "../notifications";
import { departmentsAmong, findAnnouncement, readAnnouncement } from "./feed";
import { audienceOf } from "./reach";

async function requireDepartments(context: MemberContext, audience: string[] = []) {
	if ((await departmentsAmong(context, audience)).length !== new Set(audience).size) {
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
		await requireDepartments(call, body.audience);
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
		const { id } = await findAnnouncement(call, call.params.id);
		await requireDepartments(call, body.audience);
		if (hasChanges(body)) {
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
