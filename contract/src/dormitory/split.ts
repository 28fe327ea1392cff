import { Big, decimalsOf, inCurrency } from "../core";

/**
 * Shares a total out in proportion to nights, so that the shares add up to it exactly. The cents
 * left over go to those who lost most by rounding down, and among equals to the first listed.
 */
export function splitByNights<Resident extends { nights: number }>(
	total: string,
	residents: readonly Resident[],
	currency: string,
): (Resident & { amount: string })[] {
	const centsPerUnit = 10 ** decimalsOf(currency);
	const allNights = residents.reduce((sum, { nights }) => sum + nights, 0);
	const shares = residents.map((resident, position) => {
		const weighted = new Big(total).times(centsPerUnit).times(resident.nights);
		const lost = weighted.mod(allNights).toNumber();
		return { resident, position, lost, cents: weighted.minus(lost).div(allNights) };
	});

	const leftOver = shares.reduce((sum, { lost }) => sum + lost, 0) / allNights;
	const roundedUp = [...shares]
		.sort((one, other) => other.lost - one.lost || one.position - other.position)
		.slice(0, leftOver);
	return shares.map((share) => {
		const cents = share.cents.plus(roundedUp.includes(share) ? 1 : 0);
		return { ...share.resident, amount: inCurrency(cents.div(centsPerUnit), currency) };
	});
}
