import { type RequestSummary, routes } from "@purser/contract";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";

import { PagedList, Row, RowCard, Sheet } from "../../components";
import { formatAgo, joinParts } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";
import { useList } from "../../store/queries";
import { useRequestView } from "../requests/use-request-view";

function PastRequestsSheet({ onClose }: { onClose: () => void }) {
	const { t } = useTranslation("supplies");
	const view = useRequestView("supply");
	const open = useOpen();
	const list = useList(routes.listRequests, { query: { view: "mine", kind: "supply" } });
	return (
		<Sheet tall title={t("again.title")} onClose={onClose}>
			<PagedList
				list={list}
				empty={{ icon: "history", title: t("again.emptyTitle"), text: t("again.emptyText") }}
				renderItem={(request) => (
					<Row
						title={view.title(request)}
						subtitle={joinParts(request.number, formatAgo(request.createdAt))}
						onPress={() => {
							onClose();
							open(["RequestSuppliesAgain", { id: request.id }]);
						}}
					/>
				)}
			/>
		</Sheet>
	);
}

/** The catalog's short cut to repeating any past request. */
export const PastRequests = memo(function PastRequests({ last }: { last: RequestSummary }) {
	const { t } = useTranslation("supplies");
	const title = useRequestView("supply").title(last);
	const [choosing, setChoosing] = useState(false);
	return (
		<>
			<RowCard>
				<Row
					icon="history"
					title={t("again.title")}
					subtitle={t("again.last", { title })}
					onPress={() => setChoosing(true)}
				/>
			</RowCard>
			{choosing && <PastRequestsSheet onClose={() => setChoosing(false)} />}
		</>
	);
});
