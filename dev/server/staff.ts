import { randomUUID } from "node:crypto";

import type { Role, Tokens } from "@purser/contract";

import { type Caller, createCaller, send } from "./caller";
import type { Mailbox } from "./mailbox";

/** A running server, and the mailbox that its sign-in codes reach. */
export interface Site {
	apiUrl: string;
	mailbox: Mailbox;
}

type Visitor = Caller & { address: string; tokens: () => Tokens; renewTokens: () => Promise<void> };

/** A signed-in member, who calls the API as the app would. */
export type Person = Visitor & { id: string; name: string };

export const callerWith = ({ apiUrl }: Site, accessToken?: string): Caller =>
	createCaller((route, input) => send(apiUrl, route, input, accessToken));

export async function fetchTokens(site: Site, identifier: string): Promise<Tokens> {
	const stranger = callerWith(site);
	await stranger.sendSignInCode({ body: { identifier } });
	return stranger.signIn({ body: { identifier, code: site.mailbox.latestCodeFor(identifier) } });
}

export const newAddress = () => `${randomUUID()}@example.com`;

/** Signs in with a real code, and again whenever the clock has moved past the token. */
export async function signIn(site: Site, address = newAddress()): Promise<Visitor> {
	let tokens = await fetchTokens(site, address);
	let renewal: Promise<unknown> | undefined;
	async function renew() {
		const { status, body } = await callerWith(site).attempt.refreshTokens({ body: tokens });
		tokens = status === 200 ? body : await fetchTokens(site, address);
	}

	const caller = createCaller(async (route, input) => {
		const used = tokens;
		const reply = await send(site.apiUrl, route, input, used.accessToken);
		if (reply.status !== 401) return reply;
		if (tokens === used) await (renewal ??= renew().finally(() => (renewal = undefined)));
		return send(site.apiUrl, route, input, tokens.accessToken);
	});
	return { ...caller, address, tokens: () => tokens, renewTokens: renew };
}

export interface Hire {
	name: string;
	address?: string;
	roles?: readonly Role[];
	departmentId?: string;
}

export async function joinWith(site: Site, code: string, { name, address }: Hire): Promise<Person> {
	const visitor = await signIn(site, address);
	const { member } = await visitor.joinOrg({ body: { code, name } });
	if (!member) throw new Error(`${name} joined without becoming a member.`);
	return { ...visitor, id: member.id, name: member.name };
}

export async function hire(site: Site, admin: Person, newcomer: Hire): Promise<Person> {
	const { roles = [], departmentId } = newcomer;
	const { code } = await admin.createInvite({ body: { roles: [...roles], departmentId } });
	return joinWith(site, code, newcomer);
}
