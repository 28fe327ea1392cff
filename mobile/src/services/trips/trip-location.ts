import type { Fix } from "@purser/contract";

/** Whether a trip can be recorded, or what stands in the way. */
export type LocationAccess =
	"granted" | "unasked" | "servicesOff" | "denied" | "foregroundOnly" | "approximate";

/** Location that goes on while the phone is locked. */
export interface TripLocation {
	checkAccess: () => Promise<LocationAccess>;
	requestAccess: () => Promise<LocationAccess>;
	openSettings: () => Promise<void>;
	/** Call it once, at module scope: a launch in the background mounts no views. */
	listen: (onFixes: (fixes: Fix[]) => Promise<void>) => void;
	/** Android shows the notice for as long as it runs. Starting again revives it. */
	start: (notice: { title: string; text: string }) => Promise<void>;
	/** Harmless when it isn't running. */
	stop: () => Promise<void>;
}
