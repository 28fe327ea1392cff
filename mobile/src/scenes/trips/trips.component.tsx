import { useTranslation } from "react-i18next";

import { Screen, showDone, showFailure } from "../../components";
import { LiveTrip } from "../../layouts/trips/live-trip.component";
import { useRecordings } from "../../layouts/trips/use-recordings";
import type { SceneProps } from "../../navigation/stack-params";
import { failureOf } from "../../services/api/failure";
import { useServices } from "../../services/services-context";
import { isRunning } from "../../services/trips/recording";
import { StartTrip } from "./start-trip.component";

/** The live trip while there is one, and otherwise the way to start one. */
export function TripsScene({ navigation }: SceneProps<"Trips">) {
	const { t } = useTranslation("trips");
	const { tracking } = useServices();
	const { loaded, running, failures } = useRecordings();

	async function end(id: string) {
		await tracking.end(id);
		showDone(t("live.ended"));
		await tracking.uploadBriefly();
		const { trips } = tracking.getState();
		const isUploaded = !trips.some((trip) => trip.id === id);
		const hasMovedOn = trips.some(isRunning) || !navigation.isFocused();
		if (isUploaded && !hasMovedOn) navigation.navigate("Trip", { id });
	}

	if (!loaded) return <Screen title={t("title")} />;
	if (!running) return <StartTrip />;
	return (
		<LiveTrip
			trip={running}
			uploadFailure={failures[running.id]}
			onAddExpense={() => navigation.navigate("NewTripExpense", { id: running.id })}
			onOpenDetails={() => navigation.navigate("Trip", { id: running.id })}
			onEnd={() => void end(running.id).catch((error: unknown) => showFailure(failureOf(error)))}
		/>
	);
}
