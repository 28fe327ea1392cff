import type { Sample } from "./organisation";

export async function addVisitors(_sample: Sample): Promise<void> {}
