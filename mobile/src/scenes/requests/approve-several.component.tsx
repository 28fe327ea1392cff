import { routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
	Button,
	ButtonRow,
	failureText,
	ListScreen,
	Notice,
	RowCard,
	ScrollScreen,
	toggled,
} from "../../components";
import { RequestRow } from "../../layouts/requests/request-row.component";
import { useApprovableTogether } from "../../layouts/requests/use-request-view";
import { useStackNavigation } from "../../navigation/stack-params";
import { isPassing } from "../../services/api/failure";
import { useList } from "../../store/queries";
import { type Outcome, useApproveEach } from "./use-approve-each";

type Batch = Omit<ReturnType<typeof useApproveEach>, "outcomes">;

function Selection({ batch }: { batch: Batch }) {
	const { t } = useTranslation("requests");
	const list = useList(routes.listRequests, { query: { view: "todo", status: "submitted" } });
	const [ids, setIds] = useState<string[]>([]);
	const approvable = useApprovableTogether(list.data);
	const listed = approvable ?? [];
	const chosen = listed.filter(({ id }) => ids.includes(id));
	const allChosen = chosen.length === listed.length;

	return (
		<ListScreen
			title={t("several.title")}
			list={{ ...list, data: approvable }}
			separateCards
			renderItem={(request) => (
				<RequestRow
					request={request}
					checked={ids.includes(request.id)}
					onPress={() => setIds(toggled(ids, request.id))}
				/>
			)}
			empty={{
				icon: "clipboard-check-outline",
				title: t("several.none"),
				text: t("empty.todo.text"),
			}}
			footer={
				listed.length > 0 && (
					<ButtonRow>
						<Button
							look="outline"
							label={t(allChosen ? "several.clear" : "several.all")}
							onPress={() => setIds(allChosen ? [] : listed.map(({ id }) => id))}
						/>
						<Button
							label={t("several.approve", { count: chosen.length })}
							disabled={chosen.length === 0}
							action={batch}
							onPress={() => void batch.run(chosen)}
						/>
					</ButtonRow>
				)
			}
		/>
	);
}

function Outcomes({ batch, outcomes }: { batch: Batch; outcomes: Outcome[] }) {
	const { t } = useTranslation(["requests", "common"]);
	const navigation = useStackNavigation();
	const failures = outcomes.flatMap(({ failure }) => failure ?? []);
	return (
		<ScrollScreen
			title={t("several.title")}
			footer={
				<ButtonRow>
					{failures.some(isPassing) && (
						<Button
							look="outline"
							label={t("common:retry")}
							action={batch}
							onPress={() => void batch.run(outcomes.map(({ request }) => request))}
						/>
					)}
					<Button
						label={t("common:done")}
						action={batch}
						needsServer={false}
						onPress={() => navigation.goBack()}
					/>
				</ButtonRow>
			}
		>
			{batch.busy ? (
				<Notice
					tone="info"
					title={t("several.progress", { number: outcomes.length, total: batch.requestCount })}
				/>
			) : (
				<Notice
					tone={failures.length > 0 ? "waiting" : "done"}
					title={t("several.outcome", {
						approved: outcomes.length - failures.length,
						total: batch.requestCount,
					})}
					text={failures.length > 0 ? t("several.openTheRest") : undefined}
				/>
			)}
			<RowCard>
				{outcomes.map(({ request, failure }) => (
					<RequestRow
						key={request.id}
						request={request}
						problem={failure && failureText(failure)}
					/>
				))}
			</RowCard>
		</ScrollScreen>
	);
}

export function ApproveSeveralScene() {
	const { outcomes, ...batch } = useApproveEach();
	return outcomes ? <Outcomes batch={batch} outcomes={outcomes} /> : <Selection batch={batch} />;
}
