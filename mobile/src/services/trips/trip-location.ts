import type { Fix } from "@purser/contract";

/** A reason that a trip can't be recorded, which only the system settings can resolve. */
export type AccessProblem = "servicesOff" | "denied" | "foregroundOnly" | "approximate";
export type LocationAccess = "granted" | "unasked" | AccessProblem;

/** Location that goes on while the phone is locked. */
export interface TripLocation {
	checkAccess: () => Promise<LocationAccess>;
	requestAccess: () => Promise<LocationAccess>;
	/** Opens the settings page on which `problem` can be resolved. */
	openSettings: (problem: AccessProblem) => Promise<void>;
	/** Call it once, at module scope: a launch in the background mounts no views. */
	listen: (onFixes: (fixes: Fix[]) => Promise<void>) => void;
	/** Android shows the notice for as long as it runs. Starting again revives it. */
	start: (notice: { title: string; text: string }) => Promise<void>;
	/** Harmless when it isn't running. */
	stop: () => Promise<void>;
}
