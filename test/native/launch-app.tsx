import { globalAgent } from "node:http";
import { setTimeout } from "node:timers/promises";

import { createApp } from "@purser/mobile/src/app/create-app";
import { Pending } from "@purser/mobile/src/components/feedback/skeleton.component";
import { phoneServices } from "@purser/mobile/src/services/phone-services";
import AsyncStorage from "@react-native-async-storage/async-storage";
// The default entry would unmount the app after each test.
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native/pure";
import { Linking } from "react-native";

const timeoutMs = 20_000;

// Responses from the real server and the app's timers update React at any time, outside act().
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
configure({ asyncUtilTimeout: timeoutMs });

// RTK Query dispatches 500 ms after the last unmount, which must precede the environment's teardown.
afterAll(() => setTimeout(700));

export const apiUrl = process.env.SAMPLE_API_URL;
const tokensByPerson = JSON.parse(process.env.SAMPLE_TOKENS);

const isLoading = () =>
	Object.keys(globalAgent.sockets).length > 0 ||
	screen.UNSAFE_queryAllByType(Pending).some(({ props }) => !props.query.failure);

/** Waits until no request is in flight and no skeleton shows. Cheaper than `waitFor`, which throws to retry. */
async function waitUntilLoaded() {
	const deadline = Date.now() + timeoutMs;
	do {
		if (Date.now() > deadline) throw new Error(`Still loading after ${timeoutMs} ms.`);
		await setTimeout(5);
	} while (isLoading());
}

/** Mounts the app with a phone's own services, signed in as a sample person or else signed out. */
export async function launchApp(person) {
	await AsyncStorage.clear();
	await phoneServices.tokenStore.write(tokensByPerson[person] ?? null);
	const App = createApp({ ...phoneServices, apiUrl });
	render(<App />);
	await screen.findByText(person ? "Services" : "Send code");
	await waitUntilLoaded();
}

export async function openDeepLink(path) {
	const [, onUrl] = Linking.addEventListener.mock.lastCall;
	// Not an async act(), which reports a response that arrives as it exits.
	act(() => onUrl({ url: `purser://${path}` }));
	await waitUntilLoaded();
}

export const pressButton = async (label) => fireEvent.press(await screen.findByLabelText(label));
