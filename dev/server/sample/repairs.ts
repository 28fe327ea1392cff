import { subHours } from "date-fns";

import type { Sample } from "./organisation";
import { drawnPhoto } from "./repair-photos";
import { repairStories, type RepairStory } from "./repair-stories";

async function tell({ server: { clock }, people }: Sample, story: RepairStory) {
	const { where, description, photo, payer, quote, settled, rating } = story;
	const requester = people[story.by];
	const approver = story.by === "sara" ? people.ingrid : people.daniel;

	clock.travelTo(subHours(new Date(), story.hoursAgo));
	const [area] = (await requester.listAreas({ query: { q: where[0] } })).items;
	const photoIds = photo && [(await requester.uploadPhoto({ body: await drawnPhoto(photo) })).id];
	const { id } = await requester.createRepair({
		body: { areaId: area?.id ?? "", point: where[1], description, photoIds },
	});
	const params = { id };

	if (!payer) return;
	clock.advance({ minutes: 35 });
	await approver.approveRequest({ params, body: { payer } });

	if (!quote) return;
	clock.advance({ minutes: 110 });
	const lines = Object.entries(quote).map(([item, cost]) => ({ item, cost }));
	await people.elena.quoteRepair({ params, body: { quote: lines } });

	if (!settled) return;
	clock.advance({ minutes: 50 });
	await (payer === "requester" ? requester : approver).acceptQuote({ params });
	if (payer === "requester") await requester.payRepair({ params, body: {} });

	if (!rating) return;
	clock.advance({ hours: 22 });
	await people.elena.completeRequest({ params });
	await requester.createRating({ body: { targetType: "repair", targetId: id, ...rating } });
}

export async function addRepairs(sample: Sample): Promise<void> {
	for (const story of repairStories) await tell(sample, story);
}
