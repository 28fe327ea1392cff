import { routes, type TripVoucher } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { failureText, Notice } from "../../components";
import { failureOf } from "../../services/api/failure";
import { photoDataUri } from "../../services/photos/stored-photos";
import { useServices } from "../../services/services-context";
import { useMembership } from "../../store/session";
import { voucherHtml } from "./voucher-html";

/** Shares a voucher's stored PDF, or prints one, which the driver's phone also stores. */
export function useVoucherSharing() {
	const { t } = useTranslation("trips");
	const { client, documents } = useServices();
	const { member, org } = useMembership();
	const [busy, setBusy] = useState(false);
	const [problem, setProblem] = useState<string>();

	async function print(voucher: TripVoucher, name: string) {
		// iOS can't print a picture from disk or from behind a sign-in.
		const receipts = new Map<string, string>();
		for (const { receiptId } of voucher.expenses) {
			if (receiptId) receipts.set(receiptId, await photoDataUri(client, receiptId));
		}
		return documents.print({ name, html: voucherHtml(voucher, org, receipts), marginMm: 16 });
	}

	async function share(id: string) {
		const voucher = await client.call(routes.getVoucher, { params: { id } });
		const name = `${voucher.number}.pdf`;
		if (voucher.pdfId) {
			const bytes = await client.call(routes.getFile, { params: { id: voucher.pdfId } });
			return documents.share({ name, bytes, type: "application/pdf" });
		}

		const pdf = await print(voucher, name);
		if (voucher.trip.memberId === member.id) {
			await client
				.call(routes.storeVoucherPdf, { params: { id }, body: pdf.upload })
				.catch((error: unknown) =>
					setProblem(t("voucher.notStored", { reason: failureText(failureOf(error)) })),
				);
		}
		await pdf.share();
	}

	return {
		busy,
		problem: !!problem && <Notice tone="refused" text={problem} />,
		share: (id: string) => {
			setBusy(true);
			setProblem(undefined);
			void share(id)
				.catch(() => setProblem(t("voucher.notShared")))
				.finally(() => setBusy(false));
		},
	};
}
