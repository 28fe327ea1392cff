import { type RequestOf, returnableQty, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormSheet, TextField, useRouteForm } from "../../components";
import { formatNumber } from "../../locales/format";
import type { StepSheetProps } from "../requests/step-sheets.component";
import { useShowRequest } from "../requests/use-show-request";
import { StepperLine } from "../supplies/request-lines.component";
import { useQuantities } from "../supplies/use-quantities";

export function ReturnSheet({ request, onClose }: StepSheetProps<RequestOf<"supply">>) {
	const { t } = useTranslation("supplies");
	// As they were on opening, so that a retry sends the same lines and takes effect once.
	const [lines] = useState(() => request.lines.filter(returnableQty));
	const quantities = useQuantities(lines, () => 0);
	const form = useRouteForm(routes.returnSupplies, {
		params: { id: request.id },
		defaults: { reason: "" },
		extraValues: quantities.asBody,
		onDone: useShowRequest(onClose),
	});
	return (
		<FormSheet
			title={t("return.title", { number: request.number })}
			form={{ ...form, changed: form.changed || quantities.changed }}
			submitLabel={t("return.submit")}
			onClose={onClose}
		>
			<View>
				{lines.map((line) => (
					<StepperLine
						key={line.itemId}
						line={line}
						quantities={quantities}
						max={returnableQty(line)}
						caption={t("return.upTo", { qty: formatNumber(returnableQty(line)) })}
					/>
				))}
			</View>
			<TextField form={form} name="reason" label={t("return.reason")} />
		</FormSheet>
	);
}
