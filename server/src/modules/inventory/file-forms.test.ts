import { serverForThisFile } from "@purser/test";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";

const server = await serverForThisFile();
const { admin } = await server.foundOrg();

const attempt = (content, query) =>
	admin.attempt.importSupplyItems({
		body: new File([content], "items"),
		query: { dryRun: true, stockCount: true, ...query },
	});
const preview = async (content, query) => (await attempt(content, query)).body;
const workbook = (rows) => writeWorkbook(rows).toBuffer();

async function withSheetXml(rows, change) {
	const parts = unzipSync(await workbook(rows));
	const path = "xl/worksheets/sheet1.xml";
	return zipSync({ ...parts, [path]: strToU8(change(strFromU8(parts[path]))) }, { level: 1 });
}

const clean =
	'Code,Name,Qty,Price\n007,"Paper, A4",1200,1234.50\n4006381333931,Café crème,5,0.90\n';
await attempt(clean, { dryRun: false });
const cleanCells = [
	["Code", "Name", "Qty", "Price"],
	["007", "Paper, A4", 1200, 1234.5],
	[4006381333931, "Café crème", 5, 0.3 * 3],
];

test.each(
	Object.entries({
		"semicolons and decimal commas":
			"Code;Name;Qty;Price\n007;Paper, A4;1.200;1.234,50\n4006381333931;Café crème;5;0,9\n",
		"tabs and spaces in numbers":
			"Code\tName\tQty\tPrice\n007\tPaper, A4\t1\u202f200\t1 234,50 €\n4006381333931\tCafé crème\t5,0\tEUR .90",
		"thousands commas": clean.replace("1200,1234.50", '"1,200","€1,234.50"'),
		"a byte-order mark and CRLF": `\uFEFF${clean.replaceAll("\n", "\r\n")}`,
		"CR alone": clean.replaceAll("\n", "\r"),
		"mixed line endings": clean.replace("\n", "\r\n"),
		"title rows": `sep=,\nItems\nStock; as of 7 January; main store,,,\n\n${clean}`,
		"empty rows and a total": `${clean.replaceAll("\n", "\n,,,\n \n")}Total,,1205,\n`,
		"repeated headers": clean.replace("4006", "Code,Name,Qty,Price\n4006"),
		"stray spaces":
			' Code , Name , Qty , Price \n 007 , "Paper,  A4" , 1200 , 1234.50\n4006381333931,\u00a0Café crème\u200b,5 ,0.90\n',
		"other headers": clean.replace(
			"Code,Name,Qty,Price",
			"ITEM_CODE,product name*,On-Hand,Unit Cost (EUR)",
		),
		"a description for a name": clean.replace("Code,Name", "Part #,Description"),
		"control characters": clean.replace("Paper", "Pa\u0007per"),
		"decomposed accents": clean.normalize("NFD"),
		"codes with decimals": clean.replace("007", "7.0").replace("931", "931.00"),
		"full-width digits": clean.replace("007", "００７"),
		"a code kept by a formula": clean.replace("007", '="007"'),
		"a workbook": await workbook(cleanCells),
		"a workbook with a cover sheet, a title and a margin": await workbook([
			{ sheet: "Cover", data: [["Storeroom list"]] },
			{ sheet: "Items", data: [["Stock"], [], ...cleanCells.map((row) => [null, ...row])] },
		]),
		"a workbook that pads its codes": await workbook(
			cleanCells.with(1, cleanCells[1].with(0, { value: 7, format: "000" })),
		),
	}),
)("%s gives the same as a clean file", async (_, content) => {
	expect(await preview(content)).toMatchObject({
		errors: [],
		created: 0,
		updated: 0,
		unchanged: 2,
	});
});

test("a padded code arrives with its zeros", async () => {
	const file = await workbook([
		["Code", "Name"],
		[{ value: 42, format: "00000" }, "Ink"],
	]);
	expect((await preview(file)).columns[0].sample).toBe("00042");
});

test("a barcode is read without the decimals of its column's format", async () => {
	const { rows } = await preview("Code,Barcode\n007,96385074.00\n");
	expect(rows[0].detail).toBe("Barcode 96385074");
});

test("a file of one column keeps the commas in its names", async () => {
	expect((await preview("Name\nPens, blue\nPens, red\n")).rows).toMatchObject([
		{ title: "Pens, blue" },
		{ title: "Pens, red" },
	]);
});

test("a number that can be read in two ways is asked about", async () => {
	const file = "Name;Qty\nInk;1.000\n";
	expect(await preview(file)).toMatchObject({
		questions: ["decimalMark"],
		errors: [{ row: 2, message: expect.stringContaining("can mean 1 or 1000") }],
	});
	expect((await preview(file, { decimalMark: "comma" })).rows[0].detail).toContain("1000 ×");
});

test.each([
	["more cells than there are headers", "Name,Price,Qty\nInk,1,50,3\n"],
	["more cells than there are headers", "Name,Price,Qty\nInk,1,50,\nPens,2,\n"],
	["dropped some of its digits", "Name,Barcode\nInk,4.00638E+12\n"],
	[
		"dropped some of its digits",
		await workbook([
			["Name", "Code"],
			["Ink", 123456789012345000],
		]),
	],
	[
		"turned it into a date",
		await workbook([
			["Name", "Code"],
			["Ink", { value: new Date("2027-03-01"), format: "d-mmm" }],
		]),
	],
	["Scientific notation", "Name,Price\nInk,1.23E+03\n"],
	["amount in EUR", "Name,Price\nInk,$3.00\n"],
	["EUR has 2 decimals", "Name,Price\nInk,0.125\n"],
	["Enter a number", "Name,Qty\nInk,3 boxes\n"],
	["120 characters or fewer", `Name\n${"x".repeat(121)}\n`],
	[
		"formula has failed",
		await withSheetXml(
			[
				["Name", "Qty"],
				["Ink", 77],
			],
			(xml) => xml.replace('"B2"><v>77', '"B2" t="e"><f>1/0</f><v>#DIV/0!'),
		),
	],
])("a row's problem is named: %s", async (cause, content) => {
	expect((await preview(content)).errors).toEqual([
		{ row: 2, message: expect.stringContaining(cause) },
	]);
});

test("two columns of one name must be chosen between", async () => {
	const file = "Name,Qty,Qty\nInk,1,2\n";
	expect((await preview(file)).errors).toEqual([
		{ row: 1, message: expect.stringContaining("Two columns") },
	]);
	expect((await preview(file, { columns: "quantity:2" })).rows[0].detail).toContain("2 ×");
});

const rowsOf = (count) =>
	Array.from(
		{ length: count },
		(_, n) => `<row r="${n + 2}"><c r="A${n + 2}"><v>1</v></c></row>`,
	).join("");
const appended = (rows) =>
	withSheetXml([["Name"]], (xml) => xml.replace("</sheetData>", `${rows}</sheetData>`));

test.each([
	[422, "CSV UTF-8", () => Buffer.from("Name\nCafé\n", "latin1")],
	[422, "CSV UTF-8", () => Buffer.from("Name\nInk\n", "utf16le")],
	[422, "old .xls", () => Buffer.from("d0cf11e0a1b11ae1", "hex")],
	[422, "isn't a spreadsheet", () => "<html><table><tr><td>Name"],
	[422, "damaged", async () => (await workbook(cleanCells)).subarray(0, 900)],
	[422, "empty", () => "\n \n"],
	[422, "Row 3 has a quotation mark", () => 'Name,Qty\nInk,1\n"Pens,2\nGlue,3\n'],
	[413, "10 MB", () => Buffer.alloc(10 * 1024 * 1024 + 1, "a")],
	[413, "50,000 rows", () => `Name\n${"x\n".repeat(50_001)}`],
	[413, "50,000 rows", () => appended(rowsOf(51_000))],
	[413, "500 columns", () => `Name,Qty\n${"x,".repeat(600)}\n`],
	[413, "unpacks", () => appended(" ".repeat(81 * 1024 * 1024))],
	[413, "unpacks", () => appended('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')],
])("a file is refused with %i: %s", async (status, advice, make) => {
	const reply = await attempt(await make());
	expect({ status: reply.status, message: reply.body.message }).toEqual({
		status,
		message: expect.stringContaining(advice),
	});
});

test.each([
	{ columns: "colour:0" },
	{ columns: "name:9" },
	{ sheet: "Other" },
	{ dryRun: "perhaps" },
])("the option %o is refused", async (query) => {
	expect((await attempt(clean, query)).status).toBe(422);
});
