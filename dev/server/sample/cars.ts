import type { Sample } from "./organisation";

export async function addCars(_sample: Sample): Promise<void> {}
