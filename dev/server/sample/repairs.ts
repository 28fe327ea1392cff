import type { Sample } from "./organisation";

export async function addRepairs(_sample: Sample): Promise<void> {}
