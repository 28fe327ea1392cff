import { globalAgent } from "node:http";
import { setTimeout } from "node:timers/promises";

import { createApp } from "@purser/mobile/src/app/create-app";
import { phoneServices } from "@purser/mobile/src/services/phone-services";
import AsyncStorage from "@react-native-async-storage/async-storage";
// The default entry unmounts after each test, and reports every server response as outside act().
import {
	act,
	configure,
	fireEvent,
	render,
	screen,
	waitFor,
} from "@testing-library/react-native/pure";
import { Linking } from "react-native";

configure({ asyncUtilTimeout: 20_000 });

// RTK Query dispatches 500 ms after the last unmount, which must precede the environment's teardown.
afterAll(() => setTimeout(700));

export const apiUrl = process.env.SAMPLE_API_URL;
const tokensByPerson = JSON.parse(process.env.SAMPLE_TOKENS);

/** Waits until no request is in flight and no screen shows its loading state. */
export const waitUntilLoaded = () =>
	waitFor(
		() => {
			expect(Object.keys(globalAgent.sockets)).toEqual([]);
			expect(
				screen.UNSAFE_queryAllByProps({ role: "progressbar", "aria-label": "Loading" }).length,
			).toBe(0);
		},
		{ interval: 10 },
	);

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
	// Lets the screen's requests start.
	await setTimeout();
	await waitUntilLoaded();
}

export const pressButton = async (label) => fireEvent.press(await screen.findByLabelText(label));
