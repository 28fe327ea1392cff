import {
	extendOutlinedMileage,
	type Fix,
	type OutlinedMileage,
	emptyOutlinedMileage,
	pointsPerBatch,
} from "@purser/contract";

import type { Recording } from "./recording";

/** The part of AsyncStorage that trips need. */
export interface KeyValueStorage {
	getAllKeys: () => Promise<readonly string[]>;
	getItem: (key: string) => Promise<string | null>;
	setItem: (key: string, value: string) => Promise<void>;
	removeItem: (key: string) => Promise<void>;
}

type PackedPoint = [sinceStart: number, lat: number, lng: number, accuracyM: number | null];
type Head = Omit<Recording, "mileage" | "tail"> & { batches: number; tail: PackedPoint[] };

const prefix = "purser.trip/";
const headKey = (id: string) => `${prefix}${id}/head`;
const batchKey = (id: string, index: number) => `${prefix}${id}/batch/${index}`;
const mileageKey = (id: string, batches: number) => `${prefix}${id}/mileage/${batches}`;

const pack = (startAt: number, points: Fix[]) =>
	points.map(({ at, lat, lng, accuracyM }): PackedPoint => [at - startAt, lat, lng, accuracyM]);

const unpack = (startAt: number, packed: PackedPoint[]) =>
	packed.map(([since, lat, lng, accuracyM]): Fix => ({ lat, lng, accuracyM, at: startAt + since }));

const batchesOf = ({ mileage, tail }: Recording) => (mileage.points - tail.length) / pointsPerBatch;
const batchesSent = ({ pointsSent }: Recording) => Math.floor(pointsSent / pointsPerBatch);

const batchKeys = (id: string, from: number, until: number) =>
	Array.from({ length: until - from }, (_, index) => batchKey(id, from + index));

const keysOf = (trip: Recording) => [
	headKey(trip.id),
	mileageKey(trip.id, batchesOf(trip)),
	...batchKeys(trip.id, batchesSent(trip), batchesOf(trip)),
];

/**
 * A trip on disk is a small head, a key for each unsent batch, and the mileage of all batches, as
 * Android fails on a row over 2 MB. Writing the head commits a change: what it refers to is written
 * before it, and what it drops is removed after it, so the app may be killed between any two writes.
 */
export function tripStorageIn(storage: KeyValueStorage) {
	const write = (key: string, value: unknown) => storage.setItem(key, JSON.stringify(value));
	const read = async <Value>(key: string) =>
		JSON.parse((await storage.getItem(key)) ?? "null") as Value | null;
	const readMileage = async (id: string, batches: number) =>
		(await read<OutlinedMileage>(mileageKey(id, batches))) ?? emptyOutlinedMileage;

	async function remove(keys: readonly string[]) {
		for (const key of keys) await storage.removeItem(key);
	}

	/** Moves each full batch out of the tail. */
	async function writeBatches(trip: Recording): Promise<Recording> {
		if (trip.tail.length < pointsPerBatch) return trip;
		const tail = [...trip.tail];
		let batches = batchesOf(trip);
		let mileage = await readMileage(trip.id, batches);
		while (tail.length >= pointsPerBatch) {
			const points = tail.splice(0, pointsPerBatch);
			await write(batchKey(trip.id, batches++), pack(trip.startAt, points));
			mileage = points.reduce(extendOutlinedMileage, mileage);
		}
		await write(mileageKey(trip.id, batches), mileage);
		return { ...trip, tail };
	}

	return {
		/** Every trip, oldest first. It also clears away what a killed app left half done. */
		async load(): Promise<Recording[]> {
			const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
			const trips: Recording[] = [];
			for (const key of keys) {
				const head = key.endsWith("/head") && (await read<Head>(key));
				if (!head) continue;
				const { batches, ...trip } = head;
				const tail = unpack(trip.startAt, trip.tail);
				const mileage = tail.reduce(extendOutlinedMileage, await readMileage(trip.id, batches));
				trips.push({ ...trip, tail, mileage });
			}
			const inUse = new Set(trips.flatMap(keysOf));
			await remove(keys.filter((key) => !inUse.has(key)));
			return trips.sort((one, other) => one.startAt - other.startAt);
		},

		async save(before: Recording, changed: Recording): Promise<Recording> {
			const trip = await writeBatches(changed);
			const batches = batchesOf(trip);
			const tail = pack(trip.startAt, trip.tail);
			await write(headKey(trip.id), { ...trip, mileage: undefined, batches, tail });
			const spent = batchKeys(trip.id, batchesSent(before), batchesSent(trip));
			if (batches > batchesOf(before)) spent.push(mileageKey(trip.id, batchesOf(before)));
			// The change stands even if this fails, and the next load clears up.
			await remove(spent).catch(() => undefined);
			return trip;
		},

		/** The next full batch, or after End the tail. Empty when there is nothing to send yet. */
		async nextPoints(trip: Recording): Promise<Fix[]> {
			if (batchesSent(trip) < batchesOf(trip)) {
				const packed = await read<PackedPoint[]>(batchKey(trip.id, batchesSent(trip)));
				if (!packed) throw new Error("A batch of points is missing from the phone's storage.");
				return unpack(trip.startAt, packed);
			}
			return trip.endAt !== undefined && trip.pointsSent < trip.mileage.points ? trip.tail : [];
		},

		forget: (trip: Recording) => remove(keysOf(trip)),
	};
}
