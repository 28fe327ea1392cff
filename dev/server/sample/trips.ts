import type { Sample } from "./organisation";

export async function addTrips(_sample: Sample): Promise<void> {}
