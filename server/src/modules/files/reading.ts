import type { Routes } from "@purser/contract";

import { type Call, type FileContent, found, type MemberContext, notFound } from "../../platform";

declare module "../../platform/context" {
	interface ServerModule {
		/** For each kind of record that holds files: whether the caller may read the one with this id. */
		fileReaders?: Record<
			string,
			(context: MemberContext, ownerId: string) => boolean | Promise<boolean>
		>;
	}
}

async function mayRead(context: MemberContext, id: string): Promise<boolean> {
	const file = await context.db
		.selectFrom("files")
		.select(["uploaderId", "ownerKind", "ownerId"])
		.where("id", "=", id)
		.executeTakeFirst();
	if (!file) return false;
	const { uploaderId, ownerKind, ownerId } = file;
	if (!ownerKind || !ownerId) return uploaderId === context.actor.id;
	const [reader] = context.modules.flatMap((module) => module.fileReaders?.[ownerKind] ?? []);
	return reader?.(context, ownerId) ?? false;
}

export async function readFile(call: Call<Routes["getFile"]>): Promise<FileContent> {
	const { id } = call.params;
	if (!(await mayRead(call, id))) throw notFound("file");
	const row = await call.db
		.selectFrom("files")
		.select([
			"type",
			(eb) => eb.ref(call.query.size === "full" ? "bytes" : "thumbnail").as("bytes"),
		])
		.where("id", "=", id)
		.executeTakeFirst();
	const { type, bytes } = found(row, "file");
	if (!bytes) throw notFound("thumbnail");
	return { name: `${id}.${type === "image/jpeg" ? "jpg" : "pdf"}`, type, bytes };
}
