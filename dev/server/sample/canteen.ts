import type { Sample } from "./organisation";

export async function addCanteen(_sample: Sample): Promise<void> {}
