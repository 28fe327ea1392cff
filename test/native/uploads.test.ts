import { routes } from "@purser/contract";
import { createApiClient } from "@purser/mobile/src/services/api/api-client.service";
import { phonePhotos } from "@purser/mobile/src/services/photos/phone-photos.service";
import { Networking } from "react-native";

// The stack of a phone, down to the native module: axios's browser build on React Native's globals.
jest.mock("axios", () => {
	globalThis.FormData = require("react-native/Libraries/Network/FormData.js").default;
	globalThis.XMLHttpRequest = require("react-native/Libraries/Network/XMLHttpRequest.js").default;
	return jest.requireActual("axios/dist/browser/axios.cjs");
});

async function captureUploadRequest(uri) {
	const client = createApiClient(process.env.SAMPLE_API_URL, {
		read: async () => ({ accessToken: "access-token" }),
	});
	const body = await phonePhotos.toUpload(uri);
	return new Promise((resolve, reject) => {
		jest
			.spyOn(Networking, "sendRequest")
			.mockImplementation((_method, _trackingName, _url, headers, data) =>
				resolve({ headers, data }),
			);
		client.call(routes.uploadPhoto, { body }).catch(reject);
	});
}

test("a photo reaches native networking as a typed file part", async () => {
	const { data } = await captureUploadRequest("file:///cache/photo.jpg");
	expect(data.getParts()).toMatchObject([
		{
			fieldName: "file",
			uri: "file:///cache/photo.jpg",
			headers: { "content-type": "image/jpeg" },
		},
	]);
});

test("an upload sets no Content-Type, since Android rejects a multipart body with another", async () => {
	const { headers } = await captureUploadRequest("file:///cache/photo.jpg");
	expect(headers).toEqual({ accept: expect.any(String), authorization: "Bearer access-token" });
});
