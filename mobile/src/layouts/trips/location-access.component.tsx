import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components";
import { useServices } from "../../services/services-context";
import type { AccessProblem, LocationAccess } from "../../services/trips/trip-location";
import { selectForeground } from "../../store/connection.slice";
import { useAppSelector } from "../../store/store";

/** Location can be switched off from the quick settings, without leaving the app. */
const recheckEveryMs = 3000;

export function useLocationAccess() {
	const { tripLocation } = useServices();
	const foreground = useAppSelector(selectForeground);
	const [access, setAccess] = useState<LocationAccess>();

	useEffect(() => {
		if (!foreground) return;
		const check = () => void tripLocation.checkAccess().then(setAccess);
		const timer = setInterval(check, recheckEveryMs);
		check();
		return () => clearInterval(timer);
	}, [foreground, tripLocation]);

	return {
		access,
		problem: access === "granted" || access === "unasked" ? undefined : access,
		/** Asks for whatever hasn't been asked yet, and resolves with whether a trip can start. */
		obtain: async () => {
			const known = await tripLocation.checkAccess();
			const current = known === "unasked" ? await tripLocation.requestAccess() : known;
			setAccess(current);
			return current === "granted";
		},
	};
}

export function AccessNotice({ problem }: { problem: AccessProblem }) {
	const { t } = useTranslation("trips");
	const { tripLocation } = useServices();
	return (
		<Notice
			tone="refused"
			icon="map-marker-off-outline"
			title={t(`access.${problem}.title`)}
			text={t(`access.${problem}.text`)}
			button={{
				label: t("access.settings"),
				onPress: () => void tripLocation.openSettings(problem),
			}}
		/>
	);
}
