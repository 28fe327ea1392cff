import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { FormSheet, Row, RowCard, showDone, useRouteForm } from "../../components";
import { useServices } from "../../services/services-context";
import { useAppSelector } from "../../store/store";

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
	const { t } = useTranslation("me", { keyPrefix: "deletion" });
	const { client, tracking } = useServices();
	// Undefined on the Join screen, which offers this sheet too.
	const memberId = useAppSelector((state) => state.session.me?.member?.id);
	const form = useRouteForm(routes.deleteMe, {
		async onDone() {
			try {
				if (memberId) await tracking.discardAllOf(memberId);
			} finally {
				showDone(t("done"));
				await client.endSession();
			}
		},
	});
	return (
		<FormSheet
			title={t("title")}
			text={t(memberId ? "text" : "textWithoutMembership")}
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
