import type { ImportRoute } from "@purser/contract";
import { useNavigation } from "@react-navigation/native";
import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { joinParts } from "../../locales/format";
import { failureOf, isPassing } from "../../services/api/failure";
import type { DeviceFile } from "../../services/documents/documents";
import { useServices } from "../../services/services-context";
import { EmptyState } from "../feedback/empty-state.component";
import { failureText } from "../feedback/failure-text";
import { showFailure } from "../feedback/flash.component";
import { Screen } from "../screens/screen.component";
import { Progress } from "./import-progress.component";
import { ImportReview } from "./import-review.component";
import { ImportStart } from "./import-start.component";
import { useFileImport } from "./use-file-import";
import type { AnyImportRoute } from "./use-import-preview";

interface ImportFlowProps<R extends ImportRoute> {
	route: R;
	title: string;
	/** What the file should hold. */
	intro: string;
	/** The route's own options. Their controls are the children, shown above the preview. */
	query?: z.input<R["query"]> & object;
}

/** A whole screen: pick a file, check its columns, preview each row, then apply all or nothing. */
export function ImportFlow<R extends ImportRoute>(props: PropsWithChildren<ImportFlowProps<R>>) {
	const { documents } = useServices();
	const [picked, setPicked] = useState<{ file: DeviceFile; turn: number }>();
	const pick = () =>
		void documents.pick().then(
			(file) => file && setPicked((before) => ({ file, turn: (before?.turn ?? 0) + 1 })),
			(error: unknown) => showFailure(failureOf(error)),
		);
	return picked ? (
		<PickedFile key={picked.turn} {...props} file={picked.file} onPickAnother={pick} />
	) : (
		<ImportStart title={props.title} intro={props.intro} onPick={pick} />
	);
}

function PickedFile<R extends ImportRoute>(
	props: PropsWithChildren<ImportFlowProps<R> & { file: DeviceFile; onPickAnother: () => void }>,
) {
	const { route, title, query, file, onPickAnother, children } = props;
	const { t } = useTranslation(["spreadsheets", "common"]);
	const navigation = useNavigation();
	const fileImport = useFileImport(route as ImportRoute as AnyImportRoute, file, query);
	const { preview, finished } = fileImport;

	if (preview.result && !finished) {
		return (
			<ImportReview
				title={title}
				fileName={file.name}
				result={preview.result}
				fileImport={fileImport}
				onPickAnother={onPickAnother}
			>
				{children}
			</ImportReview>
		);
	}
	const another = { label: t("chooseAnother"), onPress: onPickAnother };
	return (
		<Screen title={title}>
			{finished ? (
				<EmptyState
					icon="check-circle-outline"
					title={t("finished")}
					text={joinParts(
						...(["created", "updated", "unchanged"] as const).map(
							(outcome) =>
								finished[outcome] > 0 && t(`total.${outcome}`, { rows: finished[outcome] }),
						),
					)}
					buttons={[{ label: t("common:done"), onPress: () => navigation.goBack() }, another]}
				/>
			) : preview.failure ? (
				<EmptyState
					icon="file-alert-outline"
					title={t("unreadable")}
					text={failureText(preview.failure)}
					buttons={[
						isPassing(preview.failure) && { label: t("common:retry"), onPress: preview.reload },
						another,
					]}
				/>
			) : (
				<Progress
					title={t(preview.sent < 1 ? "sending" : "reading")}
					text={file.name}
					done={preview.sent}
				/>
			)}
		</Screen>
	);
}
