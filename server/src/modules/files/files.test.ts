import { serverForThisFile, staffedOrg } from "@purser/test";
import sharp from "sharp";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const { mei, daniel, admin } = await staffedOrg(server);

const picture = (width, height, background = "teal") =>
	sharp({ create: { width, height, channels: 4, background }, limitInputPixels: false });
const upload = (bytes, person = mei) =>
	person.attempt.uploadPhoto({ body: new File([bytes], "photo.jpg", { type: "image/jpeg" }) });
const smallPhoto = await picture(40, 30).jpeg().toBuffer();

async function stored(bytes, size = "full") {
	const { body } = await upload(bytes);
	return mei.getFile({ params: body, query: { size } });
}

test.each(["jpeg", "png", "webp"])("a %s is stored as a JPEG of bounded size", async (format) => {
	const original = await picture(2000, 1000).toFormat(format).toBuffer();
	expect(await sharp(await stored(original)).metadata()).toMatchObject({
		format: "jpeg",
		width: 1600,
		height: 800,
	});
	expect(await sharp(await stored(original, "thumbnail")).metadata()).toMatchObject({
		width: 240,
		height: 240,
	});
});

test("a photo is turned upright, and loses its location and every other tag", async () => {
	const tagged = await picture(400, 200)
		.withMetadata({ orientation: 6 })
		.withExifMerge({
			IFD0: { Model: "Telltale 9" },
			IFD3: { GPSLatitudeRef: "N", GPSLatitude: "53/1 33/1 0/1" },
		})
		.jpeg()
		.toBuffer();
	expect(tagged.includes("Telltale 9")).toBe(true);

	const bytes = await stored(Buffer.concat([tagged, Buffer.from("appended secret")]));
	const { width, height, exif, xmp, orientation } = await sharp(bytes).metadata();
	expect({ width, height, exif, xmp, orientation }).toEqual({ width: 200, height: 400 });
	expect(bytes.includes("appended secret")).toBe(false);
});

test("what is transparent becomes white, so that a scanned receipt stays readable", async () => {
	const clear = await picture(20, 20, "transparent").png().toBuffer();
	const { channels } = await sharp(await stored(clear)).stats();
	expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test.each([
	["an SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
	["a GIF", await picture(9, 9).gif().toBuffer()],
	["a PDF", "%PDF-1.7"],
	["an empty file", ""],
	["half a JPEG", (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000)],
])("%s is refused, whatever it is called", async (_name, bytes) => {
	const { status, body } = await upload(bytes);
	expect([status, body.fields.file]).toEqual([422, expect.stringContaining("JPEG, PNG or WebP")]);
});

test("too many bytes and too many pixels are both refused", async () => {
	expect((await upload(Buffer.alloc(10 * 1024 * 1024 + 1))).status).toBe(413);

	const bomb = Buffer.from(smallPhoto);
	const frameHeader = bomb.indexOf(Buffer.from([0xff, 0xc0]));
	bomb.writeUInt16BE(30_000, frameHeader + 5);
	bomb.writeUInt16BE(30_000, frameHeader + 7);
	const { status, body } = await upload(bomb);
	expect([status, body.message]).toEqual([413, "A photo may have up to 64 megapixels."]);
});

test("an upload is its uploader's alone, and goes after a day unless it is attached", async () => {
	const { body: params } = await upload(smallPhoto);
	const statusFor = async (person) => (await person.attempt.getFile({ params })).status;
	expect(await Promise.all([mei, daniel, admin].map(statusFor))).toEqual([200, 404, 404]);

	server.clock.advance({ hours: 23 });
	await server.jobs.sweep();
	expect(await statusFor(mei)).toBe(200);
	server.clock.advance({ hours: 2 });
	await server.jobs.sweep();
	expect(await statusFor(mei)).toBe(404);
});
