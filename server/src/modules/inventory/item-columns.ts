import { anyText, quantity, type SupplyCategory, supplyItemInput } from "@purser/contract";
import { z } from "zod";

import { cells, type Columns, type SheetRow } from "../../platform/spreadsheets";

const { shape } = supplyItemInput;

export const categoryNames = { office: "Office", production: "Production" };

/** “Office supplies” counts as office. Any other word is as good as an empty cell. */
const category = anyText(1000).transform(
	(words) => /^(office|production)\b/.exec(words.toLowerCase())?.[1] as SupplyCategory | undefined,
);

/** A column formatted with decimals writes 4006381333931.00, which no scanner would report. */
const barcode = z.preprocess(
	(text: string) => text.replace(/^(\d{8,})[.,]0+$/, "$1"),
	shape.barcode,
);

const headers = (label: string, others: string) => [label, ...others.split(", ")] as const;

export const itemColumns = {
	name: {
		// Many sheets have no name, and call it the description.
		headers: headers(
			"Name",
			"Item name, Product name, Article name, Part name, Material name, Product, Item, Article, Title, Items, Products, Supply, Supplies, Item description, Product description, Material description, Description, Material, Part",
		),
		cell: cells.text(shape.name),
	},
	code: {
		headers: headers(
			"Code",
			"Item code, Product code, SKU, SKU code, Stock code, Article code, Material code, Part code, Item no, Product no, Part no, Article no, Art no, Stock no, Material no, Catalog no, Item ID, Product ID, Inventory ID, Internal reference, Reference, Ref",
		),
		cell: cells.code(shape.code),
	},
	quantity: {
		headers: headers(
			"Quantity",
			"Qty, On hand, Quantity on hand, Qty on hand, On hand qty, Stock on hand, On shelf, On the shelf, Stock, In stock, Current stock, Quantity in stock, Qty in stock, Units in stock, Stock qty, Stock quantity, Stock level, Opening stock, QOH, SOH, Counted, Count, Stock count, Balance, Inventory, Available",
		),
		cell: cells.whole(quantity),
	},
	unit: {
		headers: headers(
			"Unit",
			"UoM, Unit of measure, Unit of measurement, Base unit, Stock unit, Stock UoM, UM, Measure",
		),
		cell: cells.text(shape.unit),
	},
	category: {
		headers: headers("Category", "Item category, Product category, Item group, Group, Type"),
		cell: cells.text(category),
	},
	unitCost: {
		headers: headers(
			"Unit cost",
			"Cost per unit, Cost per item, Cost each, Cost price, Purchase price, Purchase cost, Unit price, Price per unit, Price each, Cost, Price",
		),
		cell: cells.money(),
	},
	reorderLevel: {
		headers: headers(
			"Reorder level",
			"Reorder point, Reorder at, Min, Minimum, Min stock, Minimum stock, Stock min, Min qty, Qty min, Min quantity, Minimum quantity, Min level, Minimum level, Min stock level, Minimum stock level, Safety stock, ROP",
		),
		cell: cells.whole(quantity),
	},
	shelf: {
		headers: headers(
			"Shelf",
			"Shelf location, Bin, Bin location, Bin no, Storage location, Location, Rack",
		),
		cell: cells.text(shape.shelf),
	},
	barcode: {
		headers: headers("Barcode", "Barcode no, EAN, EAN-13, EAN code, UPC, GTIN"),
		cell: cells.code(barcode),
	},
	description: {
		headers: headers(
			"Description",
			"Item description, Product description, Details, Specification",
		),
		cell: cells.text(shape.description, { multiline: true }),
	},
} satisfies Columns;

export type ItemRow = SheetRow<typeof itemColumns>;
