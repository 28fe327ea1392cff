import { setTimeout } from "node:timers/promises";

import { en } from "@purser/mobile/src/locales/en";
import { Row } from "@purser/mobile/src/components/basics/row.component";
import { phoneServices } from "@purser/mobile/src/services/phone-services";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native/pure";
import axios from "axios";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Modal, Platform } from "react-native";

import { takeConsoleErrors } from "./fail-on-console-error";
import { apiUrl, launchApp, openDeepLink, pressButton } from "./launch-app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
// A spy on the real component, to count its renders and to make it throw.
jest.mock("@purser/mobile/src/components/basics/row.component", () => {
	const actual = jest.requireActual("@purser/mobile/src/components/basics/row.component");
	return { ...actual, Row: jest.fn(actual.Row) };
});
const ActualRow = Row.getMockImplementation();

afterEach(() => {
	screen.unmount();
	Row.mockImplementation(ActualRow);
});

test("with a phone's own services, someone signs in and fills a cart", async () => {
	const address = Platform.select({ ios: "mei@example.com", android: "jakub@example.com" });
	await launchApp();

	fireEvent.changeText(screen.getByLabelText("Work email or phone"), address);
	await pressButton("Send code");
	const codeInput = await screen.findByLabelText("Sign-in code");
	const { data: mailbox } = await axios.get(`${apiUrl}/dev/mailbox`);
	fireEvent.changeText(codeInput, mailbox.find(({ to, code }) => to === address && code).code);

	await pressButton(/^Supplies/);
	await pressButton("Add A4 paper, 80 g");
	await pressButton("Review request · 1 item");
	await screen.findByText("Approver for Assembly");
});

/** FlashList renders the rows outside the viewport after its first frame. */
async function waitUntilRowsIdle() {
	do {
		Row.mockClear();
		await setTimeout(300);
	} while (Row.mock.calls.length > 0);
}

test("adding to the cart renders only that item's row", async () => {
	await launchApp("mei");
	await openDeepLink("supplies");
	await waitUntilRowsIdle();

	await pressButton("Add A4 paper, 80 g");
	await screen.findByText("Review request · 1 item");
	expect(Row.mock.calls.map(([{ title }]) => title)).toEqual(["A4 paper, 80 g"]);
});

test("a screen that crashes offers Back, which returns to a working app", async () => {
	await launchApp("mei");
	Row.mockImplementation((props) => {
		if (props.title === "A4 paper, 80 g") throw new Error("Render failure");
		return ActualRow(props);
	});
	await openDeepLink("supplies");
	await screen.findByText(en.common.crash.title);
	expect(takeConsoleErrors().join()).toContain("Render failure");

	await pressButton("Back");
	expect(screen.queryByText(en.common.crash.title)).toBeNull();
	await screen.findByText("Services");
});

describe("Android's back button in a sheet", () => {
	const pressBack = () => act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

	beforeEach(async () => {
		await launchApp("daniel");
		const { accessToken } = await phoneServices.tokenStore.read();
		const { data } = await axios.get(`${apiUrl}/requests?view=todo&kind=supply`, {
			headers: { authorization: `Bearer ${accessToken}` },
		});
		await openDeepLink(`requests/${data.items[0].id}`);
		await pressButton("Reject");
		await screen.findByLabelText("Reason");
	});

	test("closes an untouched form", () => {
		pressBack();
		expect(screen.queryByLabelText("Reason")).toBeNull();
	});

	test("asks before it discards typed text", () => {
		fireEvent.changeText(screen.getByLabelText("Reason"), "Over budget");
		pressBack();
		expect(screen.getByLabelText("Reason").props.value).toBe("Over budget");

		fireEvent.press(screen.getByText("Discard"));
		expect(screen.queryByLabelText("Reason")).toBeNull();
	});
});

test("a signed-out app holds no file that was shared before", async () => {
	const bytes = new ArrayBuffer(8);
	await phoneServices.documents.share({ name: "members.csv", type: "text/csv", bytes });
	const [uri] = shareAsync.mock.lastCall;
	expect(new File(uri).exists).toBe(true);

	await launchApp();
	await waitFor(() => expect(new File(uri).exists).toBe(false));
});
