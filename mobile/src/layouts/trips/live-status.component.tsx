import { lowSignalPctOf, lowSignalWarningPct } from "@purser/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { contentColumn } from "../../app/app-theme";
import { Chip, failureText, Notice, type Tone, useNow } from "../../components";
import { formatElapsed } from "../../locales/format";
import { type Failure, isPassing } from "../../services/api/failure";
import type { Recording } from "../../services/trips/recording";
import { AccessNotice, useLocationAccess } from "./location-access.component";
import { type Signal, signalOf } from "./signal";
import { lowSignalTitle } from "./trip-texts";

const signalTones: Record<Signal, Tone> = {
	good: "done",
	weak: "waiting",
	searching: "waiting",
	lost: "refused",
};

export function LiveBadges({ trip }: { trip: Recording }) {
	const { t } = useTranslation("trips");
	const signal = signalOf(trip, useNow(5000));
	return (
		<>
			<Chip tone="refused" label={`● ${t("live.recording")}`} />
			<Chip tone={signalTones[signal]} label={t(`live.signal.${signal}`)} />
		</>
	);
}

/** Only the most pressing one, as a driver has time for no more than a glance. */
export function LiveWarning({ trip, failure }: { trip: Recording; failure: Failure | undefined }) {
	const { t } = useTranslation("trips");
	const { problem } = useLocationAccess();
	const signal = signalOf(trip, useNow(5000));
	const lowSignalPct = lowSignalPctOf(trip.mileage);

	function mostPressing() {
		if (problem) return <AccessNotice problem={problem} />;
		if (signal === "lost") {
			const title = t("live.silent", { elapsed: formatElapsed(trip.heard?.at ?? trip.startAt) });
			return <Notice tone="refused" title={title} text={t("live.silentText")} />;
		}
		if (lowSignalPct > lowSignalWarningPct) {
			const title = lowSignalTitle(lowSignalPct);
			return <Notice tone="waiting" title={title} text={t("live.lowSignalText")} />;
		}
		return failure && !isPassing(failure) && <Notice tone="waiting" text={failureText(failure)} />;
	}

	const warning = mostPressing();
	return warning && <View style={styles.warning}>{warning}</View>;
}

const styles = StyleSheet.create({ warning: { ...contentColumn, padding: 8 } });
