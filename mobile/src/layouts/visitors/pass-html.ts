import type { Org, VisitSummary } from "@purser/contract";
import escapeHtml from "escape-html";
import { t } from "i18next";
import { toString as drawQr } from "qrcode";

import type { Palette } from "../../app/app-theme";

/** The pass as a page to print. Times are the site's own, as the visitor may be far away. */
export async function passHtml(visit: VisitSummary, passCode: string, org: Org, colors: Palette) {
	const atSite = new Intl.DateTimeFormat(undefined, {
		timeZone: org.timeZone,
		weekday: "short",
		day: "numeric",
		month: "short",
		year: "numeric",
		hour: "2-digit",
		minute: "2-digit",
	});
	const facts: [string, string][] = [
		[t("visitors:host"), visit.hostName],
		[t("visitors:from"), atSite.format(new Date(visit.from))],
		[t("visitors:until"), atSite.format(new Date(visit.to))],
	];

	return `<!doctype html>
		<meta charset="utf-8">
		<style>
			* { margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
			main { max-width: 420px; margin: auto; overflow: hidden; overflow-wrap: anywhere; text-align: center;
				font: 15px/1.5 sans-serif; color: ${colors.onAccent}; border: 1px solid ${colors.brand}; border-radius: 14px; }
			header { padding: 20px; color: ${colors.onBrand}; background: ${colors.brand}; }
			section { padding: 20px 24px; }
			svg { display: block; width: 260px; margin: auto; }
			code { font: bold 30px monospace; letter-spacing: 2px; }
			table { width: 100%; margin: 16px 0; }
			th { text-align: left; white-space: nowrap; }
			td { text-align: right; }
		</style>
		<main>
			<header><h1>${escapeHtml(org.name)}</h1><p>${t("visitors:pass.title")}</p></header>
			<section>
				<h2>${escapeHtml(visit.visitorName)}</h2>
				<p>${escapeHtml(visit.visitorCompany)}</p>
				${await drawQr(passCode, { type: "svg" })}
				<code>${passCode}</code>
				<table>${facts.map(([name, value]) => `<tr><th>${name}<td>${escapeHtml(value)}`).join("")}</table>
				<small>${escapeHtml(t("visitors:pass.footnote", { timeZone: org.timeZone }))}</small>
			</section>
		</main>`;
}
