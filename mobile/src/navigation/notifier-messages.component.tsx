import { routes } from "@purser/contract";
import { useLinkTo } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { showNews } from "../components/feedback/flash.component";
import type { NotifierMessage } from "../services/notifier";
import { useServices } from "../services/services-context";

/** Shows the notifier's messages, if the entry point handed one in. Each opens its record. */
export function NotifierMessages() {
	const { client, createNotifier } = useServices();
	const linkTo = useLinkTo();

	const show = useEffectEvent(async ({ topic, title, body, path }: NotifierMessage) => {
		const settings = await client.call(routes.getNotificationSettings, {});
		if (settings[topic]) showNews(title, body, () => linkTo(path));
	});

	// A message that is missed loses nothing: its record still shows on Home.
	useEffect(() => {
		const notifier = createNotifier?.(client);
		notifier?.register().catch(() => undefined);
		return notifier?.onMessage((message) => void show(message).catch(() => undefined));
	}, [client, createNotifier]);

	return null;
}
