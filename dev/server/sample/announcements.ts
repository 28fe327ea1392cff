import type { Sample } from "./organisation";

export async function addAnnouncements(_sample: Sample): Promise<void> {}
