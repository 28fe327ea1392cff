import type { RepairPayer } from "@purser/contract";

import type { Drawing } from "./repair-photos";

export interface RepairStory {
	by: "mei" | "jakub" | "sara";
	hoursAgo: number;
	where: [area: string, point: string];
	description: string;
	photo?: Drawing;
	/** Each story goes as far as it has fields: approved, quoted, settled, done and rated. */
	payer?: RepairPayer;
	quote?: Record<string, string>;
	settled?: true;
	rating?: { stars: number; comment?: string };
}

export const repairStories: RepairStory[] = [
	{
		by: "mei",
		hoursAgo: 41 * 24,
		where: ["Line 1", "Extractor hood"],
		description: "The extractor fan rattles at full speed",
		payer: "organisation",
		quote: { "Fan bearing": "34.50", "Labour, 1 hour": "45.00" },
		settled: true,
		rating: { stars: 5, comment: "Fixed between two shifts." },
	},
	{
		by: "jakub",
		hoursAgo: 27 * 24,
		where: ["Bedrooms", "Room 204"],
		description: "My key snapped off in the lock",
		payer: "requester",
		quote: { "Lock cylinder with two keys": "28.00" },
		settled: true,
		rating: { stars: 4, comment: "Quick, but the new key sticks a little." },
	},
	{
		by: "sara",
		hoursAgo: 13 * 24,
		where: ["First floor", "Sales office"],
		description: "The radiator by the window stays cold",
		payer: "organisation",
		quote: { "Bleeding the radiator": "0" },
		settled: true,
		rating: { stars: 5 },
	},
	{
		by: "jakub",
		hoursAgo: 52,
		where: ["Line 2", "Roller door"],
		description:
			"The roller door jams halfway\nIt hangs lower on the left, and the forklift can't pass.",
		photo: "door",
		payer: "organisation",
		quote: { "Lifting cable": "62.00", "Guide rollers, 2": "24.80", "Labour, 2 hours": "90.00" },
		settled: true,
	},
	{
		by: "mei",
		hoursAgo: 29,
		where: ["Shared rooms", "Kitchen"],
		description: "The kitchen tap drips\nI knocked the handle with a pan, and now it won't shut.",
		photo: "tap",
		payer: "requester",
		quote: { "Tap cartridge": "18.50", "Labour, 30 minutes": "22.50" },
	},
	{
		by: "jakub",
		hoursAgo: 7,
		where: ["Loading bay", "Dock 2"],
		description: "The floodlight over dock 2 is out",
		payer: "organisation",
	},
	{
		by: "jakub",
		hoursAgo: 2,
		where: ["Changing rooms", "Showers"],
		description: "The second basin's tap won't stop running",
		photo: "tap",
	},
];
