import { readControls } from "./phone-controls";

/** An address that no longer exists, so a call to it fails as one does without a network. */
const nowhere = URL.createObjectURL(new Blob());
URL.revokeObjectURL(nowhere);

window.XMLHttpRequest = class extends XMLHttpRequest {
	override open(method: string, url: string | URL) {
		const isCut = readControls().network === "offline" && String(url).startsWith("http");
		super.open(method, isCut ? nowhere : url);
	}
};
