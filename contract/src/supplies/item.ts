import { z } from "zod";

import { clearable, money, moneyInput, optionalText, text } from "../core";
import { photoId } from "../files";

export const supplyCategories = ["office", "production"] as const;
export type SupplyCategory = (typeof supplyCategories)[number];

export const supplyIcons = [
	"box",
	"paper",
	"pen",
	"notebook",
	"folder",
	"envelope",
	"clip",
	"scissors",
	"printer",
	"label",
	"battery",
	"cable",
	"mouse",
	"bulb",
	"coffee",
	"cleaning",
	"firstAid",
	"gloves",
	"glasses",
	"helmet",
	"mask",
	"clothing",
	"tape",
	"tool",
	"screw",
	"blade",
	"oil",
	"ruler",
] as const;
export type SupplyIcon = (typeof supplyIcons)[number];

export const maxQuantity = 1_000_000_000;
export const quantity = z.int().min(0).max(maxQuantity);

export const supplyItem = z.object({
	id: z.string(),
	code: z.string(),
	name: z.string(),
	category: z.enum(supplyCategories),
	unit: z.string(),
	icon: z.enum(supplyIcons),
	/** Shown in place of the icon. */
	photoId: z.string().nullable(),
	barcode: z.string().nullable(),
	description: z.string().nullable(),
	shelf: z.string().nullable(),
	unitCost: money.nullable(),
	/** The item is low once its stock is at or below this. */
	reorderLevel: z.number().nullable(),
	/** What can still be requested. */
	stock: z.number(),
	/** Approved, and so no longer in stock, but still on the shelf. */
	awaitingPickup: z.number(),
	archived: z.boolean(),
});
export type SupplyItem = z.infer<typeof supplyItem>;

export const supplyItemInput = z.object({
	name: text(120, "Enter a name."),
	/** Made up by the server when left empty. */
	code: optionalText(60),
	category: z.enum(supplyCategories),
	unit: text(30, "Enter a unit, such as box or piece."),
	icon: z.enum(supplyIcons).optional(),
	photoId: photoId.nullish(),
	barcode: optionalText(60),
	description: optionalText(1000),
	shelf: optionalText(30),
	unitCost: clearable(moneyInput).meta({ examples: ["12.00"] }),
	reorderLevel: quantity.nullish(),
});
