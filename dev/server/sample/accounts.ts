import type { Sample } from "./organisation";

export async function addAccounts({ people, travel }: Sample): Promise<void> {
	const { alex, mei, jakub, sara, priya, kofi, omar } = people;
	const topUps = [
		[mei, "450.00", "Bank transfer"],
		[jakub, "400.00", "Bank transfer"],
		[sara, "500.00", "Cash at the front office"],
		[priya, "300.00", "Bank transfer"],
		[kofi, "250.00", "Bank transfer"],
		[omar, "150.00", "Cash at the front office"],
	] as const;

	travel(80, 10);
	await alex.setCreditLimit({ body: { creditLimit: "50.00" } });
	for (const [params, amount, note] of topUps) {
		await alex.topUpAccount({ params, body: { amount, note } });
	}

	travel(66, 15);
	const rows = [mei, kofi, omar].map(({ address }) => `${address},100.00,PR-4417`);
	const body = new File([["Email,Deducted,Reference", ...rows].join("\n")], "payroll.csv");
	await alex.importPayrollDeductions({ body });
}
