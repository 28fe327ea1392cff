import type { Account, System } from "../../platform";

/** Removes an account with its sessions on every phone. Signing in again starts a new one. */
export async function removeSignIn({ ownerDb }: System, account: Account): Promise<void> {
	await ownerDb.deleteFrom("signInCodes").where("identifier", "=", account.identifier).execute();
	await ownerDb.deleteFrom("accounts").where("id", "=", account.id).execute();
}
