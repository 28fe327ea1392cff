import "./tables";

import { routes } from "@purser/contract";

import { handle, type ServerModule } from "../../platform";
import { readFile } from "./reading";
import { removeUploadsOf, storePhoto, sweepUnattached } from "./storing";

export { attachPdf, attachPhotos, removeFiles } from "./storing";

export const filesModule: ServerModule = {
	handlers: [
		handle(routes.uploadPhoto, (call) => storePhoto(call, call.file)),
		handle(routes.getFile, readFile),
	],
	sweeps: [sweepUnattached],
	onAccountDeleted: removeUploadsOf,
};
