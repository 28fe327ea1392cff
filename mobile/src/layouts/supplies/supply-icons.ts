import type { SupplyIcon } from "@purser/contract";

import type { IconName } from "../../app/app-icons-pack";

export const supplyGlyphs: Record<SupplyIcon, IconName> = {
	box: "package-variant-closed",
	paper: "file-outline",
	pen: "pen",
	notebook: "notebook-outline",
	folder: "folder-outline",
	envelope: "email-outline",
	clip: "paperclip",
	scissors: "content-cut",
	printer: "printer-outline",
	label: "tag-outline",
	battery: "battery-outline",
	cable: "power-plug-outline",
	mouse: "mouse",
	bulb: "lightbulb-outline",
	coffee: "coffee-outline",
	cleaning: "spray-bottle",
	firstAid: "medical-bag",
	gloves: "hand-back-left-outline",
	glasses: "safety-goggles",
	helmet: "hard-hat",
	mask: "face-mask-outline",
	clothing: "tshirt-crew-outline",
	tape: "tape-measure",
	tool: "wrench-outline",
	screw: "screw-machine-round-top",
	blade: "saw-blade",
	oil: "oil",
	ruler: "ruler",
};
