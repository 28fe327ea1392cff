import { fileUrl } from "@purser/contract";
import { subHours } from "date-fns";
import { sql } from "kysely";

import {
	type Budget,
	type FileContent,
	invalid,
	type MemberContext,
	type OrgContext,
	spend,
	type System,
} from "../../platform";
import { reEncode } from "./re-encode";

/** The record that a file belongs to. Its kind is a key of some module's `fileReaders`. */
interface FileOwner {
	kind: string;
	id: string;
}

const uploads: Budget = { name: "uploads", limit: 300, windowMinutes: 60 };
const unattachedKeptForHours = 24;

export async function storePhoto(context: MemberContext, file: FileContent) {
	const { db, actor, now } = context;
	await spend(context, uploads, actor.id);
	const photo = await reEncode(file.bytes);
	const { id } = await db
		.insertInto("files")
		.values({ ...photo, type: "image/jpeg", uploaderId: actor.id, createdAt: now })
		.returning("id")
		.executeTakeFirstOrThrow();
	return { id, url: fileUrl(id) };
}

/**
 * Makes these the record's photos, and deletes any others that it had. Each must be the record's
 * already, or the caller's own upload that belongs to nothing yet.
 */
export async function attachPhotos(
	{ db, actor }: MemberContext,
	owner: FileOwner,
	photoIds: readonly string[],
	field: string,
): Promise<void> {
	const owned = { ownerKind: owner.kind, ownerId: owner.id };
	const { numUpdatedRows } = await db
		.updateTable("files")
		.set(owned)
		.where(sql<boolean>`id = any (${photoIds}::uuid[])`)
		.where((eb) =>
			eb.or([eb.and(owned), eb("ownerId", "is", null).and("uploaderId", "=", actor.id)]),
		)
		.executeTakeFirstOrThrow();
	if (Number(numUpdatedRows) !== photoIds.length) {
		throw invalid({ [field]: "A photo is no longer available. Remove it and add it again." });
	}
	await db
		.deleteFrom("files")
		.where((eb) => eb.and(owned))
		.where(sql<boolean>`id <> all (${photoIds}::uuid[])`)
		.execute();
}

/** Deletes every file of these records. */
export async function removeFiles(
	{ db }: OrgContext,
	kind: string,
	ownerIds: readonly string[],
): Promise<void> {
	await db
		.deleteFrom("files")
		.where("ownerKind", "=", kind)
		.where(sql<boolean>`owner_id = any (${ownerIds}::uuid[])`)
		.execute();
}

/** Stores an uploaded PDF as the record's only file, and answers with its id. */
export async function attachPdf(
	context: MemberContext,
	owner: FileOwner,
	{ bytes }: FileContent,
): Promise<string> {
	if (bytes.toString("latin1", 0, 5) !== "%PDF-") throw invalid({ file: "That isn't a PDF." });
	await removeFiles(context, owner.kind, [owner.id]);
	const { id } = await context.db
		.insertInto("files")
		.values({
			bytes,
			type: "application/pdf",
			ownerKind: owner.kind,
			ownerId: owner.id,
			uploaderId: context.actor.id,
			createdAt: context.now,
		})
		.returning("id")
		.executeTakeFirstOrThrow();
	return id;
}

export async function removeUploadsOf({ db }: OrgContext, memberId: string): Promise<void> {
	await db
		.deleteFrom("files")
		.where("ownerId", "is", null)
		.where("uploaderId", "=", memberId)
		.execute();
}

export async function sweepUnattached({ ownerDb, clock }: System): Promise<void> {
	await ownerDb
		.deleteFrom("files")
		.where("ownerId", "is", null)
		.where("createdAt", "<", subHours(clock(), unattachedKeptForHours).toISOString())
		.execute();
}
