import {
	type BodyOf,
	distanceM,
	type KnownPlace,
	type Position,
	type QueryOf,
	type Routes,
	routes,
	routesOfPlaceKind,
} from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	found,
	handle,
	type Handler,
	hasChanges,
	invalid,
	matchesSearch,
	type OrgContext,
	type OrgDb,
	paginate,
} from "../../platform";

declare module "../../platform/context" {
	interface ServerModule {
		/** Why a building can't be archived, if this module still has something in it. */
		usesBuilding?: (db: OrgDb, buildingId: string) => Promise<string | undefined>;
	}
}

const selectPlaces = (db: OrgDb, kind?: KnownPlace["kind"]) =>
	db
		.selectFrom("knownPlaces as p")
		.select(["p.id", "p.kind", "p.name"])
		.select(
			sql<Position | null>`
				case when p.lat is not null then json_build_object('lat', p.lat, 'lng', p.lng) end
			`.as("position"),
		)
		.where((eb) => eb.and({ "p.kind": kind }));

const listPlaces = (db: OrgDb, query: QueryOf<Routes["listPlaces"]>, kind?: KnownPlace["kind"]) =>
	paginate(selectPlaces(db, kind).where(matchesSearch("p.search", query.q)), query, [
		"p.search",
		"p.id",
	]);

/** A degree of latitude is never shorter than this. */
const metresPerDegree = 111_000;

/** The closest building or saved place, if one lies within the distance. */
export async function nearestPlace(
	db: OrgDb,
	position: Position,
	withinM: number,
): Promise<KnownPlace | undefined> {
	const candidates = await selectPlaces(db)
		.where(sql<boolean>`abs(p.lat - ${position.lat}) <= ${withinM / metresPerDegree}`)
		.orderBy("p.kind")
		.execute();
	const away = (place: KnownPlace) =>
		place.position ? distanceM(position, place.position) : Infinity;
	return candidates.sort((a, b) => away(a) - away(b)).find((place) => away(place) <= withinM);
}

/** Refuses an unknown building, and keeps a known one from being archived meanwhile. */
export async function requireBuilding(db: OrgDb, id: string): Promise<void> {
	const building = await db
		.selectFrom("buildings")
		.select("id")
		.where("id", "=", id)
		.where("archived", "is", false)
		.forShare()
		.executeTakeFirst();
	if (!building) throw invalid({ buildingId: "Choose one of your buildings." });
}

async function refuseIfInUse({ db, modules }: OrgContext, buildingId: string) {
	for (const module of modules) {
		const reason = await module.usesBuilding?.(db, buildingId);
		if (reason) throw conflict("in_use", reason);
	}
}

const positionColumns = ({ position }: BodyOf<Routes["updateBuilding"]>) =>
	position === null ? { lat: null, lng: null } : position;

function handlersOf(kind: KnownPlace["kind"], table: "buildings" | "savedPlaces"): Handler[] {
	const { list, create, get, update, archive } = routesOfPlaceKind[kind];
	const read = async (db: OrgDb, id: string) =>
		found(
			await selectPlaces(db, kind).where("p.id", "=", id).executeTakeFirst(),
			kind === "building" ? "building" : "place",
		);

	return [
		handle(list, ({ db, query }) => listPlaces(db, query, kind)),
		handle(create, async ({ db, body }) => {
			const { id } = await db
				.insertInto(table)
				.values({ name: body.name, ...positionColumns(body) })
				.returning("id")
				.executeTakeFirstOrThrow();
			return read(db, id);
		}),
		handle(get, ({ db, params }) => read(db, params.id)),
		handle(update, async ({ db, params, body }) => {
			const changes = { name: body.name, ...positionColumns(body) };
			if (hasChanges(changes)) {
				await db.updateTable(table).set(changes).where("id", "=", params.id).execute();
			}
			return read(db, params.id);
		}),
		handle(archive, async (call) => {
			const { id } = await read(call.db, call.params.id);
			// Archived first, which waits for whoever is putting something into the building.
			await call.db.updateTable(table).set({ archived: true }).where("id", "=", id).execute();
			if (kind === "building") await refuseIfInUse(call, id);
		}),
	];
}

export const knownPlaceHandlers = [
	handle(routes.listPlaces, ({ db, query }) => listPlaces(db, query)),
	...handlersOf("building", "buildings"),
	...handlersOf("saved", "savedPlaces"),
];
