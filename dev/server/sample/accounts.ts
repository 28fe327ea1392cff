import type { Sample } from "./organisation";

export async function addAccounts(_sample: Sample): Promise<void> {}
