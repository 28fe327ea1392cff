import type { Stop } from "../../components";

/** A green pin for the first stop, a red one for the last, and rings between them. */
export function getStopMark(index: number, stopCount: number): Pick<Stop, "icon" | "color"> {
	if (index === 0) return { icon: "map-marker", color: "done" };
	if (index === stopCount - 1) return { icon: "map-marker", color: "refused" };
	return { icon: "record-circle-outline", color: "primary" };
}
