import { routes } from "@purser/contract";
import { callerWith, fetchTokens, serverForThisFile, staffedOrg } from "@purser/test";
import { expect, test, vi } from "vitest";

import { createApiClient } from "./api-client.service";

const server = await serverForThisFile();

async function phoneOf(person) {
	let stored = await fetchTokens(server, person.address);
	const store = {
		read: vi.fn(async () => stored),
		write: vi.fn(async (tokens) => void (stored = tokens)),
	};
	const client = createApiClient(server.apiUrl, store);
	const signedOut = vi.fn();
	client.events.on("signedOut", signedOut);
	return { client, store, signedOut, stored: () => stored };
}

test("calls that meet an expired token share one refresh", async () => {
	const { admin } = await server.foundOrg();
	const { client, store } = await phoneOf(admin);
	server.clock.advance({ minutes: 16 });
	const answers = await Promise.all(Array.from({ length: 8 }, () => client.call(routes.getMe, {})));
	expect(answers.map(({ member }) => member.id)).toEqual(Array(8).fill(admin.id));
	expect(store.write).toHaveBeenCalledOnce();
});

test("a session that has ended signs the phone out once", async () => {
	const { client, signedOut, stored } = await phoneOf((await server.foundOrg()).admin);
	await callerWith(server).signOut({ body: stored() });
	await Promise.allSettled([client.call(routes.getMe, {}), client.call(routes.getHome, {})]);
	expect(signedOut).toHaveBeenCalledOnce();
	expect(stored()).toBeNull();
});

test("a keychain that can't be read is not a sign-out", async () => {
	const { admin } = await server.foundOrg();
	const { client, store, signedOut } = await phoneOf(admin);
	store.read.mockRejectedValueOnce(new Error("locked"));
	await expect(client.call(routes.getMe, {})).rejects.toThrow("locked");
	expect((await client.call(routes.getMe, {})).member.id).toBe(admin.id);
	expect(signedOut).not.toHaveBeenCalled();
});

test("one person's call never finishes as the next person's", async () => {
	const { mei, daniel } = await staffedOrg(server);
	const { client, stored } = await phoneOf(mei);
	await client.hasSession();
	server.clock.advance({ minutes: 16 });
	const danielsTokens = await fetchTokens(server, daniel.address);

	const meisCall = client.call(routes.getMe, {});
	await client.startSession(danielsTokens);
	await expect(meisCall).rejects.toThrow();
	expect(stored()).toEqual(danielsTokens);
});
