import type { Sample } from "./organisation";

export async function addAccounts({ people, travel }: Sample): Promise<void> {
	const { alex, mei, jakub, sara, kofi, omar } = people;
	const topUps = [
		[mei, "450.00", "Bank transfer"],
		[jakub, "400.00", "Bank transfer"],
		[sara, "300.00", "Cash at the front office"],
		[kofi, "250.00", "Bank transfer"],
		[omar, "150.00", "Cash at the front office"],
	] as const;

	travel(80, 10);
	for (const [params, amount, note] of topUps) {
		await alex.topUpAccount({ params, body: { amount, note } });
	}
}
