import type { RequestAction, RequestBase } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Card } from "../../components";
import { type Stop, Trail } from "../../components/basics/trail.component";
import { formatMoment } from "../../locales/format";

export interface TimelineProps {
	request: RequestBase;
	/** The stages that still lie ahead after approval, in order. */
	stagesAhead?: readonly { title: string; note?: string }[];
	/** The kind's own words for steps that were taken. */
	eventTitles?: Partial<Record<RequestAction, string>>;
}

type Mark = Pick<Stop, "icon" | "color">;

const taken: Mark = { icon: "check-circle", color: "done" };
const current: Mark = { icon: "clock-outline", color: "waiting" };
const later: Mark = { icon: "circle-outline", color: "fieldBorder" };
const refused: Mark = { icon: "close-circle", color: "refused" };
const withdrawn: Mark = { icon: "minus-circle", color: "hint" };
const setbacks: Partial<Record<RequestAction, Mark>> = {
	reject: refused,
	decline: refused,
	revoke: refused,
	cancel: withdrawn,
	release: withdrawn,
	"call-off": withdrawn,
};

export function Timeline({ request, stagesAhead = [], eventTitles }: TimelineProps) {
	const { t } = useTranslation("requests");

	const past = request.timeline.map((entry): Stop => ({
		...(setbacks[entry.action] ?? taken),
		title: eventTitles?.[entry.action] ?? t(`event.${entry.action}`),
		notes: [
			entry.onBehalfOfName
				? t("standIn.for", { name: entry.actorName, away: entry.onBehalfOfName })
				: (entry.actorName ?? t("automatic")),
			entry.selfDecided && t("selfDecided"),
			// The reason for a rejection already stands at the top of the screen.
			entry.action !== "reject" && entry.note,
		],
		time: formatMoment(entry.at),
	}));

	const waitingFor = request.actions.includes("approve")
		? t("waitingForYou")
		: request.approverName
			? t("waitingFor", { name: request.approverName })
			: t("waitingForAdmin");
	const approval =
		request.status === "submitted" ? [{ title: t("approval"), note: waitingFor }] : [];
	const ahead = [...approval, ...stagesAhead].map(({ title, note }, index): Stop => ({
		...(index === 0 ? current : later),
		title,
		notes: [note],
	}));

	return (
		<Card>
			<Trail label={t("timeline")} stops={[...past, ...ahead]} />
		</Card>
	);
}
