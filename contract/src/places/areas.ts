import { z } from "zod";

import { id, pageOf, route, searchQuery, text } from "../core";

/** A part of a building that repairs are addressed to. */
const buildingArea = z.object({
	id: z.string(),
	name: z.string(),
	buildingId: z.string(),
	buildingName: z.string(),
	technicianId: z.string().nullable(),
	technicianName: z.string().nullable(),
	/** The spots that a report offers, such as a door or a machine. */
	points: z.array(z.string()),
});
export type BuildingArea = z.infer<typeof buildingArea>;

export const maxPointLength = 100;

const areaInput = z.object({
	buildingId: id,
	name: text(100, "Enter a name."),
	technicianId: id.nullish(),
	points: z
		.array(text(maxPointLength))
		.max(200)
		.overwrite((points) => [...new Set(points)])
		.optional(),
});

export const areaRoutes = {
	listAreas: route({
		method: "GET",
		path: "/areas",
		summary: "Search areas by their own name or their building's",
		access: "member",
		query: searchQuery.extend({ buildingId: id.optional() }),
		response: pageOf(buildingArea),
	}),
	createArea: route({
		method: "POST",
		path: "/areas",
		summary: "Create an area in a building",
		access: ["admin"],
		body: areaInput,
		response: buildingArea,
		creates: true,
	}),
	getArea: route({
		method: "GET",
		path: "/areas/:id",
		summary: "Read an area",
		access: "member",
		response: buildingArea,
	}),
	updateArea: route({
		method: "PATCH",
		path: "/areas/:id",
		summary: "Change an area. Its open repairs follow a change of technician",
		access: ["admin"],
		body: areaInput.partial(),
		response: buildingArea,
	}),
	archiveArea: route({
		method: "DELETE",
		path: "/areas/:id",
		summary: "Archive an area. Its open repairs carry on",
		access: ["admin"],
	}),
};
