import { z } from "zod";

import { anyText, id, instant, pageOf, pageQuery, route } from "../core";

export const ratingTypes = ["bus", "car", "driver", "repair"] as const;
export type RatingType = (typeof ratingTypes)[number];

export const maxStars = 5;
export const ratingEditableDays = 7;

const rating = z.object({
	id: z.string(),
	targetType: z.enum(ratingTypes),
	/** The completed item: a seat booking, a car request or a repair. */
	targetId: z.string(),
	stars: z.number(),
	comment: z.string(),
	authorName: z.string(),
	createdAt: instant,
	/** Null once it can no longer be changed. */
	editableUntil: instant.nullable(),
});
export type Rating = z.infer<typeof rating>;

const ratingInput = z.object({
	stars: z.int("Tap a star.").min(1).max(maxStars),
	comment: anyText(1000).optional(),
});

/** How a bus route, a vehicle, a driver or a repair area has been rated. */
const ratingAverage = z.object({
	id: z.string(),
	name: z.string(),
	average: z.number(),
	count: z.number(),
	/** How many gave 1 star, 2 stars and so on. */
	countByStars: z.array(z.number()),
});
export type RatingAverage = z.infer<typeof ratingAverage>;

const by = z.enum(ratingTypes);

export const ratingRoutes = {
	createRating: route({
		method: "POST",
		path: "/ratings",
		summary: "Rate a completed ride or repair that the caller took part in, once",
		access: "member",
		body: ratingInput.extend({ targetType: z.enum(ratingTypes), targetId: id }),
		response: rating,
		creates: true,
	}),
	updateRating: route({
		method: "PATCH",
		path: "/ratings/:id",
		summary: `Change one's own rating within ${ratingEditableDays} days of giving it`,
		access: "member",
		body: ratingInput.partial(),
		response: rating,
	}),
	listMyRatings: route({
		method: "GET",
		path: "/me/ratings",
		summary: "The ratings that the caller gave, newest first",
		access: "member",
		query: pageQuery.extend({ targetId: id.optional() }),
		response: pageOf(rating),
	}),
	listRatings: route({
		method: "GET",
		path: "/ratings",
		summary: "The ratings of one bus route, vehicle, driver or repair area, newest first",
		access: ["admin"],
		query: pageQuery.extend({ by, subjectId: id }),
		response: pageOf(rating),
	}),
	listRatingAverages: route({
		method: "GET",
		path: "/rating-averages",
		summary: "Average stars by bus route, vehicle, driver or repair area",
		access: ["admin"],
		query: pageQuery.extend({ by, subjectId: id.optional() }),
		response: pageOf(ratingAverage),
	}),
};
