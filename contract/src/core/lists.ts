import { z } from "zod";

import { anyText } from "./values";

export const pageQuery = z.object({
	limit: z.coerce.number<number>().int().min(1).max(200).default(50),
	cursor: z.string().max(4000).optional(),
});
export type PageQuery = z.infer<typeof pageQuery>;

export const maxSearchLength = 100;
export const searchQuery = pageQuery.extend({ q: anyText(maxSearchLength).optional() });

export interface Page<Item> {
	items: Item[];
	nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
	z.object({ items: z.array(item), nextCursor: z.string().nullable() });
