import type { RepairJob } from "@purser/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, IconTile, Inline, Row, Text } from "../../components";
import { Thumbnail } from "../../components/photos";
import { formatAgo, joinParts } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";
import { stepsAhead } from "./stages";

const tones = {
	quote: "waiting",
	accept: "neutral",
	pay: "neutral",
	complete: "info",
	done: "done",
} as const;

/** A repair as its technician sees it: what, where, and what comes next. */
export const JobRow = memo(function JobRow({ job }: { job: RepairJob }) {
	const { t } = useTranslation("repairs");
	const open = useOpen();
	const next = stepsAhead(job)[0] ?? "done";
	const [photoId] = job.photoIds;
	return (
		<Row
			leading={photoId ? <Thumbnail id={photoId} side={44} /> : <IconTile name="wrench-outline" />}
			title={job.title}
			subtitle={
				<View style={styles.lines}>
					<Text variant="caption">{joinParts(job.buildingName, job.areaName, job.point)}</Text>
					<Inline>
						<Chip label={t(`jobs.status.${next}`)} tone={tones[next]} />
						<Text variant="caption">{formatAgo(job.createdAt)}</Text>
					</Inline>
				</View>
			}
			onPress={() => open(["Request", { id: job.id }])}
		/>
	);
});

const styles = StyleSheet.create({ lines: { gap: 8 } });
