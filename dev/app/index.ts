import { createApp } from "@purser/mobile/src/app/create-app";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import type * as Browser from "./browser/browser-services";
import type * as Phone from "./phone-dev-services";
import type * as Preview from "./preview/preview.component";

/** A window this wide shows the app at phone size, beside the sample people and the mailbox. */
const roomForPreview = 860;

// Each side is loaded only where it runs, since several phone libraries throw in a browser.
function rootComponent() {
	if (Platform.OS !== "web") {
		return createApp((require("./phone-dev-services") as typeof Phone).phoneDevServices);
	}
	if (window === window.parent && window.innerWidth >= roomForPreview) {
		return (require("./preview/preview.component") as typeof Preview).Preview;
	}
	if (window !== window.parent) require("./browser/airplane-mode");
	return createApp((require("./browser/browser-services") as typeof Browser).browserServices);
}

registerRootComponent(rootComponent());
