import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { FormSheet, Row, RowCard, showDone, useRouteForm } from "../../components";
import { useServices } from "../../services/services-context";

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
	const { t } = useTranslation("me", { keyPrefix: "deletion" });
	const { client } = useServices();
	const form = useRouteForm(routes.deleteMe, {
		onDone() {
			showDone(t("done"));
			return client.endSession();
		},
	});
	return (
		<FormSheet
			title={t("title")}
			text={t("text")}
			form={form}
			submitLabel={t("open")}
			danger
			onClose={onClose}
		>
			<RowCard>
				<Row icon="eraser" title={t("goes")} subtitle={t("goesHint")} />
				<Row icon="archive-outline" title={t("stays")} subtitle={t("staysHint")} />
			</RowCard>
		</FormSheet>
	);
}
