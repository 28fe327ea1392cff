import { actsAs, routes, type SupplyItem } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, failureText } from "../../components";
import { Scanner } from "../../components/scanner";
import { useOpen } from "../../navigation/stack-params";
import type { Failure } from "../../services/api/failure";
import { useMembership } from "../../store/session";
import { useAction } from "../../store/use-action";

interface ItemScannerProps {
	onFound: (item: SupplyItem) => void;
	/** An item created from an unknown barcode is added to the open delivery. */
	forDelivery?: boolean;
}

/** Finds items by barcode or shelf label. A storekeeper can create one that isn't known yet. */
export function ItemScanner({ onFound, forDelivery }: ItemScannerProps) {
	const { t } = useTranslation("supplies");
	const open = useOpen();
	const keepsStore = actsAs(useMembership().member, "storekeeper");
	const [code, setCode] = useState("");
	const [failure, setFailure] = useState<Failure>();
	const find = useAction(routes.findSupplyItem, {
		onDone: onFound,
		onFailure: (why) => setFailure(why),
	});
	const isUnknown = failure?.kind === "refused" && failure.status === 404;

	return (
		<>
			<Scanner
				label={t("scan.field")}
				error={isUnknown ? t("scan.unknown", { code }) : failure && failureText(failure)}
				busy={find.busy}
				onCode={(scanned) => {
					setCode(scanned);
					setFailure(undefined);
					find.run({ query: { code: scanned } });
				}}
			/>
			{isUnknown && keepsStore && (
				<Button
					look="outline"
					label={t("scan.create")}
					onPress={() => {
						setFailure(undefined);
						open(["NewSupplyItem", { barcode: code, forDelivery }]);
					}}
				/>
			)}
		</>
	);
}
