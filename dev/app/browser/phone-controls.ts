import type { LocationAccess } from "@purser/mobile/src/services/trips/trip-location";

/** What the preview's panel says about the pretend phone. */
export interface PhoneControls {
	source: "sampleRoute" | "browser";
	kmh: number;
	signal: "good" | "weak" | "none";
	access: LocationAccess;
	network: "online" | "offline";
}

const key = "dev.phone";

const defaults: PhoneControls = {
	source: "browser",
	kmh: 180,
	signal: "good",
	access: "granted",
	network: "online",
};

/** Session storage is shared by a tab and its frames, and leaves other tabs as they are. */
export const readControls = (unlessSet?: Partial<PhoneControls>): PhoneControls => ({
	...defaults,
	...unlessSet,
	...(JSON.parse(sessionStorage.getItem(key) ?? "{}") as Partial<PhoneControls>),
});

export const writeControls = (controls: PhoneControls): void =>
	sessionStorage.setItem(key, JSON.stringify(controls));
