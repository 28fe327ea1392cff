import { fork } from "node:child_process";

import type { FileContent, Row, SheetOptions } from "write-excel-file/node";

import { type Cell, type Grid, maxLines, toLine, tooLarge, tooManyRows, unreadable } from "./grid";
import { inTurns } from "./in-turns";

export type WorkbookTask =
	{ bytes: Uint8Array; maxRows: number } | { rows: Row[]; options: SheetOptions<FileContent> };

export interface WorkbookAnswer {
	sheets?: { name: string; rows: Cell[][] }[];
	bytes?: Buffer;
	problem?: keyof typeof refusals;
}

const refusals = {
	tooManyRows,
	tooLarge: () =>
		tooLarge(
			"This workbook unpacks to more than can be read. Copy the rows you need into a new one, or save it as “CSV UTF-8”.",
		),
	damaged: () =>
		unreadable(
			"This file is damaged or isn't an Excel workbook. Open it and save it as .xlsx or “CSV UTF-8”.",
		),
};

/**
 * The workbook libraries work in one long stretch, and a small file can make them fill any amount
 * of memory. In a process of their own they hold up no other call, and can be stopped.
 * Undefined if the process ran out of time or memory.
 */
const inOwnProcess = (task: WorkbookTask, limits: { heapMb: number; seconds: number }) =>
	new Promise<WorkbookAnswer | undefined>((resolve, reject) => {
		fork(new URL("./workbook-process.js", import.meta.url), {
			execArgv: [`--max-old-space-size=${limits.heapMb}`],
			timeout: limits.seconds * 1000,
			serialization: "advanced",
			stdio: ["ignore", "ignore", "ignore", "ipc"],
		})
			.on("message", (answer: WorkbookAnswer) => resolve(answer))
			.on("close", (code) =>
				code === 1 ? reject(new Error("The workbook process failed.")) : resolve(undefined),
			)
			.on("error", reject)
			.send(task);
	});

async function convertToGrid(name: string, rows: Cell[][]): Promise<Grid> {
	const lines = [];
	for await (const batch of inTurns([...rows.entries()])) {
		lines.push(...batch.flatMap(([index, cells]) => toLine(index + 1, cells) ?? []));
	}
	return { name, lines };
}

export async function readWorkbook(bytes: Buffer): Promise<Grid[]> {
	const answer = await inOwnProcess({ bytes, maxRows: maxLines }, { heapMb: 256, seconds: 30 });
	if (!answer?.sheets) throw refusals[answer?.problem ?? "tooLarge"]();
	return Promise.all(answer.sheets.map(({ name, rows }) => convertToGrid(name, rows)));
}

export async function writeWorkbook(
	rows: Row[],
	options: SheetOptions<FileContent>,
): Promise<Buffer> {
	const answer = await inOwnProcess({ rows, options }, { heapMb: 768, seconds: 60 });
	if (!answer?.bytes) throw tooLarge("That is too much for one workbook. Export it as CSV.");
	return answer.bytes;
}
