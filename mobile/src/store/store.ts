import AsyncStorage from "@react-native-async-storage/async-storage";
import {
	configureStore,
	createListenerMiddleware,
	type Reducer,
	type ThunkAction,
	type UnknownAction,
} from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";
import { createTransform, type PersistConfig, persistReducer } from "redux-persist";

import type { ApiClient } from "../services/api/api-client.service";
import { connectionSlice } from "./connection.slice";
import { draftsSlice } from "./drafts.slice";
import { offlineCopy } from "./offline-copy";
import { cacheKey, serverCache } from "./server-cache";
import { sessionSlice } from "./session.slice";

/** Raise it, and give redux-persist a `migrate`, when the shape of stored state changes. */
const storedFormatVersion = 1;

const kept = <State>(
	key: string,
	reducer: Reducer<State>,
	config?: Partial<PersistConfig<NoInfer<State>>>,
) =>
	persistReducer(
		// Without `timeout: 0`, a slow read counts as empty and is then overwritten.
		{
			key,
			keyPrefix: "purser.",
			version: storedFormatVersion,
			storage: AsyncStorage,
			timeout: 0,
			...config,
		},
		reducer,
	) as unknown as Reducer<State>;

const createReducers = () => ({
	connection: connectionSlice.reducer,
	session: kept("session", sessionSlice.reducer, { whitelist: ["me"] }),
	drafts: kept("drafts", draftsSlice.reducer),
	[cacheKey]: kept(cacheKey, serverCache.reducer, {
		whitelist: ["queries"],
		throttle: 500,
		transforms: [createTransform(offlineCopy, null, { whitelist: ["queries"] })],
	}),
});

export const createStore = (client: ApiClient) =>
	configureStore({
		reducer: createReducers(),
		middleware: (defaults) =>
			// Both checks walk the whole cache on every action.
			defaults({
				thunk: { extraArgument: client },
				serializableCheck: false,
				immutableCheck: false,
			})
				.prepend(createListenerMiddleware().middleware)
				.concat(serverCache.middleware),
	});

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<AppStore["getState"]>;
export type AppThunk = ThunkAction<Promise<void>, AppState, ApiClient, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppStore["dispatch"]>();
export const useAppSelector = useSelector.withTypes<AppState>();
