import * as SecureStore from "expo-secure-store";

import { tokenStoreIn } from "./token-store";

// By default a locked iPhone refuses reads, and an item keeps the setting it was first written with.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore = tokenStoreIn({
	getItem: (key) => SecureStore.getItemAsync(key, options),
	setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
	removeItem: (key) => SecureStore.deleteItemAsync(key, options),
});
