import type { ImportedRow, ImportResult } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { type PropsWithChildren, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, View } from "react-native";

import { color } from "../../app/app-theme";
import { formatNumber, joinParts } from "../../locales/format";
import { cardSurface } from "../basics/card.component";
import { Chip, type Tone } from "../basics/chip.component";
import { Row } from "../basics/row.component";
import { Text } from "../basics/text.component";
import { Touchable } from "../basics/touchable.component";
import { Notice } from "../feedback/notice.component";
import { PagedList } from "../screens/paged-list.component";

type Outcome = ImportedRow["outcome"];

const tones: Record<Outcome, Tone> = {
	error: "refused",
	created: "done",
	updated: "info",
	unchanged: "neutral",
};

interface RowOutcomesProps {
	result: ImportResult;
	onReload: () => void;
}

/** What each row would do, problems first. The counts above the rows filter them. */
export function RowOutcomes({ result, onReload, children }: PropsWithChildren<RowOutcomesProps>) {
	const { t } = useTranslation("spreadsheets");
	const styles = useStyleSheet(themedStyles);
	const [picked, setPicked] = useState<Outcome>();
	const counts = { ...result, error: result.errors.length };
	const only = picked && counts[picked] > 0 ? picked : undefined;
	const rows = useMemo(() => {
		const shown = result.rows.filter(({ outcome }) => !only || outcome === only);
		return [
			...shown.filter(({ outcome }) => outcome === "error"),
			...shown.filter(({ outcome }) => outcome !== "error"),
		].map((row) => ({ ...row, id: String(row.row) }));
	}, [result, only]);

	const filters = (Object.keys(tones) as Outcome[])
		.filter((outcome) => counts[outcome] > 0 || (counts.error === 0 && outcome !== "error"))
		.map((outcome) => (
			<Touchable
				key={outcome}
				role="checkbox"
				aria-checked={outcome === only}
				aria-label={`${t(`counted.${outcome}`)}: ${counts[outcome]}`}
				disabled={counts[outcome] === 0}
				style={[styles.filter, outcome === only && styles.picked]}
				onPress={() => setPicked(outcome === only ? undefined : outcome)}
			>
				<Text variant="heading" color={outcome === "error" ? "refused" : "text"}>
					{formatNumber(counts[outcome])}
				</Text>
				<Text variant="caption">{t(`counted.${outcome}`)}</Text>
			</Touchable>
		));

	return (
		<PagedList
			list={{
				data: rows,
				failure: undefined,
				staleSince: undefined,
				loadMore: undefined,
				reload: () => Promise.resolve(onReload()),
			}}
			empty={{
				icon: "table-question",
				title: t("noRows"),
				text: result.errors[0]?.message ?? t("noRowsHint"),
			}}
			header={
				<>
					<View style={styles.filters}>{filters}</View>
					{counts.error > 0 && (
						<Notice
							tone="refused"
							title={t("problems", { count: counts.error })}
							text={t(result.questions.length > 0 ? "answerHint" : "problemsHint")}
						/>
					)}
					{children}
					{result.notes.map((note) => (
						<Notice key={note} tone="info" text={note} />
					))}
				</>
			}
			renderItem={({ row, title, detail, outcome }) => (
				<Row
					title={title || t("row", { row })}
					subtitle={joinParts(!!title && t("row", { row }), detail)}
					trailing={<Chip label={t(`outcome.${outcome}`)} tone={tones[outcome]} />}
				/>
			)}
		/>
	);
}

const themedStyles = StyleService.create({
	filters: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	filter: {
		...cardSurface,
		flexGrow: 1,
		flexBasis: 66 * PixelRatio.getFontScale(),
		alignItems: "center",
		paddingVertical: 10,
	},
	picked: { borderColor: color.primary, backgroundColor: color.tint },
});
