import { createApp } from "@purser/mobile/src/app/create-app";
import { phoneServices } from "@purser/mobile/src/services/phone-services";
import { configure, fireEvent, render, screen } from "@testing-library/react-native";
import axios from "axios";
import { Platform } from "react-native";

configure({ asyncUtilTimeout: 30_000 });
const apiUrl = process.env.SAMPLE_API_URL;
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

test("with a phone's own services, someone signs in and fills a cart", async () => {
	const address = Platform.select({ ios: "mei@example.com", android: "jakub@example.com" });
	const App = createApp({ ...phoneServices, apiUrl });
	render(<App />);

	fireEvent.changeText(await screen.findByLabelText("Work email or phone"), address);
	await press("Send code");
	const codeBoxes = await screen.findByLabelText("Sign-in code");
	const { data: mailbox } = await axios.get(`${apiUrl}/dev/mailbox`);
	fireEvent.changeText(codeBoxes, mailbox.find(({ to, code }) => to === address && code).code);

	await press(/^Supplies/);
	await press("Add A4 paper, 80 g");
	await press("Review request · 1 item");
	expect(await screen.findByText("Approver for Assembly")).toBeOnTheScreen();
});
