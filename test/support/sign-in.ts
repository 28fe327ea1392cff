import { button, field } from "./browser";

export async function signInThroughScreens(page, server, address) {
	await field(page, "Work email or phone").fill(address);
	await button(page, "Send code").click();
	await field(page, "Sign-in code").waitFor();
	await field(page, "Sign-in code").fill(server.mailbox.latestCodeFor(address));
}
