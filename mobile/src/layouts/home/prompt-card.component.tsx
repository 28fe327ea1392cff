import type { Home } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAreas } from "../../app/area";
import { Button, failureText, Row, RowCard, useNow } from "../../components";
import { useOpen } from "../../navigation/stack-params";
import type { Query } from "../../store/queries";
import { sortPrompts } from "./sort-prompts";

/** Includes the row of the button that expands the card. */
const maxCollapsedRowCount = 4;

function PromptList({ home }: { home: Home }) {
	const { t } = useTranslation("home");
	const open = useOpen();
	const [isExpanded, setExpanded] = useState(false);
	const prompts = sortPrompts(
		useAreas().flatMap((area) => area.prompts?.(home) ?? []),
		useNow(60_000),
	);
	const isCollapsible = prompts.length > maxCollapsedRowCount;
	const visibleCount = isCollapsible && !isExpanded ? maxCollapsedRowCount - 1 : prompts.length;

	return (
		<RowCard>
			{prompts.length === 0 && (
				<Row icon="check-circle-outline" title={t("allClear")} subtitle={t("allClearHint")} />
			)}
			{prompts.slice(0, visibleCount).map(({ key, icon, title, subtitle, to }) => (
				<Row key={key} icon={icon} title={title} subtitle={subtitle} onPress={() => open(to)} />
			))}
			{isCollapsible && (
				<Button
					look="ghost"
					label={
						isExpanded ? t("showFewer") : t("showMore", { count: prompts.length - visibleCount })
					}
					onPress={() => setExpanded(!isExpanded)}
				/>
			)}
		</RowCard>
	);
}

/** The first card on Home: every area's prompts, most urgent first. */
export function PromptCard({ query: { data, failure, reload } }: { query: Query<Home> }) {
	const { t } = useTranslation("home");
	if (data) return <PromptList home={data} />;
	return (
		<RowCard>
			{failure ? (
				<Row
					icon="refresh"
					title={failureText(failure)}
					subtitle={t("tapToRetry")}
					onPress={() => void reload()}
				/>
			) : (
				<Row icon="timer-sand" title={t("checking")} />
			)}
		</RowCard>
	);
}
