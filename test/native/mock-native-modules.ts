require("react-native-gesture-handler/jestSetup");

jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);

// It ships no mock, and throws at import without its native half.
jest.mock("react-native-maps", () => {
	const { View } = require("react-native");
	return { __esModule: true, default: View, Marker: View, Polyline: View };
});

// Jest lays nothing out, and a list without a size draws no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
	...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
	measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

// React Native's networking is native too, so axios's Node build takes its place.
jest.mock("axios", () => jest.requireActual("axios/dist/node/axios.cjs"));

// jest-expo's keychain mock stores nothing.
jest.mock("expo-secure-store", () => {
	const items = new Map();
	return {
		getItemAsync: async (key) => items.get(key) ?? null,
		setItemAsync: async (key, value) => void items.set(key, value),
		deleteItemAsync: async (key) => void items.delete(key),
	};
});
