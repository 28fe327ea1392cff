import type { TripSummary } from "@purser/contract";
import { t } from "i18next";

import { formatDay, formatNumber, formatTime } from "../../locales/format";

const tenths = new Intl.NumberFormat(undefined, {
	minimumFractionDigits: 1,
	maximumFractionDigits: 1,
});

export const formatKm = (km: number): string => t("trips:km", { distance: tenths.format(km) });

/** To the metre, where money is worked out from it. */
export const formatExactKm = (km: number): string => t("trips:km", { distance: formatNumber(km) });

/** As in 0:27:41. */
export const formatStopwatch = (ms: number): string =>
	new Date(Math.max(0, ms)).toISOString().slice(11, 19).replace(/^0/, "");

/** With its day even today, to name a trip by. */
export const formatStart = (startAt: string | number): string =>
	`${formatDay(startAt)}, ${formatTime(startAt)}`;

export const durationOf = ({ startAt, endAt }: TripSummary): string =>
	formatStopwatch(Date.parse(endAt ?? startAt) - Date.parse(startAt));

export function tripTitle({ purpose, startAddress: from, endAddress: to }: TripSummary): string {
	return purpose ?? (from && to ? t("trips:trip.between", { from, to }) : t("trips:trip.untitled"));
}

export const lowSignalTitle = (lowSignalPct: number): string =>
	t("trips:flags.lowSignal.title", { percent: Math.ceil(lowSignalPct) });

/** A rate often has more decimals than its currency, as in 0.655. */
export const allowanceSum = (km: number, ratePerKm: string, currency: string): string =>
	t("trips:voucher.allowanceSum", {
		distance: formatExactKm(km),
		rate: Number(ratePerKm).toLocaleString(undefined, {
			style: "currency",
			currency,
			maximumFractionDigits: 4,
		}),
	});

/** A trip's flags in words, the same on the screen and on the voucher. */
export function flagTexts(trip: TripSummary, timeOf: (moment: string) => string = formatTime) {
	const gapLines = trip.gaps.map(({ from, to, km }) =>
		t("trips:flags.gaps.line", { from: timeOf(from), to: timeOf(to), distance: formatKm(km) }),
	);
	const unnamed = trip.gapCount - trip.gaps.length;
	const more = unnamed > 0 ? [t("trips:flags.gaps.more", { count: unnamed })] : [];

	const texts = {
		lowSignal: { title: lowSignalTitle(trip.lowSignalPct), text: t("trips:flags.lowSignal.text") },
		gaps: {
			title: t("trips:flags.gaps.title", { count: trip.gapCount }),
			text: [...gapLines, ...more].join("\n"),
		},
		autoEnded: { title: t("trips:flags.autoEnded.title"), text: t("trips:flags.autoEnded.text") },
		endMissing: {
			title: t("trips:flags.endMissing.title"),
			text: t(`trips:flags.endMissing.${trip.status === "claimed" ? "confirmed" : "text"}`),
		},
	};
	return trip.flags.map((flag) => texts[flag]);
}
