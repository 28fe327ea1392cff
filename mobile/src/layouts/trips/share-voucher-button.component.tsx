import { useTranslation } from "react-i18next";

import { Button, Notice } from "../../components";
import type { VoucherSharing } from "./use-voucher-sharing";

interface ShareVoucherButtonProps {
	voucherId: string;
	sharing: VoucherSharing;
}

export function ShareVoucherButton({ voucherId, sharing }: ShareVoucherButtonProps) {
	const { t } = useTranslation("trips");
	return (
		<>
			{!!sharing.errorText && <Notice tone="refused" text={sharing.errorText} />}
			<Button
				icon="share-variant-outline"
				label={t("voucher.share")}
				action={sharing}
				onPress={() => sharing.share(voucherId)}
			/>
		</>
	);
}
