import type { RequestOf } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useColors } from "../../app/app-theme";
import { Button, Card, showFailure, Text } from "../../components";
import { QrCode } from "../../components/scanner";
import { failureOf } from "../../services/api/failure";
import { useServices } from "../../services/services-context";
import { useMembership } from "../../store/session";
import { passHtml } from "./pass-html";

interface PassProps {
	visit: RequestOf<"visit">;
	passCode: string;
}

export function PassCard({ visit: { visitorEmail }, passCode }: PassProps) {
	const { t } = useTranslation("visitors");
	return (
		<Card>
			<QrCode label={t("pass.title")} code={passCode} />
			<Text variant="caption" centred>
				{visitorEmail ? t("pass.mailed", { address: visitorEmail }) : t("pass.notMailed")}
			</Text>
		</Card>
	);
}

export function SharePassButton({
	visit,
	passCode,
	isPrimary,
}: PassProps & { isPrimary: boolean }) {
	const { t } = useTranslation("visitors");
	const { documents } = useServices();
	const { org } = useMembership();
	const colors = useColors();
	const [busy, setBusy] = useState(false);

	async function share() {
		setBusy(true);
		try {
			const html = await passHtml(visit, passCode, org, colors);
			const pdf = await documents.print({ name: `${visit.number}.pdf`, html, marginMm: 20 });
			await pdf.share();
		} catch (error) {
			showFailure(failureOf(error));
		}
		setBusy(false);
	}

	return (
		<Button
			look={isPrimary ? "filled" : "outline"}
			icon="share-variant-outline"
			label={t("pass.share")}
			action={{ busy, worksOffline: true }}
			onPress={() => void share()}
		/>
	);
}
