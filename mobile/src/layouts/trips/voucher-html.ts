import type { Org, TripVoucher } from "@purser/contract";
import escapeHtml from "escape-html";
import { t } from "i18next";

import { formatMoney, joinParts } from "../../locales/format";
import { allowanceSum, durationOf, flagTexts, formatExactKm } from "./trip-texts";
import { voucherStyle } from "./voucher-style";

interface Markup {
	source: string;
}
type Content = Markup | string | false | null | undefined | readonly Content[];

function sourceOf(content: Content): string {
	if (!content) return "";
	if (typeof content === "string") return escapeHtml(content);
	return "source" in content ? content.source : content.map(sourceOf).join("");
}

/** Escapes whatever is put into it, unless that is markup itself. */
const markup = (parts: TemplateStringsArray, ...contents: Content[]): Markup => ({
	source: parts.map((part, index) => part + sourceOf(contents[index])).join(""),
});

const fact = (label: string, value: string | null, detail?: string) =>
	markup`<div><small>${label}</small><b>${value || t("trips:document.notGiven")}</b>${detail}</div>`;

function expenseTable(voucher: TripVoucher, receiptLabel: (id: string) => string) {
	const { expenses, total, allowance, ratePerKm, currency, trip } = voucher;
	const amountCell = (amount: string) => markup`<td>${formatMoney(amount, currency)}</td>`;
	const headings = [
		t("trips:expense.type"),
		t("trips:document.note"),
		t("trips:expense.receipt"),
		t("trips:expense.amount"),
	];
	const rows = expenses.map(
		({ type, note, receiptId, amount }) => markup`<tr>
			<td>${t(`trips:expense.types.${type}`)}</td>
			<td class="wide">${note}</td>
			<td>${receiptId ? receiptLabel(receiptId) : t("trips:document.noReceipt")}</td>
			${amountCell(amount)}
		</tr>`,
	);
	const allowanceLine =
		allowance &&
		ratePerKm &&
		markup`<table class="allowance"><tr>
			<td class="wide"><b>${t("trips:voucher.allowance")}</b>
				<small>${allowanceSum(trip.distanceKm, ratePerKm, currency)}</small></td>
			${amountCell(allowance)}
		</tr></table>`;

	return markup`<table>
		<thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
		${rows}
		<tr class="total"><td colspan="3">${t("trips:expense.total")}</td>${amountCell(total)}</tr>
	</table>${allowanceLine}`;
}

/** The page for a finance office. `receipts` holds each photo as a data URI, by its id. */
export function voucherHtml(
	voucher: TripVoucher,
	{ name, timeZone }: Org,
	receipts: ReadonlyMap<string, string>,
): string {
	const { trip, number } = voucher;
	const formatter = (style: Intl.DateTimeFormatOptions) => (moment: string) =>
		new Intl.DateTimeFormat(undefined, { timeZone, ...style }).format(new Date(moment));
	const dayStyle = { day: "numeric", month: "short", year: "numeric" } as const;
	const timeStyle = { hour: "2-digit", minute: "2-digit" } as const;
	const momentOf = formatter({ ...dayStyle, ...timeStyle });
	const receiptLabel = (id: string) =>
		t("trips:document.receiptNumber", { number: [...receipts.keys()].indexOf(id) + 1 });

	const flags = flagTexts(trip, formatter(timeStyle)).map(
		({ title, text }) => markup`<p class="flag"><b>${title}</b>${text}</p>`,
	);
	const signatures = (["claimant", "approver", "finance"] as const).map(
		(signer) => markup`<div><b>${t(`trips:document.signatures.${signer}`)}</b>
			<small>${t("trips:document.signHere")}</small></div>`,
	);
	// The signatures may fall on a page of their own, which must still say what is being signed.
	const signedSummary = t("trips:document.signedSummary", {
		number,
		name: voucher.memberName,
		total: formatMoney(voucher.total, voucher.currency),
	});
	const photos = voucher.expenses.map(({ receiptId: id, type, amount, currency }) => {
		if (!id) return null;
		const kind = t(`trips:expense.types.${type}`);
		const caption = joinParts(receiptLabel(id), kind, formatMoney(amount, currency));
		return markup`<figure><b>${caption}</b><img alt="" src="${receipts.get(id)}"></figure>`;
	});

	return markup`<!doctype html>
		<meta charset="utf-8">
		<meta name="viewport" content="width=device-width, initial-scale=1">
		<title>${number}</title>
		<style>${{ source: voucherStyle }}</style>
		<header>
			<div><b>${name}</b><h1>${t("trips:document.title")}</h1>${t("trips:document.subtitle")}</div>
			<div><h1>${number}</h1>
				${t("trips:document.issued", { day: formatter(dayStyle)(voucher.createdAt) })}</div>
		</header>
		<section class="columns">
			${fact(t("trips:document.person"), voucher.memberName)}
			${fact(t("trips:document.department"), voucher.departmentName)}
			${fact(t("trips:document.purpose"), trip.purpose)}
		</section>
		<section class="columns">
			${fact(t("trips:trip.start"), trip.startAddress, momentOf(trip.startAt))}
			${fact(t("trips:trip.end"), trip.endAddress, momentOf(trip.endAt ?? trip.startAt))}
			${fact(t("trips:distance"), formatExactKm(trip.distanceKm), t("trips:document.lasting", { duration: durationOf(trip) }))}
		</section>
		${flags.length > 0 && markup`<h2>${t("trips:document.flags")}</h2>${flags}`}
		<h2>${t("trips:expense.list")}</h2>
		${expenseTable(voucher, receiptLabel)}
		<footer>
			<small>${signedSummary}</small>
			<section class="columns signatures">${signatures}</section>
			<small>${t("trips:document.timeZone", { timeZone })}</small>
		</footer>
		${receipts.size > 0 && markup`<h2 class="new-page">${joinParts(number, t("trips:document.receipts"))}</h2>${photos}`}
	`.source;
}
