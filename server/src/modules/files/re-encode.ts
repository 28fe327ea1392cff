import { maxPhotoSide } from "@purser/contract";
import sharp from "sharp";

import { invalid, Refusal } from "../../platform";

const maxMegapixels = 64;
const thumbnailSide = 240;

/** How JPEG, PNG and WebP begin. sharp would also parse SVG and more, so it never sees those. */
const photoSignature = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// No photo is decoded twice, so a cache would only hold on to people's pictures.
sharp.cache(false);

function refuseAsUnreadable(): never {
	throw invalid({ file: "That isn't a JPEG, PNG or WebP photo, or it is damaged." });
}

/** An upright JPEG and its square thumbnail, made from the pixels alone: no tag survives. */
export async function reEncode(upload: Buffer): Promise<{ bytes: Buffer; thumbnail: Buffer }> {
	if (!photoSignature.test(upload.toString("hex", 0, 12))) refuseAsUnreadable();
	// The header says how large the picture is before any of it is unpacked.
	const { width, height } = await sharp(upload, { limitInputPixels: false })
		.metadata()
		.catch(refuseAsUnreadable);
	if (width * height > maxMegapixels * 1_000_000) {
		throw new Refusal(413, "too_large", `A photo may have up to ${maxMegapixels} megapixels.`);
	}

	// Many phones write JPEGs that draw a harmless warning from the decoder.
	const bytes = await sharp(upload, { autoOrient: true, failOn: "error" })
		.resize(maxPhotoSide, maxPhotoSide, { fit: "inside", withoutEnlargement: true })
		.flatten({ background: "white" })
		.jpeg({ quality: 80 })
		.toBuffer()
		.catch(refuseAsUnreadable);
	const thumbnail = await sharp(bytes)
		.resize(thumbnailSide, thumbnailSide, { withoutEnlargement: true })
		.jpeg({ quality: 70 })
		.toBuffer();
	return { bytes, thumbnail };
}
