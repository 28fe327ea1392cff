import { z } from "zod";

import { pageOf, route, searchQuery, text } from "../core";
import { maxPlaceLabelLength, position } from "./position";

/** One of the organisation's buildings, or a place elsewhere that its people often go to. */
const knownPlace = z.object({
	id: z.string(),
	kind: z.enum(["building", "saved"]),
	name: z.string(),
	position: position.nullable(),
});
export type KnownPlace = z.infer<typeof knownPlace>;

const knownPlaceInput = z.object({
	name: text(maxPlaceLabelLength, "Enter a name."),
	position: position.nullish(),
});

/** Buildings and saved places have the same five routes. */
function routesAt<const Path extends string>(path: Path, noun: string) {
	const onePath = `${path}/:id` as const;
	return {
		list: route({
			method: "GET",
			path,
			summary: `Search ${noun}s`,
			access: "member",
			query: searchQuery,
			response: pageOf(knownPlace),
		}),
		create: route({
			method: "POST",
			path,
			summary: `Create a ${noun}`,
			access: ["admin"],
			body: knownPlaceInput,
			response: knownPlace,
			creates: true,
		}),
		get: route({
			method: "GET",
			path: onePath,
			summary: `Read a ${noun}`,
			access: "member",
			response: knownPlace,
		}),
		update: route({
			method: "PATCH",
			path: onePath,
			summary: `Rename or move a ${noun}`,
			access: ["admin"],
			body: knownPlaceInput.partial(),
			response: knownPlace,
		}),
		archive: route({
			method: "DELETE",
			path: onePath,
			summary: `Archive a ${noun}`,
			access: ["admin"],
		}),
	};
}

const buildings = routesAt("/buildings", "building");
const savedPlaces = routesAt("/saved-places", "saved place");

/** For code that serves both kinds. */
export const routesOfPlaceKind = { building: buildings, saved: savedPlaces };

export const knownPlaceRoutes = {
	listPlaces: route({
		method: "GET",
		path: "/places",
		summary: "Search buildings and saved places together",
		access: "member",
		query: searchQuery,
		response: pageOf(knownPlace),
	}),
	listBuildings: buildings.list,
	createBuilding: buildings.create,
	getBuilding: buildings.get,
	updateBuilding: buildings.update,
	archiveBuilding: buildings.archive,
	listSavedPlaces: savedPlaces.list,
	createSavedPlace: savedPlaces.create,
	getSavedPlace: savedPlaces.get,
	updateSavedPlace: savedPlaces.update,
	archiveSavedPlace: savedPlaces.archive,
};
