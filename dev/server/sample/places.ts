import type { Sample } from "./organisation";

export async function addPlaces(_sample: Sample): Promise<void> {}
