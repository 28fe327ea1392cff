import type { Sample } from "./organisation";

export async function addAnnouncements({
	people,
	departmentIds,
	travel,
	random,
}: Sample): Promise<void> {
	const posts = [
		{
			daysAgo: 40,
			title: "Purser is here",
			body: "Supplies, cars, buses, repairs and visitors now all go through this app. The paper forms at reception stay until the end of the month.",
		},
		{
			daysAgo: 18,
			title: "Fire drill next week",
			body: "The alarm will sound one morning next week. Leave by the nearest exit and meet your team lead in the east car park.",
		},
		{
			daysAgo: 6,
			title: "New torque settings for line 2",
			body: "The work instructions at each station have been replaced. Please read them before your next shift.",
			audience: [departmentIds.Assembly],
		},
		{
			daysAgo: 1,
			title: "North gate closed on Friday",
			body: "Buses stop at the east gate until 18:00.\n\nDeliveries should use the quay entrance, and visitors will be met at reception.",
		},
	];
	for (const { daysAgo, audience = [], ...post } of posts) {
		travel(daysAgo, 8.2);
		const params = await people.alex.publishAnnouncement({ body: { ...post, audience } });
		const readers = audience.length > 0 ? [people.mei, people.daniel] : Object.values(people);
		for (const reader of readers) {
			const hasRead = reader === people.mei ? daysAgo > 1 : random.datatype.boolean(0.7);
			if (hasRead) await reader.markAnnouncementRead({ params });
		}
	}
}
