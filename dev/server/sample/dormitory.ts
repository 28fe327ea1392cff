import type { Sample } from "./organisation";

export async function addDormitory(_sample: Sample): Promise<void> {}
