import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet, Notice } from "../../components";
import { useServices } from "../../services/services-context";
import { useRecordings } from "../trips/use-recordings";

export function SignOutSheet({ onClose }: { onClose: () => void }) {
	const { t } = useTranslation(["me", "trips"]);
	const { client, tracking } = useServices();
	const { own, running } = useRecordings();
	const [busy, setBusy] = useState(false);

	async function signOut() {
		setBusy(true);
		try {
			if (running) await tracking.end(running.id);
			await tracking.uploadBriefly();
		} finally {
			await client.endSession();
		}
	}

	return (
		<ConfirmSheet
			title={t("signOutTitle")}
			text={t("signOutText")}
			confirm={{
				label: t("signOut"),
				danger: true,
				action: { busy, worksOffline: true },
				onPress: () => void signOut(),
			}}
			onClose={onClose}
		>
			{own.length > 0 && (
				<Notice
					tone="waiting"
					title={
						running ? t("trips:signOut.endsTrip") : t("trips:signOut.keeps", { count: own.length })
					}
					text={t("trips:signOut.keepsText")}
				/>
			)}
		</ConfirmSheet>
	);
}
