import Big from "big.js";
import { z } from "zod";

/** An amount as the server answers it: a decimal string with the currency's own decimals. */
export const money = z.string().meta({ examples: ["12.00"] });

/** Zero or more, with a point or a comma. */
export const moneyInput = z
	.string()
	.trim()
	.overwrite((typed) => typed.replace(",", "."))
	.regex(/^\d{1,12}(\.\d{1,4})?$/, "Enter an amount like 12.50, without thousands separators.")
	.meta({ examples: ["12.00"] });

export const positiveMoneyInput = moneyInput
	.refine((amount) => /[1-9]/.test(amount), "Enter more than zero.")
	.meta({ examples: ["12.00"] });

const decimalsByCurrency: Record<string, number> = {};

export const decimalsOf = (currency: string): number =>
	(decimalsByCurrency[currency] ??=
		new Intl.NumberFormat("en", { style: "currency", currency }).resolvedOptions()
			.maximumFractionDigits ?? 2);

/** Rounded half up to the currency's decimals. */
export const inCurrency = (amount: Big.BigSource, currency: string): string =>
	new Big(amount).toFixed(decimalsOf(currency));

export const sumMoney = (amounts: readonly string[], currency: string): string =>
	inCurrency(
		amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)),
		currency,
	);

/** Why a typed amount can't be one of this currency, if it can't. */
export function decimalsProblem(amount: string, currency: string): string | undefined {
	const decimals = decimalsOf(currency);
	const [, fraction = ""] = amount.split(".");
	// Spare zeros do no harm, except in 1.000, which may mean a thousand.
	const fits =
		fraction.length <= decimals ||
		(fraction.length !== 3 && Number(fraction.slice(decimals)) === 0);
	if (fits) return undefined;
	return `${currency} has ${decimals || "no"} decimals. Leave out thousands separators.`;
}

export { Big };
