import type { Sample } from "./organisation";

export async function addCommute(_sample: Sample): Promise<void> {}
