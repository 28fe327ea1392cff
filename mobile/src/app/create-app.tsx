import { preventAutoHideAsync } from "expo-splash-screen";
import { type ComponentType, useEffect } from "react";
import { Provider } from "react-redux";
import { persistStore } from "redux-persist";
import { PersistGate } from "redux-persist/integration/react";

import { createApiClient } from "../services/api/api-client.service";
import type { DeviceServices } from "../services/device-services";
import { ServicesContext } from "../services/services-context";
import { createStore } from "../store/store";
import { watchSession } from "../store/watch-session";
import { App } from "./app.component";
import { AreasContext } from "./area";
import { areas } from "./areas";
import { startTranslations } from "./i18n";

/** Call it at module scope, from an entry point. */
export function createApp(device: DeviceServices): ComponentType {
	void preventAutoHideAsync();
	startTranslations();
	const client = createApiClient(device.apiUrl, device.tokenStore);
	const services = { ...device, client };
	const store = createStore(client);
	const persistor = persistStore(store);

	function RestoredApp() {
		useEffect(() => watchSession(store, persistor, client), []);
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
