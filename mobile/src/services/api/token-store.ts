import type { Tokens } from "@purser/contract";

export interface TokenStore {
	/** Null when signed out. Throws when the store can't be read, which is not the same. */
	read: () => Promise<Tokens | null>;
	write: (tokens: Tokens | null) => Promise<void>;
}

interface TextStorage {
	getItem: (key: string) => Promise<string | null>;
	setItem: (key: string, value: string) => Promise<void>;
	removeItem: (key: string) => Promise<void>;
}

const key = "purser.tokens";

export const tokenStoreIn = (storage: TextStorage): TokenStore => ({
	read: async () => JSON.parse((await storage.getItem(key)) ?? "null") as Tokens | null,
	write: (tokens) =>
		tokens ? storage.setItem(key, JSON.stringify(tokens)) : storage.removeItem(key),
});
