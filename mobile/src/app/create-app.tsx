import { preventAutoHideAsync } from "expo-splash-screen";
import { type ComponentType, useEffect } from "react";
import { Provider } from "react-redux";
import { persistStore } from "redux-persist";
import { PersistGate } from "redux-persist/integration/react";

import { createApiClient } from "../services/api/api-client.service";
import type { DeviceServices } from "../services/device-services";
import { ServicesContext } from "../services/services-context";
import { startTripTracking } from "../services/trips/start-trip-tracking";
import { createStore } from "../store/store";
import { watchSession } from "../store/watch-session";
import { watchTrips } from "../store/watch-trips";
import { App } from "./app.component";
import { AreasContext } from "./area";
import { areas } from "./areas";
import { startTranslations } from "./i18n";

/** Call it at module scope, from an entry point: a launch in the background mounts no views. */
export function createApp(device: DeviceServices): ComponentType {
	void preventAutoHideAsync();
	startTranslations();
	const client = createApiClient(device.apiUrl, device.tokenStore);
	const tracking = startTripTracking(device.tripLocation, client);
	const services = { ...device, client, tracking };
	const store = createStore(client);
	const persistor = persistStore(store);

	function RestoredApp() {
		useEffect(() => watchSession(store, persistor, services), []);
		useEffect(() => watchTrips(store, tracking), []);
		return <App />;
	}

	return function Purser() {
		return (
			<ServicesContext value={services}>
				<AreasContext value={areas}>
					<Provider store={store}>
						<PersistGate persistor={persistor}>
							<RestoredApp />
						</PersistGate>
					</Provider>
				</AreasContext>
			</ServicesContext>
		);
	};
}
