import { serverForThisFile } from "@purser/test";
import { sql } from "kysely";
import { expect, test } from "vitest";

import { skipResult } from "./pipelined-transaction";

const server = await serverForThisFile();
const { runTransaction } = server.system;

const insertAccount = (db, identifier) =>
	db.insertInto("accounts").values({ identifier }).execute();
const findAccounts = (identifier) =>
	server.sql("select from accounts where identifier = $1", [identifier]);
const divideByZero = (db) => sql`select 1 / ${0}::int`.execute(db);

test("concurrent queries each get their own result", async () => {
	const results = await runTransaction((db) =>
		Promise.all([1, 2, 3].map((value) => sql`select ${value}::int as value`.execute(db))),
	);
	expect(results.map(({ rows }) => rows[0].value)).toEqual([1, 2, 3]);
});

test("a failed query rolls back the queries sent with it", async () => {
	const transaction = runTransaction((db) =>
		Promise.all([insertAccount(db, "rolled-back"), divideByZero(db)]),
	);
	await expect(transaction).rejects.toThrow("division by zero");
	expect(await findAccounts("rolled-back")).toEqual([]);
});

test("a transaction with an ignored failure is not reported as committed", async () => {
	const transaction = runTransaction((db) => divideByZero(db).catch(() => "ignored"));
	await expect(transaction).rejects.toThrow("division by zero");
});

test("a statement whose result is skipped is committed", async () => {
	await runTransaction(async (db) =>
		skipResult(db.sendQuery("insert into accounts (identifier) values ($1)", ["skipped"])),
	);
	expect(await findAccounts("skipped")).toHaveLength(1);
});

test("the next query throws the error of a statement whose result is skipped", async () => {
	const transaction = runTransaction((db) => {
		skipResult(db.sendQuery("select 1 / $1::int", [0]));
		return insertAccount(db, "after-failure");
	});
	await expect(transaction).rejects.toThrow("division by zero");
});

test("the commit throws the error of a last statement whose result is skipped", async () => {
	const transaction = runTransaction(async (db) =>
		skipResult(db.sendQuery("select 1 / $1::int", [0])),
	);
	await expect(transaction).rejects.toThrow("division by zero");
});

test("a query after the transaction has ended is refused", async () => {
	const { db } = await runTransaction(async (db) => {
		await insertAccount(db, "in-time");
		return { db };
	});
	await expect(insertAccount(db, "late")).rejects.toThrow("after its transaction had ended");
});

test("a statement first sent behind a failed query can be used again", async () => {
	const selectText = (db) => sql`select ${"prepared"}::text as text`.execute(db);
	await expect(
		runTransaction((db) => Promise.all([divideByZero(db), selectText(db)])),
	).rejects.toThrow("division by zero");
	expect((await runTransaction(selectText)).rows).toEqual([{ text: "prepared" }]);
});
