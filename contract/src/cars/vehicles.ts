import { z } from "zod";

import { optionalText, pageOf, route, searchQuery, text } from "../core";

export const maxVehicleSeats = 100;

export const vehicle = z.object({
	id: z.string(),
	plate: z.string(),
	model: z.string().nullable(),
	/** For passengers, so without the driver's. */
	seats: z.number(),
	status: z.enum(["available", "inUse", "maintenance"]),
});
export type Vehicle = z.infer<typeof vehicle>;

const vehicleInput = z.object({
	plate: text(20, "Enter the number plate."),
	model: optionalText(60),
	seats: z.int().min(1).max(maxVehicleSeats),
	status: z
		.enum(["available", "maintenance"], "Choose available or maintenance. Rides set inUse.")
		.optional(),
});

const forAdmins = { access: ["admin"], module: "cars" } as const;
const forFleetStaff = { access: ["admin", "dispatcher"], module: "cars" } as const;

export const vehicleRoutes = {
	listVehicles: route({
		method: "GET",
		path: "/vehicles",
		summary: "Search vehicles by plate or model",
		...forFleetStaff,
		query: searchQuery,
		response: pageOf(vehicle),
	}),
	createVehicle: route({
		method: "POST",
		path: "/vehicles",
		summary: "Add a vehicle",
		...forAdmins,
		body: vehicleInput,
		response: vehicle,
		creates: true,
	}),
	getVehicle: route({
		method: "GET",
		path: "/vehicles/:id",
		summary: "Read a vehicle",
		...forFleetStaff,
		response: vehicle,
	}),
	updateVehicle: route({
		method: "PATCH",
		path: "/vehicles/:id",
		summary: "Change a vehicle, or move it in or out of maintenance",
		...forAdmins,
		body: vehicleInput.partial(),
		response: vehicle,
	}),
	archiveVehicle: route({
		method: "DELETE",
		path: "/vehicles/:id",
		summary: "Archive a vehicle that has no open ride",
		...forAdmins,
	}),
	getFleet: route({
		method: "GET",
		path: "/fleet",
		summary: "How many passengers the largest vehicle takes",
		access: "member",
		module: "cars",
		response: z.object({ mostSeats: z.number().nullable() }),
	}),
};
