import { routes, type TripVoucher } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { failureText } from "../../components";
import { failureOf } from "../../services/api/failure";
import { photoDataUri } from "../../services/photos/stored-photos";
import { useServices } from "../../services/services-context";
import { useMembership } from "../../store/session";
import { voucherHtml } from "./voucher-html";

export interface VoucherSharing {
	busy: boolean;
	errorText: string | undefined;
	share: (voucherId: string) => void;
}

/** Opens the share sheet with a voucher's PDF. The driver's first print is stored on the server. */
export function useVoucherSharing(): VoucherSharing {
	const { t } = useTranslation("trips");
	const { client, documents } = useServices();
	const { member, org } = useMembership();
	const [busy, setBusy] = useState(false);
	const [errorText, setErrorText] = useState<string>();

	async function printVoucher(voucher: TripVoucher, name: string) {
		// expo-print on iOS loads neither local files nor URLs that need a bearer token.
		const receipts = new Map<string, string>();
		for (const { receiptId } of voucher.expenses) {
			if (receiptId) receipts.set(receiptId, await photoDataUri(client, receiptId));
		}
		return documents.print({ name, html: voucherHtml(voucher, org, receipts), marginMm: 16 });
	}

	async function shareVoucher(id: string) {
		const voucher = await client.call(routes.getVoucher, { params: { id } });
		const name = `${voucher.number}.pdf`;
		// The stored PDF is the driver's upload, so an admin's copy is printed from the server's data.
		if (voucher.trip.memberId !== member.id) return (await printVoucher(voucher, name)).share();

		if (voucher.pdfId) {
			const bytes = await client.call(routes.getFile, { params: { id: voucher.pdfId } });
			return documents.share({ name, bytes, type: "application/pdf" });
		}

		const pdf = await printVoucher(voucher, name);
		await client
			.call(routes.storeVoucherPdf, { params: { id }, body: pdf.upload })
			.catch((error: unknown) =>
				setErrorText(t("voucher.notStored", { reason: failureText(failureOf(error)) })),
			);
		await pdf.share();
	}

	return {
		busy,
		errorText,
		share(voucherId) {
			setBusy(true);
			setErrorText(undefined);
			void shareVoucher(voucherId)
				.catch(() => setErrorText(t("voucher.notShared")))
				.finally(() => setBusy(false));
		},
	};
}
