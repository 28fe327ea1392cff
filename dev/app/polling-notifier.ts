import { routes } from "@purser/contract";
import type { ApiClient } from "@purser/mobile/src/services/api/api-client.service";
import type { Notifier, NotifierMessage } from "@purser/mobile/src/services/notifier";

const pollEveryMs = 10_000;

/** Everything that could be told now, by a key that changes when there is news of it. */
async function currentMessages(client: ApiClient) {
	const messages = new Map<string, NotifierMessage>();
	for (const view of ["todo", "mine"] as const) {
		const { items } = await client.call(routes.listRequests, { query: { view } });
		for (const { id, number, status, title, requesterName } of items) {
			const body = `${requesterName}: ${title}`;
			const path = `/requests/${id}`;
			if (view === "todo") {
				messages.set(`${id} ${status}`, {
					topic: "needsYou",
					title: `${number} needs you`,
					body,
					path,
				});
			} else if (status === "approved" || status === "rejected") {
				messages.set(`${id} ${status}`, {
					topic: "yourRequests",
					title: `${number} was ${status}`,
					body,
					path,
				});
			}
		}
	}
	const { latestAnnouncement: news } = await client.call(routes.getHome, {});
	// Reading one brings an older one to the front, which is no news.
	if (news && Date.now() - Date.parse(news.publishedAt) < 6 * pollEveryMs) {
		messages.set(news.id, {
			topic: "announcements",
			title: "New announcement",
			body: `${news.authorName}: ${news.title}`,
			path: `/announcements/${news.id}`,
		});
	}
	return messages;
}

/** Stands in for a push service by polling requests and announcements. */
export function createPollingNotifier(client: ApiClient): Notifier {
	let known: Set<string> | undefined;

	async function takeNews() {
		const messages = [...(await currentMessages(client))];
		const news = messages.filter(([key]) => known && !known.has(key));
		known = new Set([...(known ?? []), ...messages.map(([key]) => key)]);
		return news.map(([, message]) => message);
	}

	return {
		async register() {
			await takeNews();
		},
		onMessage(handler) {
			const poll = () =>
				takeNews().then(
					(news) => news.forEach(handler),
					() => undefined,
				);
			const timer = setInterval(() => void poll(), pollEveryMs);
			return () => clearInterval(timer);
		},
	};
}
