import { formatMoney } from "../../locales/format";
import { useMembership } from "../../store/session";

/** Formats amounts in the organisation's currency. */
export function useMoney(): (amount: string) => string {
	const { currency } = useMembership().org;
	return (amount) => formatMoney(amount, currency);
}
